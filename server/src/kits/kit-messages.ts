import type { KitStep } from '@rowan/core/kits/status';
import type { Message } from '@rowan/core/notifications/notification';
import type { KitRow } from './kits.tables';

type Words = Pick<Message, 'title' | 'body'>;

const messageAbout = (kit: KitRow, words: Words): Message => ({
  kind: 'kit',
  route: `/kits/${kit.id}`,
  ...words,
});

/** Customers know of their own steps, and hear of the last ones along with their results. */
export function stepMessage(kit: KitRow, step: KitStep): Message | null {
  const isHomeKit = kit.collection === 'home';
  switch (step) {
    case 'dispatched':
      return messageAbout(kit, {
        title: 'Your kit is on its way',
        body: isHomeKit
          ? 'It should reach you in a few days. You can read how to prepare while you wait.'
          : 'It should reach you in a few days. Book your clinic visit if you have not yet.',
      });
    case 'delivered':
      return messageAbout(kit, {
        title: 'Your kit has arrived',
        body: isHomeKit
          ? 'See the best time to collect your sample, and how to prepare.'
          : 'Keep it sealed, and take it with you to the clinic.',
      });
    case 'received':
      return messageAbout(kit, {
        title: 'Your sample has reached the lab',
        body: 'Results are usually ready within 48 hours, once a GP has reviewed them.',
      });
    default:
      return null;
  }
}

export function lostMessage(kit: KitRow): Message {
  return messageAbout(kit, {
    title: 'Your kit seems to be lost in the post',
    body: 'We are sorry about this. Open Rowan to see what you can do next.',
  });
}
