import { dispatchKit, newKit } from '@rowan/dev/harness/kits';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { users } from '../account/account.tables';

const { world, db } = await testServer();
const shipper = await world.as('shipper');

const idsToSend = async (query = '') =>
  (await shipper.get(`/shipper/kits${query}`)).map(({ kitId }) => kitId);

test('a shipper gets a name, an address and tubes, and nothing about health', async () => {
  const { kit } = await newKit(world, { markerCodes: ['hba1c', 'tsh'] });
  expect(await shipper.get('/shipper/kits')).toContainEqual({
    kitId: kit.id,
    orderedAt: kit.orderedAt,
    collection: 'home',
    name: 'Sample Customer',
    address: kit.address,
    tubes: [
      { kind: 'edta', cap: 'purple' },
      { kind: 'serum', cap: 'yellow' },
    ],
  });
});

test('a dispatched kit leaves the list', async () => {
  const { kit } = await newKit(world);
  await dispatchKit(world, kit);
  expect(await idsToSend()).not.toContain(kit.id);
});

test('a cancelled kit leaves the list', async () => {
  const { customer, kit } = await newKit(world);
  await customer.patch('/subscription', { action: 'cancel' });
  expect(await idsToSend()).not.toContain(kit.id);
});

test('a kit is held while its customer has asked to be deleted', async () => {
  const { customer, kit } = await newKit(world);
  await db
    .update(users)
    .set({ deletionRequestedAt: await world.now() })
    .where(eq(users.email, customer.email));
  expect(await idsToSend()).not.toContain(kit.id);
});

test('the next page follows on from a kit that has since been dispatched', async () => {
  const [first, second] = [await newKit(world), await newKit(world), await newKit(world)];
  await dispatchKit(world, first.kit);
  expect(await idsToSend(`?after=${first.kit.id}&limit=1`)).toEqual([second.kit.id]);
});

test.each([
  ['limit', '501'],
  ['limit', 'many'],
  ['after', '222222222'],
])('%s=%s is refused by name', async (field, value) => {
  const { body } = await shipper.send('GET', `/shipper/kits?${field}=${value}`);
  expect(body.fields).toHaveProperty(field);
});

test('a lab cannot read the addresses', async () => {
  const lab = await world.as('lab');
  expect((await lab.send('GET', '/shipper/kits')).status).toBe(403);
});
