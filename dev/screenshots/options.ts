import { parseArgs } from 'node:util';
import { z } from 'zod';

const commaSeparated = z.string().transform((text) => text.split(','));

const options = z.object({
  words: z.array(z.string()),
  themes: commaSeparated.pipe(z.array(z.enum(['light', 'dark']))),
  widths: commaSeparated.pipe(z.array(z.coerce.number<string>().int().min(160))),
  crop: z.boolean(),
});
type Options = z.infer<typeof options>;

/** `[word…] [--themes light,dark] [--widths 320,430] [--crop]` */
export function readOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      themes: { type: 'string', default: 'light,dark' },
      widths: { type: 'string', default: '320,430' },
      crop: { type: 'boolean', default: false },
    },
  });
  const { data, error } = options.safeParse({ ...values, words: positionals });
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
