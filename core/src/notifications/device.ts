import { z } from 'zod';

const TOKEN = "Give the token from the phone's push service.";

export const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android'], 'The platform is ios or android.'),
  token: z.string(TOKEN).regex(/^[\w:-]{1,4096}$/, TOKEN),
});

/** A phone as Apple's or Google's push gateway knows it. */
export type PushDevice = z.infer<typeof pushDeviceSchema>;
