import { z } from 'zod';
import type { NotificationKind } from './notification';

const onOrOff = z.boolean('Choose on or off.');
const channelsSchema = z.object({ push: onOrOff, email: onOrOff }, 'Choose push and email.');
export type Channels = z.infer<typeof channelsSchema>;

export const preferencesSchema = z.object({
  result: channelsSchema,
  kit: channelsSchema,
  payment: channelsSchema,
  booking: channelsSchema,
  plan: channelsSchema,
});
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

const BOTH: Channels = { push: true, email: true };

export const DEFAULT_PREFERENCES: NotificationPreferences = {
  kit: BOTH,
  result: BOTH,
  payment: BOTH,
  booking: BOTH,
  plan: { push: true, email: false },
};

/** Messages about the account itself, such as its deletion, cannot be turned off. */
export function channelsFor(kind: NotificationKind, chosen: NotificationPreferences): Channels {
  return kind === 'account' ? BOTH : chosen[kind];
}
