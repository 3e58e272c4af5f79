import { addStaff, passEmailStep, signInStaff } from '@rowan/dev/harness/staff';
import { startThrowawayServer } from '@rowan/dev/server/throwaway-server';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { StaffService } from './staff.service';

const { world, app } = await testServer();

const FIRST_ADMIN = { name: 'Sample Founder', email: 'founder@example.com' };

async function signedInMember(role) {
  const { id, email } = await addStaff(world, role);
  const admin = await world.as('admin');
  return { admin, email, path: `/staff/members/${id}`, member: await signInStaff(world, email) };
}

const ownPath = async (member) => `/staff/members/${(await member.get('/staff/me')).id}`;

test('the first admin of an empty service can sign in', async () => {
  const empty = await startThrowawayServer();
  onTestFinished(empty.stop);
  await empty.app.get(StaffService).addFirstAdmin(FIRST_ADMIN);
  const admin = await signInStaff(empty.world, FIRST_ADMIN.email);
  expect(await admin.get('/staff/members')).toMatchObject([{ ...FIRST_ADMIN, role: 'admin' }]);
});

test('there is no second first admin', async () => {
  await world.as('admin');
  await expect(app.get(StaffService).addFirstAdmin(FIRST_ADMIN)).rejects.toThrow(
    /already an admin/,
  );
});

test.each([{ disabled: true }, { role: 'editor' }])(
  'the change %j ends their sessions',
  async (change) => {
    const { admin, member, path } = await signedInMember('gp');
    await admin.patch(path, change);
    await admin.patch(path, { disabled: false });
    expect((await member.send('GET', '/staff/me')).status).toBe(401);
  },
);

test('a reset signs them out, and they enrol afresh', async () => {
  const { admin, member, path, email } = await signedInMember('gp');
  await admin.delete(`${path}/authenticator`);
  expect((await member.send('GET', '/staff/me')).status).toBe(401);
  expect((await passEmailStep(world, email)).enrolment.uri).toMatch(/^otpauth:/);
});

test.each([{ disabled: true }, { role: 'gp' }])(
  'the last admin is refused the change %j',
  async (change) => {
    const admin = await world.as('admin');
    expect((await admin.send('PATCH', await ownPath(admin), change)).body.code).toBe('last_admin');
  },
);

test('an admin cannot reset their own authenticator', async () => {
  const admin = await world.as('admin');
  expect((await admin.send('DELETE', `${await ownPath(admin)}/authenticator`)).status).toBe(409);
});

test('two admins who disable each other at once leave one', async () => {
  const { admin, member, path } = await signedInMember('admin');
  const adminPath = await ownPath(admin);
  const replies = await Promise.all([
    admin.send('PATCH', path, { disabled: true }),
    member.send('PATCH', adminPath, { disabled: true }),
  ]);
  await (await world.as('admin')).patch(path, { disabled: true });
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});
