import type { LabMessageEntry } from '@rowan/core/lab/held-messages';
import type { CheckedMessage } from '@rowan/core/lab/intake';
import type { QueuedReview, Review } from '@rowan/core/reviews/review';
import { Client } from '@rowan/dev/harness/client';
import { newCustomer } from '@rowan/dev/harness/customers';
import { orderKit } from '@rowan/dev/harness/orders';
import type { World } from '@rowan/dev/harness/world';
import { FHIR, HL7 } from './lab-messages';

type Message = string | Buffer | object;

export function sendTo(lab: Client, path: string, message: Message) {
  if (typeof message === 'string' || Buffer.isBuffer(message)) {
    return lab.send('POST', path, message, { 'content-type': HL7 });
  }
  const type = 'resourceType' in message ? FHIR : 'application/json';
  return lab.send('POST', path, JSON.stringify(message), { 'content-type': type });
}

/** A lab with a key and a code map that no other test shares. */
export async function newLab(world: World) {
  const operations = await world.as('operations');
  const name = `Sample Lab ${crypto.randomUUID().slice(0, 8)}`;
  const { id, key } = await operations.post('/staff/partners', { name, role: 'lab' });
  const client = new Client(world.url, key);
  return {
    id,
    name,
    client,
    send: async (message: Message) => (await sendTo(client, '/lab/results', message)).body,
    check: async (message: Message): Promise<CheckedMessage> =>
      (await sendTo(client, '/lab/results/check', message)).body,
    map: (labCode: string, markerCode: string | null) =>
      operations.put(`/staff/partners/${id}/codes`, { labCode, markerCode }),
    async openMessages() {
      const entries = await operations.get<LabMessageEntry[]>('/staff/lab-messages');
      return entries.filter(({ lab }) => lab.id === id);
    },
  };
}

/** A new customer's kit, a lab to answer it, and the GP's view of it. */
export async function kitAtLab(world: World, markerCodes = ['vitamin_d']) {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer, { markerCodes });
  const gp = await world.as('gp');

  async function review() {
    const queue = await gp.get<QueuedReview[]>('/staff/reviews');
    const queued = queue.find(({ kitId }) => kitId === kit.id);
    return queued ? gp.post<Review>(`/staff/reviews/${queued.resultSetId}/claim`) : null;
  }

  /** Each marker's value or reject reason, or `null` if nothing has reached the GP. */
  async function draft() {
    const markers = (await review())?.markers;
    if (!markers) return null;
    return Object.fromEntries(
      markers.map((each) => [each.markerCode, each.value ?? each.rejectReason]),
    );
  }

  async function release() {
    const { resultSetId, revision } = (await review())!;
    await gp.post(`/staff/reviews/${resultSetId}/release`, { revision, gpComment: 'Reviewed.' });
  }

  return { customer, kit, lab: await newLab(world), review, draft, release };
}
