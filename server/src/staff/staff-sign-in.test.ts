import { emailedCode, newEmail } from '@rowan/dev/harness/customers';
import { addStaff, authenticatorCode, passEmailStep, signInStaff } from '@rowan/dev/harness/staff';
import { URI } from 'otpauth';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

const tryCode = (ticket, code) => world.send('POST', '/staff/auth/authenticator', { ticket, code });

async function atSecondStep() {
  const member = await addStaff(world, 'gp');
  const step = await passEmailStep(world, member.email);
  return { ...member, ...step, code: await authenticatorCode(world, member.email) };
}

test('the replies do not say whether an address is staff', async () => {
  async function repliesTo(email) {
    const asked = await world.send('POST', '/staff/auth/request', { email });
    const guessed = await world.send('POST', '/staff/auth/verify', { email, code: '000000' });
    return [asked.status, asked.body, guessed.body];
  }
  expect(await repliesTo(newEmail())).toEqual(await repliesTo((await addStaff(world, 'gp')).email));
});

test('an address that is not staff is sent no code', async () => {
  const email = newEmail();
  await world.post('/staff/auth/request', { email });
  expect((await world.mailTo(email))[0].text).not.toMatch(/\d/);
});

test("a customer's code does not work for staff", async () => {
  const { email } = await addStaff(world, 'gp');
  await world.post('/auth/request', { email });
  const code = await emailedCode(world, email);
  expect((await world.send('POST', '/staff/auth/verify', { email, code })).status).toBe(400);
});

test("an app that scanned the QR code signs in, wherever the server's clock was moved", async () => {
  await world.advanceClock({ days: 90 });
  const { ticket, enrolment } = await atSecondStep();
  expect((await tryCode(ticket, URI.parse(enrolment.uri).generate())).body.token).toMatch(
    /^staff_/,
  );
});

test('the key is never shown again once it is in use', async () => {
  const { email, ticket, code } = await atSecondStep();
  await tryCode(ticket, code);
  expect((await passEmailStep(world, email)).enrolment).toBeNull();
});

test('an authenticator code cannot be replayed', async () => {
  const { email, ticket, code } = await atSecondStep();
  await tryCode(ticket, code);
  const again = await passEmailStep(world, email);
  expect((await tryCode(again.ticket, code)).body.fields.code).toMatch(/been used/);
});

test('five wrong tries end the sign-in, even when they arrive at once', async () => {
  const { ticket, code } = await atSecondStep();
  await Promise.all([1, 2, 3, 4, 5].map(() => tryCode(ticket, '000000')));
  expect((await tryCode(ticket, code)).body.code).toBe('sign_in_ended');
});

test('the second step expires after ten minutes', async () => {
  const { ticket, code } = await atSecondStep();
  await world.advanceClock({ minutes: 10 });
  expect((await tryCode(ticket, code)).body.code).toBe('sign_in_ended');
});

test('someone disabled between the two steps gets no session', async () => {
  const { id, ticket, code } = await atSecondStep();
  await (await world.as('admin')).patch(`/staff/members/${id}`, { disabled: true });
  expect((await tryCode(ticket, code)).body.code).toBe('sign_in_ended');
});

test.each([
  [11, 200],
  [12, 401],
])('after %i hours a session gets %i', async (hours, status) => {
  const gp = await signInStaff(world, (await addStaff(world, 'gp')).email);
  await world.advanceClock({ hours });
  expect((await gp.send('GET', '/staff/me')).status).toBe(status);
});
