import { randomUUID } from 'node:crypto';
import { Client } from '@rowan/dev/harness/client';
import { labMessage } from '@rowan/dev/harness/lab';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { auditEvents } from '../database/schema';

const { world, db } = await testServer();
const operations = await world.as('operations');

const addLab = () =>
  operations.post('/staff/partners', { name: `Sample ${randomUUID()}`, role: 'lab' });

async function statusWith(key: string) {
  const message = labMessage({ id: 'ANY', markerCodes: ['tsh'] });
  return (await new Client(world.url, key).send('POST', '/lab/results/check', message)).status;
}

test("a new lab's key works at once", async () => {
  expect(await statusWith((await addLab()).key)).toBe(200);
});

test('the list never shows a key', async () => {
  const lab = await addLab();
  expect(await operations.get('/staff/partners')).toContainEqual({ ...lab, key: undefined });
});

test('a disabled key is refused', async () => {
  const { id, key } = await addLab();
  await operations.delete(`/staff/partners/${id}/key`);
  expect(await statusWith(key)).toBe(401);
});

test('a new key lets a disabled lab back in, and its old key stays out', async () => {
  const old = await addLab();
  await operations.delete(`/staff/partners/${old.id}/key`);
  const { key } = await operations.post(`/staff/partners/${old.id}/key`);
  expect([await statusWith(old.key), await statusWith(key)]).toEqual([401, 200]);
});

test('a second lab with the same name is refused', async () => {
  const { name } = await addLab();
  const reply = await operations.send('POST', '/staff/partners', {
    name: name.toUpperCase(),
    role: 'lab',
  });
  expect(reply.body.fields).toHaveProperty('name');
});

test('adding, replacing and disabling are audited', async () => {
  const { id, name } = await addLab();
  await operations.post(`/staff/partners/${id}/key`);
  await operations.delete(`/staff/partners/${id}/key`);
  const events = await db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subject, name))
    .orderBy(auditEvents.id);
  expect(events.map(({ action }) => action)).toEqual([
    'partner_added',
    'partner_key_replaced',
    'partner_key_disabled',
  ]);
});

test.each(['gp', 'editor', 'lab'] as const)('the role %s cannot make a key', async (role) => {
  const reply = await (
    await world.as(role)
  ).send('POST', '/staff/partners', { name: 'Sample', role: 'lab' });
  expect(reply.status).toBe(403);
});
