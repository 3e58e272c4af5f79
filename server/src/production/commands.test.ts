import { newCustomer, newEmail, SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { addStaff, passEmailStep, signInStaff } from '@rowan/dev/harness/staff';
import { expect, test } from 'vitest';
import { SAMPLE_ENVIRONMENT, testDeployment } from '../../test/production';

const { world, run } = await testDeployment();
const unstaffed = await testDeployment();
const rotating = await testDeployment();

test('add-admin gives an admin who can sign in', async () => {
  const email = newEmail();

  await unstaffed.run(['add-admin', '--name', 'Sample Admin', '--email', email.toUpperCase()]);

  const admin = await signInStaff(unstaffed.world, email);
  expect(await admin.get('/staff/me')).toMatchObject({ email, role: 'admin' });
});

test('reset-authenticator signs a member out, lets them enrol again, and is audited', async () => {
  const { id, email } = await addStaff(world, 'admin');
  const member = await signInStaff(world, email);

  await run(['reset-authenticator', '--email', email]);

  expect(await member.send('GET', '/staff/me')).toMatchObject({ status: 401 });
  expect(await passEmailStep(world, email)).toHaveProperty('enrolment.key');
  const { entries } = await (await world.as('admin')).get(`/staff/audit?staffId=${id}`);
  expect(entries).toMatchObject([{ action: 'authenticator_reset_on_server' }]);
});

test('migrate names the setting when there is no such database', async () => {
  const url = new URL(unstaffed.databaseUrl);
  url.pathname += '_gone';

  expect(await run(['migrate'], { DATABASE_URL: url.href })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^DATABASE_URL: /),
  });
});

test('a rotation that is killed half way finishes when run again, and the old key can go', async () => {
  const customer = await newCustomer(rotating.world);
  await customer.put('/notifications/device', { platform: 'ios', token: 'sample' });
  const { stdout: newKey } = await rotating.run(['make-key', '2']);
  const bothKeys = { ENCRYPTION_KEYS: `${newKey},${SAMPLE_ENVIRONMENT.ENCRYPTION_KEYS}` };
  await rotating.app.close();
  const devices = await rotating.holdUp('push_devices');
  const interrupted = rotating.run(['rotate-keys'], bothKeys);
  await devices.reached();
  interrupted.kill('SIGKILL');
  expect((await interrupted).stdout).toBe('profiles.sealedDetails: encrypted 1 again');
  await devices.release();

  const { stdout } = await rotating.run(['rotate-keys'], bothKeys);

  expect(stdout).toMatch(/^push_devices.sealedDevice: encrypted 1 again.*Key 1 can leave/s);
  const server = await rotating.serve([], { ENCRYPTION_KEYS: newKey });
  expect(await server.as(customer).get('/profile')).toMatchObject({ dob: SAMPLE_PROFILE.dob });
});
