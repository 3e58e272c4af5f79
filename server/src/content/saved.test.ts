import { randomUUID } from 'node:crypto';
import { publishContent, withdrawContent } from '@rowan/dev/harness/content';
import { newCustomer } from '@rowan/dev/harness/customers';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { savedContent } from './content.tables';

const { world, db, logLines } = await testServer();
const { id, draft } = await publishContent(world);

const savedIdsOf = async (customer) =>
  (await customer.get('/content')).filter(({ saved }) => saved).map((item) => item.id);

async function customerWhoSaved(contentId = id) {
  const customer = await newCustomer(world);
  await customer.put(`/content/${contentId}/saved`);
  return customer;
}

test.each([undefined, {}, { saved: true }])(
  'saving again with %j leaves the item saved',
  async (body) => {
    const customer = await customerWhoSaved();
    await customer.put(`/content/${id}/saved`, body);
    expect(await savedIdsOf(customer)).toEqual([id]);
  },
);

test('an item can be removed, and removed again', async () => {
  const customer = await customerWhoSaved();
  await customer.put(`/content/${id}/saved`, { saved: false });
  await customer.put(`/content/${id}/saved`, { saved: false });
  expect(await savedIdsOf(customer)).toEqual([]);
});

test('saves that arrive together are all kept', async () => {
  const customer = await newCustomer(world);
  const ids = (await customer.get('/content')).map((item) => item.id);
  await Promise.all(ids.map((each) => customer.put(`/content/${each}/saved`)));
  expect(await savedIdsOf(customer)).toEqual(ids);
});

test('an item that does not exist cannot be saved', async () => {
  const customer = await newCustomer(world);
  expect((await customer.send('PUT', `/content/${randomUUID()}/saved`)).status).toBe(404);
});

test('a withdrawn item can still be removed', async () => {
  const entry = await publishContent(world);
  const customer = await customerWhoSaved(entry.id);
  await withdrawContent(world, entry);
  expect(await customer.put(`/content/${entry.id}/saved`, { saved: false })).toEqual({
    saved: false,
  });
});

test("one customer's saved items are not another's", async () => {
  await customerWhoSaved();
  expect(await savedIdsOf(await newCustomer(world))).toEqual([]);
});

test('the database does not show what was saved', async () => {
  await customerWhoSaved();
  const rows = await db.select().from(savedContent);
  expect(rows.flatMap(Object.values).join()).not.toContain(id);
});

test('the log does not show what was read', async () => {
  const customer = await customerWhoSaved();
  await customer.get(`/content/${id}`);
  await world.get(`${draft.imageUrl}`);
  expect(logLines.join()).toContain('/content/:id');
  expect(logLines.join()).not.toMatch(new RegExp(`${id}|${draft.imageUrl}`));
});
