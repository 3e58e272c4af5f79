import { z } from 'zod';
import type { Instant } from '../calendar';

export type NotificationKind = 'kit' | 'result' | 'payment' | 'booking' | 'plan' | 'account';

/** It is shown on lock screens and sent by email, so it never names a marker, value or goal. */
export interface Message {
  kind: NotificationKind;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path in the phone app such as `/results`. */
  route: string;
}

export interface InboxItem extends Message {
  id: string;
  createdAt: Instant;
  readAt: Instant | null;
}

/** The inbox shows this many of the newest messages. */
export const INBOX_SIZE = 100;

export const markReadSchema = z.object({
  ids: z
    .array(z.guid('Give the id of a message.'), 'List the messages that were read.')
    .max(INBOX_SIZE, `Mark ${INBOX_SIZE} messages or fewer at a time.`),
});
export type MarkRead = z.infer<typeof markReadSchema>;
