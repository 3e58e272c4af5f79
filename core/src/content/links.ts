import { z } from 'zod';

const NOT_HTTPS = 'Enter a full address that starts with https://';

/** The only kind of link that content may hold. A name before the host could disguise it. */
export const httpsLink = z
  .string(NOT_HTTPS)
  .trim()
  .max(500, 'That address is too long.')
  .regex(/^https:\/\/[^\s/\\@\p{C}]+(\/[^\s\p{C}]*)?$/iu, NOT_HTTPS)
  .pipe(z.url({ error: NOT_HTTPS, normalize: true }));
