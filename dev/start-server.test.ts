import { once } from 'node:events';
import { createServer } from 'node:net';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { execa } from 'execa';
import { afterAll, expect, test, vi } from 'vitest';
import { launchBrowser } from './browser';
import { newEmail, requestCode } from './harness/customers';
import { newKit } from './harness/kits';
import { World } from './harness/world';
import { createThrowawayDatabase } from './server/databases';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const database = await createThrowawayDatabase();
const port = await freePort();
const world = new World(`http://127.0.0.1:${port}`);

function run(settings = {}) {
  const env = { PORT: port, DATABASE_URL: database.url, NODE_NO_WARNINGS: '1', ...settings };
  return execa({
    cwd: import.meta.dirname,
    env,
    reject: false,
  })`node --import @swc-node/register/esm-register start-server.ts`;
}

async function start() {
  const server = run();
  await vi.waitFor(() => world.get('/health/ready'), { timeout: 100_000, interval: 200 });
  return async () => {
    server.kill();
    await server;
  };
}

let stop = await start();
const browser = await launchBrowser();
const page = await browser.newPage();
await page.goto(`${world.url}/dev`);

afterAll(async () => {
  await browser.close();
  await stop();
  await database.drop();
});

async function play(kit, ...moves) {
  const card = page.getByRole('article', { name: formatKitId(kit.id) });
  for (const name of moves) {
    const answered = page.waitForResponse('**/dev/world/kits');
    await card.getByRole('button', { name }).click();
    await answered;
  }
}

test('a taken port is explained in one sentence', async () => {
  expect(await run()).toMatchObject({
    exitCode: 1,
    stderr: `Port ${port} is taken: stop what is using it, or set PORT to a free port.`,
  });
});

test('PostgreSQL being down is explained in one sentence', async () => {
  const host = `127.0.0.1:${await freePort()}`;
  expect(
    await run({ PORT: await freePort(), DATABASE_URL: `postgres://${host}/rowan` }),
  ).toMatchObject({
    exitCode: 1,
    stderr: `PostgreSQL is not running at ${host}: start it, or set DATABASE_URL to where it runs.`,
  });
});

test('the outside world shows an emailed code', async () => {
  const email = newEmail();
  const code = await requestCode(world, email);
  expect(await page.getByRole('article', { name: email }).getByRole('code').textContent()).toBe(
    code,
  );
});

test.each([
  ['Lab: normal', 'awaiting_gp'],
  ['Lab: same-day', 'awaiting_gp'],
  ['Lab: rejected', 'retest'],
])(
  'a kit that is shipped, delivered and given "%s" has a result that is %s',
  async (answer, status) => {
    const { customer, kit } = await newKit(world);
    await play(kit, 'Ship', 'Deliver', answer);
    expect(await customer.get('/results')).toMatchObject([{ status }]);
  },
);

test('a moved clock stays moved after a restart', async () => {
  await world.advanceClock({ days: 40 });
  const moved = await world.now();
  await stop();
  stop = await start();
  expect(+(await world.now())).toBeGreaterThan(+moved);
});
