import { SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { labAnswers } from '@rowan/dev/harness/lab';
import { addStaff } from '@rowan/dev/harness/staff';
import { expect, test } from 'vitest';
import { waitingReview } from '../../test/review-factory';
import { testServer } from '../../test/test-server';

const server = await testServer();
const { world } = server;

async function afterCall(reached) {
  const review = await waitingReview(server, { alt: 640, hba1c: 35 });
  const { revision } = await review.claim();
  await review.gp.post(`${review.path}/contact`, { revision, reached, note: 'A sample call.' });
  return { ...review, revision };
}

test('a same-day value alerts the GPs without naming it', async () => {
  const { email } = await addStaff(world, 'gp');
  await waitingReview(server, { alt: 640 });
  await world.runJobs();
  expect(await world.mailTo(email)).toMatchObject([
    {
      subject: expect.stringContaining('same-day'),
      text: expect.not.stringMatching(/\balt\b|640/i),
    },
  ]);
});

test('a same-day value cannot be released without contact', async () => {
  const { claim, release } = await waitingReview(server, { alt: 640 });
  expect((await release(await claim())).body.code).toBe('contact_needed');
});

test('once the customer is reached, it is released as same-day', async () => {
  const { release, revision, published } = await afterCall(true);
  await release({ revision });
  expect((await published()).report.referral).toBe('same_day');
});

test('a call that got no answer is not contact', async () => {
  const { release, revision } = await afterCall(false);
  expect((await release({ revision })).body.code).toBe('contact_needed');
});

test('a customer who missed the call is told that a GP is trying', async () => {
  const { newestMessage } = await afterCall(false);
  expect(await newestMessage()).toBe('A Rowan GP is trying to call you');
});

test.each([
  [{ alt: 640, hba1c: 112 }, true],
  [{ alt: 1900, hba1c: 35 }, true],
  [{ alt: 640, hba1c: 44 }, false],
  [{ alt: 64, hba1c: 35 }, false],
])('after a call about ALT 640, a correction to %j needs another: %s', async (values, needed) => {
  const { kit, claim } = await afterCall(true);
  await labAnswers(world, kit, values);
  expect((await claim()).needsContact).toBe(needed);
});

test('a call cannot be recorded against a correction that the GP has not seen', async () => {
  const { kit, claim, gp, path } = await waitingReview(server, { alt: 640, hba1c: 35 });
  const { revision } = await claim();
  await labAnswers(world, kit, { alt: 640, hba1c: 112 });
  const reply = await gp.send('POST', `${path}/contact`, { revision, note: 'About the liver.' });
  expect(reply.body.code).toBe('review_changed');
});

test('a profile edit that makes a waiting result same-day alerts the GPs', async () => {
  const dob = `${new Date().getFullYear() - 40}-01-01`;
  const { customer } = await waitingReview(
    server,
    { creatinine: 195 },
    { dob, sexAtBirth: 'male' },
  );
  await world.runJobs();
  const { email } = await addStaff(world, 'gp');
  await customer.put('/profile', { ...SAMPLE_PROFILE, dob, sexAtBirth: 'female' });
  await world.runJobs();
  expect(await world.mailTo(email)).toMatchObject([
    { subject: expect.stringContaining('same-day') },
  ]);
});

test('a profile edit moves a waiting correction up the queue', async () => {
  const { customer, kit, claim, release, queued } = await waitingReview(server, { vitamin_d: 60 });
  await release(await claim());
  await labAnswers(world, kit, { vitamin_d: 70 });
  await customer.put('/profile', { ...SAMPLE_PROFILE, alcoholUnitsWeek: 60 });
  await world.runJobs();
  expect((await queued()).urgency).toBe('soon');
});
