import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '@rowan/core/notifications/preferences';
import { newCustomer, signIn } from '@rowan/dev/harness/customers';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { NotificationsService } from './notifications.service';

const { world, app, db, fakes } = await testServer();
const notifications = app.get(NotificationsService);
const MESSAGE = { kind: 'kit', title: 'Sample news', body: 'Sample words.', route: '/results' };
const OFF = { push: false, email: false };

function endOutages() {
  fakes.mailbox.isDown = false;
  fakes.push.outages.clear();
}
afterEach(endOutages);

async function addPhone(customer, platform = 'ios', token = randomUUID()) {
  await customer.put('/notifications/device', { platform, token });
  return token;
}

async function reader() {
  const customer = await newCustomer(world);
  const { userId } = await customer.get('/profile');
  const token = await addPhone(customer);
  const tell = (message = {}, tx = db) =>
    notifications.notify(tx, userId, { ...MESSAGE, ...message });
  const inbox = () => customer.get('/notifications');

  async function received() {
    await world.runJobs();
    const mail = await world.mailTo(customer.email);
    return {
      inbox: (await inbox()).length,
      push: fakes.push.sentTo(token).length,
      email: mail.filter(({ subject }) => subject === MESSAGE.title).length,
    };
  }
  return { customer, token, tell, inbox, received };
}

describe('the inbox', () => {
  test('holds the hundred newest messages, newest first', async () => {
    const { tell, inbox } = await reader();
    await db.transaction(async (tx) => {
      for (let number = 1; number <= 101; number++)
        await tell({ kind: 'plan', title: `${number}` }, tx);
    });
    const titles = (await inbox()).map(({ title }) => title);
    expect([titles.length, titles[0], titles.at(-1)]).toEqual([100, '101', '2']);
  });

  test('marks only the named messages read', async () => {
    const { customer, tell, inbox } = await reader();
    await tell();
    const [first] = await inbox();
    await tell();
    await customer.post('/notifications/read', { ids: [first.id] });
    expect(await inbox()).toMatchObject([{ readAt: null }, { readAt: expect.any(String) }]);
  });

  test('cannot be marked read by another customer', async () => {
    const [owner, stranger] = [await reader(), await reader()];
    await owner.tell();
    const [{ id }] = await owner.inbox();
    await stranger.customer.post('/notifications/read', { ids: [id] });
    expect(await owner.inbox()).toMatchObject([{ readAt: null }]);
  });

  test('gets a new sync version with each message', async () => {
    const { customer, tell } = await reader();
    const before = await customer.get('/sync');
    await tell();
    expect((await customer.get('/sync')).inbox).not.toBe(before.inbox);
  });
});

describe('a message', () => {
  test('reaches the inbox, the phone and the mailbox once each', async () => {
    const { tell, received } = await reader();
    await tell();
    await world.runJobs();
    expect(await received()).toEqual({ inbox: 1, push: 1, email: 1 });
  });

  test('goes nowhere when its cause is rolled back', async () => {
    const { tell, received } = await reader();
    await db.transaction((tx) => tell({}, tx).then(() => tx.rollback())).catch(() => {});
    expect(await received()).toEqual({ inbox: 0, push: 0, email: 0 });
  });

  test('about a plan is not emailed unless the customer asks', async () => {
    const { tell, received } = await reader();
    await tell({ kind: 'plan' });
    expect(await received()).toEqual({ inbox: 1, push: 1, email: 0 });
  });

  test.each([
    [
      { push: false, email: true },
      { inbox: 1, push: 0, email: 1 },
    ],
    [OFF, { inbox: 1, push: 0, email: 0 }],
  ])('follows the choice %j for its kind', async (kit, expected) => {
    const { customer, tell, received } = await reader();
    await customer.put('/notifications/preferences', { ...DEFAULT_PREFERENCES, kit });
    await tell();
    expect(await received()).toEqual(expected);
  });

  test('about the account cannot be turned off', async () => {
    const { customer, tell, received } = await reader();
    await customer.put('/notifications/preferences', { ...DEFAULT_PREFERENCES, account: OFF });
    await tell({ kind: 'account' });
    expect(await received()).toEqual({ inbox: 1, push: 1, email: 1 });
  });

  test.each([
    ['SMTP', () => (fakes.mailbox.isDown = true), { inbox: 1, push: 1, email: 0 }],
    ['push', () => fakes.push.outages.add('ios'), { inbox: 1, push: 0, email: 1 }],
  ])(
    'waits while %s is down, and is not repeated on the other channel',
    async (_channel, fail, meanwhile) => {
      const { tell, received } = await reader();
      fail();
      await tell();
      const during = await received();
      endOutages();
      expect([during, await received()]).toEqual([meanwhile, { inbox: 1, push: 1, email: 1 }]);
    },
  );

  test('held by a worker that died is sent within minutes', async () => {
    const { tell, received } = await reader();
    await tell();
    await db.execute(sql`update graphile_worker._private_jobs
      set attempts = 1, locked_by = 'dead', locked_at = now() - interval '6 minutes'`);
    expect(await received()).toEqual({ inbox: 1, push: 1, email: 1 });
  });
});

describe('just after midnight', () => {
  test.each([
    ['payment', 0],
    ['result', 1],
  ])('a %s message is pushed %i times at once, and once by eight', async (kind, atOnce) => {
    await world.setClock('2027-06-07T23:01:00Z');
    const { tell, received } = await reader();
    await tell({ kind });
    const overnight = await received();
    await world.setClock('2027-06-08T07:00:00Z');
    expect([overnight.push, (await received()).push]).toEqual([atOnce, 1]);
  });
});

describe('a phone', () => {
  test("is not pushed to again while the customer's other phone cannot be reached", async () => {
    const { customer, token, tell } = await reader();
    const android = await addPhone(await signIn(world, customer.email), 'android');
    fakes.push.outages.add('android');
    await tell();
    await world.runJobs();
    endOutages();
    await world.runJobs();
    expect([token, android].map((phone) => fakes.push.sentTo(phone))).toMatchObject([
      [MESSAGE],
      [MESSAGE],
    ]);
  });

  test('that signs out gets no push, not even one already queued', async () => {
    const { customer, token, tell } = await reader();
    await tell();
    await customer.post('/auth/sign-out');
    await world.runJobs();
    expect(fakes.push.sentTo(token)).toEqual([]);
  });

  test('gets only the pushes of the latest person to sign in on it', async () => {
    const [first, next] = [await reader(), await reader()];
    await first.tell({ title: 'For the first' });
    await addPhone(next.customer, 'ios', first.token);
    await next.tell({ title: 'For the next' });
    await world.runJobs();
    expect(fakes.push.sentTo(first.token)).toMatchObject([{ title: 'For the next' }]);
  });

  test('that registers several times at once gets one push', async () => {
    const { customer, token, tell, received } = await reader();
    await Promise.all([1, 2, 3].map(() => addPhone(customer, 'ios', token)));
    await tell();
    expect((await received()).push).toBe(1);
  });

  test('whose token the gateway calls dead is forgotten', async () => {
    const { token, tell, received } = await reader();
    fakes.push.deadTokens.add(token);
    await tell();
    await world.runJobs();
    fakes.push.deadTokens.clear();
    await tell();
    expect((await received()).push).toBe(0);
  });

  test.each(['', '../other', 'a b', 'a'.repeat(5000)])(
    'is refused a token that no gateway gives (%#)',
    async (token) => {
      const customer = await signIn(world);
      const reply = await customer.send('PUT', '/notifications/device', { platform: 'ios', token });
      expect(reply.body.fields).toHaveProperty('token');
    },
  );
});
