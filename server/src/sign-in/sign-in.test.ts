import { newCustomer, newEmail, requestCode, signIn } from '@rowan/dev/harness/customers';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world, fakes, addInstance } = await testServer();

const verify = (proof) => world.send('POST', '/auth/verify', proof);
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

async function emailedProof() {
  const email = newEmail();
  const code = await requestCode(world, email);
  const [{ text }] = await world.mailTo(email);
  const link = new URL(text.match(/http\S+/)[0]);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { email, code, wrongCode, link, token: link.searchParams.get('token') };
}

test('an address and a code are accepted as people type them', async () => {
  const { email, code } = await emailedProof();
  const reply = await verify({
    email: ` ${email.toUpperCase()} `,
    code: ` ${code.slice(0, 3)} ${code.slice(3)} `,
  });
  expect(reply.body).toEqual({ token: expect.any(String) });
});

test('signing in again reaches the same account', async () => {
  const customer = await newCustomer(world);
  const again = await signIn(world, customer.email);
  expect(await again.get('/profile')).toEqual(await customer.get('/profile'));
});

test('the reply to a code request does not say whether the account exists', async () => {
  const { email } = await newCustomer(world);
  const known = await world.send('POST', '/auth/request', { email });
  const unknown = await world.send('POST', '/auth/request', { email: newEmail() });
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const { email, code } = await emailedProof();
  const replies = await times(2, () => verify({ email, code }));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await emailedProof();
  fakes.clock.moveTo(new Date(+fakes.clock.now() + 10 * 60_000));
  expect((await verify({ email, code })).body.code).toBe('expired_code');
});

test('a code survives four wrong tries', async () => {
  const { email, code, wrongCode } = await emailedProof();
  await times(4, () => verify({ email, code: wrongCode }));
  expect((await verify({ email, code })).status).toBe(200);
});

test('a code is dead after five wrong tries that arrive at once', async () => {
  const { email, code, wrongCode } = await emailedProof();
  await times(5, () => verify({ email, code: wrongCode }));
  expect((await verify({ email, code })).body.code).toBe('too_many_attempts');
});

test('a new email replaces the old one', async () => {
  const { email, token } = await emailedProof();
  await requestCode(world, email);
  expect((await verify({ token })).body.code).toBe('expired_code');
});

test('the emailed link leads to the app', async () => {
  const { link, token } = await emailedProof();
  expect(await world.get(link.pathname + link.search)).toContain(
    `href="rowan://sign-in?token=${token}"`,
  );
});

test('opening the emailed link does not use it up', async () => {
  const { link, token } = await emailedProof();
  await world.get(link.pathname + link.search);
  expect((await verify({ token })).status).toBe(200);
});

test('an address gets ten codes an hour across all instances', async () => {
  const email = newEmail();
  const worlds = [world, (await addInstance()).world];
  const replies = await times(12, (index) =>
    worlds[index % 2].send('POST', '/auth/request', { email }),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('a code that cannot be emailed is reported to the caller', async () => {
  fakes.mailbox.isDown = true;
  onTestFinished(() => {
    fakes.mailbox.isDown = false;
  });
  const reply = await world.send('POST', '/auth/request', { email: newEmail() });
  expect(reply).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

test('signing out ends the session', async () => {
  const customer = await newCustomer(world);
  await customer.post('/auth/sign-out');
  expect((await customer.send('GET', '/profile')).status).toBe(401);
});
