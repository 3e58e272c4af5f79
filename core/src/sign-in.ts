import { z } from 'zod';
import { email, line, optional, sixDigitCode } from './fields';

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

export type Verification = TypedCode | LinkToken;

const device = { deviceName: optional(line(100)) };

export const signInSchema = z.union([
  typedCodeSchema.extend(device),
  linkTokenSchema.extend(device),
]);
export type SignInInput = z.infer<typeof signInSchema>;

export interface SignedIn {
  token: string;
}
