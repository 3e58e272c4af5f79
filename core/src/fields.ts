import { z } from 'zod';

// PostgreSQL refuses NUL, and no other control character or half a surrogate pair is ever meant.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;

/** Text that may run over several lines. Line ends become `\n`. */
export function paragraph(maxLength: number, whenMissing = 'Enter some text.'): z.ZodString {
  return z
    .string(whenMissing)
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .min(1, whenMissing)
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine((text) => !UNPRINTABLE.test(text), 'Remove the hidden characters from this text.');
}

/** One line of text. Runs of white space become one space. */
export function line(maxLength: number, whenMissing?: string): z.ZodString {
  return paragraph(maxLength, whenMissing).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** A field that may be left out or blank. Both give `null`. */
export function optional(schema: z.ZodString): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

export function wholeNumber(least: number, most: number): z.ZodInt {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
}

export const email = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

/** A one-time code is text: leading zeros count, and spaces and hyphens do not. */
export const sixDigitCode = z
  .string('Enter the six-digit code.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'The code has six digits.');

const hasLikelyYear = (iso: string): boolean => iso >= '1900' && iso < '2200';

export const calendarDate = z.iso
  .date({ error: 'Enter a real date, as year-month-day.', abort: true })
  .refine(hasLikelyYear, { error: 'Check the year.', abort: true });

export const instant = z.iso
  .datetime({
    offset: true,
    error: 'Give a real date and time, with its offset from UTC.',
    abort: true,
  })
  .refine(hasLikelyYear, { error: 'Check the year.', abort: true });
