import { PAYMENTS_NOT_SET_UP } from '@rowan/core/billing/payment';
import { newCustomer, SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { dispatchKit, newKit } from '@rowan/dev/harness/kits';
import { paidOrder } from '@rowan/dev/harness/orders';
import { createThrowawayDatabase } from '@rowan/dev/server/databases';
import { expect, onTestFinished, test } from 'vitest';
import { linkTo } from '../../test/database-link';
import { PATIENTLY, testDeployment } from '../../test/production';

const { world, db, databaseUrl, fakes, run, serve, holdUp } = await testDeployment();

const statusOf = async ({ visitor }, path) => (await visitor.send('GET', path)).status;

/** Queues one email, and gives a way to count how often it has been sent. */
async function queueEmail() {
  const { customer, kit } = await newKit(world);
  await dispatchKit(world, kit);
  const [{ title }] = await customer.get('/notifications');
  return () => fakes.mailbox.read(customer.email).filter(({ subject }) => subject === title).length;
}

test('the server refuses to start, naming each setting that is wrong', async () => {
  const refusal = await run(['serve'], { SMTP_URL: '', MAIL_FROM: 'hello@rowan.example' });
  expect(refusal).toMatchObject({
    exitCode: 1,
    stderr: 'SMTP_URL: This setting is missing.\nMAIL_FROM: That is a development address.',
  });
});

test('two servers that start at once on an empty database both become ready', async () => {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(drop);

  const servers = await Promise.all([1, 2].map(() => serve([], { DATABASE_URL: url })));

  const statuses = await Promise.all(servers.map((server) => statusOf(server, '/health/ready')));
  expect(statuses).toEqual([200, 200]);
});

test('an order is told that payments are not set up, and makes no kit', async () => {
  const customer = (await serve(['--only', 'api'])).as(await newCustomer(world));

  const { body } = await customer.send('POST', '/orders', paidOrder());

  expect(body.message).toBe(PAYMENTS_NOT_SET_UP);
  expect(await customer.get('/kits')).toEqual([]);
});

test('a stop finishes the request under way, and writes out the whole log', async () => {
  const server = await serve(['--only', 'api']);
  const customer = server.as(await newCustomer(world));
  const profiles = await holdUp('profiles');
  const saving = customer.put('/profile', { ...SAMPLE_PROFILE, weightKg: 70 });
  await profiles.reached();

  server.child.kill('SIGTERM');
  await server.logged('Rowan is stopping');
  await profiles.release();

  expect(await saving).toMatchObject({ weightKg: 70 });
  expect(await server.child).toMatchObject({ exitCode: 0 });
  expect(server.log.slice(-2)).toMatchObject([{ route: '/profile' }, { msg: 'Rowan has stopped' }]);
});

test('a stop finishes the job under way, so that it is not done again', async () => {
  await world.runJobs();
  const timesSent = await queueEmail();
  const notifications = await holdUp('notifications');
  const worker = await serve(['--only', 'worker']);
  const unclaimed = `select from graphile_worker.jobs where locked_at is null and key not like '%:all'`;
  await expect.poll(async () => (await db.execute(unclaimed)).rowCount, PATIENTLY).toBe(0);

  worker.child.kill('SIGTERM');
  await worker.logged('Rowan is stopping');
  await notifications.release();

  expect(await worker.child).toMatchObject({ exitCode: 0 });
  expect(timesSent()).toBe(1);
  expect(await db.execute('select from graphile_worker.jobs where attempts > 0')).toMatchObject({
    rowCount: 0,
  });
});

test('when PostgreSQL ends every connection, requests and jobs carry on', async () => {
  const server = await serve();

  await db.execute(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);

  await expect.poll(() => statusOf(server, '/health/ready'), PATIENTLY).toBe(200);
  await expect.poll(await queueEmail(), PATIENTLY).toBe(1);
  server.child.kill('SIGTERM');
  await server.child;
});

test('with its database out of reach, a server is live but not ready', async () => {
  const link = await linkTo(databaseUrl);
  const server = await serve(['--only', 'api'], { DATABASE_URL: link.url });

  link.cut();

  expect(await statusOf(server, '/health/ready')).toBe(503);
  expect(await statusOf(server, '/health/live')).toBe(200);
});

test('a server killed mid-request loses nothing acknowledged, and leaves nothing half done', async () => {
  const [done, interrupted] = [await newKit(world), await newKit(world)];
  const server = await serve(['--only', 'api']);
  const shipper = server.as(await world.as('shipper'));
  const dispatch = ({ kit }) =>
    shipper.post('/shipper/events', { kitId: kit.id, status: 'dispatched' });
  await dispatch(done);
  const notifications = await holdUp('notifications');
  const unanswered = dispatch(interrupted);
  await notifications.reached();

  server.child.kill('SIGKILL');
  await expect(unanswered).rejects.toThrow('fetch failed');
  await notifications.release();

  const restarted = await serve(['--only', 'api']);
  expect(await restarted.as(done.customer).get('/kits')).toMatchObject([{ status: 'dispatched' }]);
  expect(await restarted.as(interrupted.customer).get('/kits')).toMatchObject([
    { status: 'ordered' },
  ]);
});

test('a job that an outage interrupts is done once the database is back', async () => {
  const timesSent = await queueEmail();
  const notifications = await holdUp('notifications');
  const link = await linkTo(databaseUrl);
  const server = await serve([], { DATABASE_URL: link.url });
  await notifications.reached();

  link.cut();
  await server.logged('Failed task');
  await notifications.release();
  link.mend();

  await expect.poll(timesSent, PATIENTLY).toBe(1);
});
