import { AUDIT_PAGE_SIZE } from '@rowan/core/staff/audit-trail';
import { addStaff, signInStaff } from '@rowan/dev/harness/staff';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

async function newAdmin() {
  const { id, email } = await addStaff(world, 'admin');
  const admin = await signInStaff(world, email);
  return {
    rename: (name) => admin.patch(`/staff/members/${id}`, { name }),
    ownTrail: (query = '') => admin.get(`/staff/audit?staffId=${id}&${query}`),
  };
}

const subjectsOf = ({ entries }) => entries.map(({ subject }) => subject);

test('the trail comes in pages, newest first, with nothing missed or repeated', async () => {
  const { rename, ownTrail } = await newAdmin();
  const names = Array.from({ length: AUDIT_PAGE_SIZE + 2 }, (_, place) => `Sample ${place}`);
  for (const name of names) await rename(name);
  const first = await ownTrail();
  const second = await ownTrail(`before=${first.next}`);
  expect([first, second].flatMap(subjectsOf)).toEqual(
    names.map((name) => `${name} (Admin)`).reverse(),
  );
  expect(second.next).toBeNull();
});

test('the date filter ends at midnight in London', async () => {
  await world.setClock('2027-06-10T22:30:00Z');
  const { rename, ownTrail } = await newAdmin();
  await rename('Before');
  await world.advanceClock({ hours: 1 });
  await rename('After');
  expect(subjectsOf(await ownTrail('until=2027-06-10'))).toEqual(['Before (Admin)']);
});

test.each(['staffId=7', 'action=dance', 'until=2027-02-30', 'before=1e30'])(
  'the filter %s is refused by name',
  async (query) => {
    const reply = await (await world.as('admin')).send('GET', `/staff/audit?${query}`);
    expect(Object.keys(reply.body.fields)).toEqual([query.split('=')[0]]);
  },
);
