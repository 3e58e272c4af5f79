import type { Instant } from '@rowan/core/calendar';
import { kitIdSchema } from '@rowan/core/kits/kit-id';
import type { LabMessage, LabOrder } from '../readers/message';

interface ReceivedMessage extends LabMessage {
  receivedAt: Instant;
}

/** What one message says about one kit. It is applied whole, or held whole. */
export interface KitMessage extends ReceivedMessage {
  kitId: string | null;
  namesSeveralKits: boolean;
}

const idsOf = ({ ids, reportIds = [] }: LabOrder): string[] => [...ids, ...reportIds];

/** Each order or sample number that has the shape of a kit ID, and the ID that it spells. */
export function possibleKitIds(messages: LabMessage[]): Map<string, string> {
  const written = new Set(messages.flatMap(({ orders }) => orders.flatMap(idsOf)));
  return new Map(
    [...written].flatMap((id) => {
      const { data: kitId } = kitIdSchema.safeParse(id);
      return kitId ? [[id, kitId] as const] : [];
    }),
  );
}

/**
 * A message that matches no one kit has no owner, so no purge would reach it, and it may be about
 * someone already purged. Its results are kept, but not who the lab said they were for.
 */
export function anonymousIfUnmatched(message: KitMessage): KitMessage {
  if (message.kitId && !message.namesSeveralKits) return message;
  const orders = message.orders.map((order) => ({ ...order, patients: [] }));
  return { ...message, orders, original: null };
}

/** `kitIds` leads from a number as the lab wrote it to a kit that exists. */
export function splitByKit(message: ReceivedMessage, kitIds: Map<string, string>): KitMessage[] {
  const kitsOf = (order: LabOrder): Set<string> =>
    new Set(idsOf(order).flatMap((id) => kitIds.get(id) ?? []));

  const parts = new Map<string | undefined, KitMessage>();
  for (const order of message.orders) {
    const [kitId = null, otherKitId] = kitsOf(order);
    const key = kitId ?? order.ids[0];
    const part = parts.get(key) ?? { ...message, kitId, namesSeveralKits: false, orders: [] };
    part.orders.push(order);
    part.namesSeveralKits ||= otherKitId !== undefined;
    parts.set(key, part);
  }
  if (parts.size === 0) return [{ ...message, kitId: null, namesSeveralKits: false }];
  if (parts.size === 1) return [...parts.values()];
  // Shared text would keep one person's values in another's record after their purge.
  return [...parts.values()].map((part) => ({ ...part, original: null }));
}
