import { newCustomer } from '@rowan/dev/harness/customers';
import { awaitingResult } from '@rowan/dev/harness/reviews';
import { eq } from 'drizzle-orm';
import { Vault } from '../src/encryption/vault';
import { resultSets } from '../src/results/results.tables';

/** A new customer's result in the queue, with a GP's calls on it and a view of what is published. */
export async function waitingReview({ world, db, app }, values = { vitamin_d: 34 }, profile = {}) {
  const customer = await newCustomer(world, profile);
  const { kit, resultSetId } = await awaitingResult(customer, values);
  const gp = await world.as('gp');
  const path = `/staff/reviews/${resultSetId}`;

  async function published() {
    const [set] = await db.select().from(resultSets).where(eq(resultSets.id, resultSetId));
    const { id, sealedReport } = set;
    const report = sealedReport && app.get(Vault).open(resultSets.sealedReport, id, sealedReport);
    return { ...set, report };
  }

  return {
    customer,
    kit,
    resultSetId,
    gp,
    path,
    published,
    claim: (body?) => gp.post(`${path}/claim`, body),
    release: (body, as = gp) => as.send('POST', `${path}/release`, { gpComment: 'Read.', ...body }),
    queued: async () => (await gp.get('/staff/reviews')).find(({ kitId }) => kitId === kit.id),
    kitStatus: async () => (await customer.get('/kits'))[0].status,
    newestMessage: async () => (await customer.get('/notifications'))[0].title,
  };
}
