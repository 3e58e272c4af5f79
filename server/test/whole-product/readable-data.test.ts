import { expect, test } from 'vitest';
import { emailedCode, emailedLinkToken } from '../../../dev/harness/customers';
import {
  DRAFT_VALUES,
  foundIn,
  fullJourney,
  MARKER_CHOICES,
  PERSONAL_DETAILS,
  PUSH_TOKEN,
  RELEASED_DETAILS,
  reviewDrafts,
  sendDrafts,
} from '../../../dev/harness/journey';
import { SAMPLE_ORDER } from '../../../dev/harness/orders';
import { addStaff, passEmailStep, signInStaff } from '../../../dev/harness/staff';
import { dumpDatabase } from '../dump';
import { newLab } from '../lab';
import { testServer } from '../test-server';
import { requestsFor, walk } from './requests';
import { routesOf } from './routes';
import { samplesFrom } from './samples';

const server = await testServer();
const { world, db, fakes, logLines } = server;
// The starter library names markers, and is nobody's data.
const rowsAtStart = new Set(Object.values(await dumpDatabase(db)).flat());

const journey = await fullJourney(world);
const { customer, plan } = journey;
await sendDrafts(journey);
const reports = [...(await reviewDrafts(journey)), await customer.get('/results/latest')];
const reads = (await routesOf(server)).filter(({ method }) => method === 'GET');
await walk(async () => customer, requestsFor(reads, await samplesFrom(journey)));

const colleague = await addStaff(world, 'gp');
const linkToken = await emailedLinkToken(world, customer.email);
await world.get(`/auth/link?token=${linkToken}`);
const secrets = [
  customer.token,
  linkToken,
  `"${await emailedCode(world, customer.email)}"`,
  PUSH_TOKEN,
  (await signInStaff(world, colleague.email)).token!,
  (await passEmailStep(world, colleague.email)).ticket,
  (await newLab(world)).client.token!,
];

const wording = [
  ...reports.flatMap(({ advice, insights }) => [...advice, ...insights]),
  ...plan.actions,
];
const healthData = [
  ...PERSONAL_DETAILS,
  ...RELEASED_DETAILS,
  ...DRAFT_VALUES,
  ...MARKER_CHOICES,
  ...wording.map(({ text }) => text.slice(0, 40)),
  'female',
  plan.goal,
  journey.contentId,
  SAMPLE_ORDER.address.line1,
  SAMPLE_ORDER.address.postcode,
];

// The dump is taken while the jobs are still queued, and hold the errors of a failed try.
fakes.mailbox.refused.add(customer.email);
fakes.push.outages.add('ios');
await world.runJobs();
const dump = await dumpDatabase(db);
fakes.mailbox.refused.clear();
fakes.push.outages.clear();
await world.advanceClock({ days: 1 });

test('no table holds readable health data, or a code or token', () => {
  const found = Object.entries(dump).flatMap(([table, rows]) => {
    const text = rows.filter((row) => !rowsAtStart.has(row)).join('\n');
    return foundIn(text, [...healthData, ...secrets]).map((detail) => `${table}: ${detail}`);
  });

  expect(dump.users?.join()).toContain(customer.email);
  expect(found).toEqual([]);
});

test('a failed job does not keep the address that it failed to reach', () => {
  const jobs = dump['graphile_worker._private_jobs']?.join();

  expect(jobs).toContain('SMTP failed');
  expect(jobs).not.toContain(customer.email);
});

test('the log holds no health data, address, code or token', () => {
  const log = logLines.join('');

  expect(log).toContain('/results/:id');
  expect(foundIn(log, [...healthData, ...secrets, customer.email])).toEqual([]);
});

test('no email, to the customer or to staff, holds health data', () => {
  const mail = fakes.mailbox.read();

  expect(mail.map(({ to }) => to)).toEqual(
    expect.arrayContaining([customer.email, 'gp@example.com']),
  );
  expect(foundIn(JSON.stringify(mail), healthData)).toEqual([]);
});

test('no push holds health data', () => {
  const pushes = fakes.push.sentTo(PUSH_TOKEN);

  expect(pushes).not.toEqual([]);
  expect(foundIn(JSON.stringify(pushes), healthData)).toEqual([]);
});
