import { z } from 'zod';
import { email, sixDigitCode } from './fields';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export const codeRequestSchema = z.object({ email });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const typedCodeSchema = z.object({ email, code: sixDigitCode });
export type TypedCode = z.infer<typeof typedCodeSchema>;

export const linkTokenSchema = z.object({
  token: z
    .string()
    .trim()
    .regex(/^[\w-]{43}$/, 'That sign-in link is incomplete.'),
});
export type LinkToken = z.infer<typeof linkTokenSchema>;

export const verificationSchema = z.union([typedCodeSchema, linkTokenSchema]);
export type Verification = z.infer<typeof verificationSchema>;

export interface SignedIn {
  token: string;
}
