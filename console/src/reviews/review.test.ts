import { typeBothCodes } from '@rowan/dev/console/steps';
import { labAnswers } from '@rowan/dev/harness/lab';
import { addStaff, signInStaff } from '@rowan/dev/harness/staff';
import { users } from '@rowan/server/database/schema';
import { beforeEach, expect, test } from 'vitest';
import { waitingReview } from '../../../server/test/review-factory';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const server = await testConsole();
const { world, db, open } = server;

// Each test starts with an empty queue.
beforeEach(async () => {
  await db.delete(users);
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const comment = (page) => page.getByLabel('Your comment to the customer');

async function openReview(values, who = 'gp') {
  const review = await waitingReview(server, values);
  return { ...review, page: await open(who, `/reviews/${review.resultSetId}`) };
}

async function releaseLast(page) {
  await button(page, 'Release and open next').click();
  await page.getByText('Nothing to review').waitFor();
}

async function tabTo(page, control) {
  await control.waitFor();
  for (let presses = 0; presses < 40; presses += 1) {
    await page.keyboard.press('Tab');
    if (await control.evaluate((element) => element.matches(':focus'))) return;
  }
  throw new Error('The Tab key never reached the control');
}

async function correctedWhileCommenting() {
  const review = await openReview({ vitamin_d: 78 });
  const { page, kit } = review;
  await button(page, 'All in range').click();
  await page.keyboard.insertText(' Thank you for testing.');
  await labAnswers(world, kit, { vitamin_d: 34 });
  await button(page, 'Release and open next').click();
  await page.getByText('This result changed while you were reading it').waitFor();
  return review;
}

async function sessionEndedWhileCommenting() {
  const { email } = await addStaff(world, 'gp');
  const review = await openReview({ vitamin_d: 78 }, await signInStaff(world, email));
  await comment(review.page).fill('A long and careful comment.');
  await world.advanceClock({ hours: 12 });
  await button(review.page, 'Release and open next').click();
  await review.page.getByText('Your session has ended').waitFor();
  return { ...review, email };
}

test('a GP signs in and releases a routine result in three actions, by keyboard', async () => {
  const { published } = await waitingReview(server, { vitamin_d: 78 });
  const page = await server.newPage();
  await page.goto(`${world.url}/console/`);
  await typeBothCodes({ world, page }, 'gp@example.com');

  await tabTo(page, page.getByRole('link', { name: 'Review next' }));
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'All in range'));
  await page.keyboard.press('Enter');
  await page.keyboard.press('Control+Enter');

  await page.getByText('Nothing to review').waitFor();
  expect((await published()).report.gpComment).toMatch(/in its usual range/);
});

test('a release opens the next result, with nothing carried over', async () => {
  const { page } = await openReview({ vitamin_d: 78 });
  await waitingReview(server, { vitamin_d: 80 }, { name: 'Second Sample' });
  await comment(page).fill('For the first customer.');
  await button(page, 'Release and open next').click();
  await page.getByRole('heading', { name: 'Second Sample' }).waitFor();
  expect(await comment(page).inputValue()).toBe('');
});

test('a same-day result is released only once the call is recorded', async () => {
  const { page, published } = await openReview({ alt: 640 });
  await button(page, 'Get help today').click();
  expect(await button(page, 'Release and open next').isDisabled()).toBe(true);
  await page.getByLabel('Call note').fill('Going to urgent care now.');
  await page.getByLabel('I spoke to them').check();
  await button(page, 'Record the call').click();
  await releaseLast(page);
  expect((await published()).report.referral).toBe('same_day');
});

test('a correction in mid-review is shown, and must be read before release', async () => {
  const { page, published } = await correctedWhileCommenting();
  expect(await textOf(page.getByRole('table'))).toMatch(/34.*Corrected from 78/s);
  expect(await button(page, 'Release and open next').isDisabled()).toBe(true);
  await button(page, "I've read it again").click();
  await releaseLast(page);
  expect((await published()).report.markers).toMatchObject([{ value: 34 }]);
});

test('a correction takes out a starter that is no longer true, and keeps typed words', async () => {
  const { page } = await correctedWhileCommenting();
  await button(page, "I've read it again").click();
  expect(await comment(page).inputValue()).toBe('Thank you for testing.');
});

test('the GP rewords one piece of advice and removes another', async () => {
  const { page, published } = await openReview({ vitamin_d: 34 });
  await button(page, 'Edit').first().click();
  await page.getByLabel('Your wording').fill('In my own words.');
  await page.getByLabel('is not a diagnosis').uncheck();
  await button(page, 'Sum up').click();
  await releaseLast(page);
  expect((await published()).report.advice).toMatchObject([{ text: 'In my own words.' }]);
});

test('deciding a flag shows the advice that is then released', async () => {
  const { page, published } = await openReview({ tsh: '<1' });
  await page.getByLabel('Flag for').selectOption('Low');
  await page.getByLabel('is not a diagnosis').waitFor();
  const shown = await textOf(page.getByRole('region', { name: 'Proposed advice' }));
  await button(page, 'Sum up').click();
  await releaseLast(page);
  expect(shown).toContain((await published()).report.advice[0].text);
});

test('a session that ends loses no typed comment', async () => {
  const { page, email, published } = await sessionEndedWhileCommenting();
  await typeBothCodes({ world, page }, email);
  await releaseLast(page);
  expect((await published()).report.gpComment).toBe('A long and careful comment.');
});

test('someone else who signs in at that screen is left nothing of the review', async () => {
  const { page } = await sessionEndedWhileCommenting();
  await typeBothCodes({ world, page }, (await addStaff(world, 'admin')).email);
  expect(await page.content()).not.toMatch(/careful comment|Sample Customer/);
});

test('leaving with a typed comment asks first', async () => {
  const { page } = await openReview({ vitamin_d: 78 });
  await comment(page).fill('Half a thought');
  await page.getByRole('link', { name: 'Review queue' }).click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  expect(await comment(page).inputValue()).toBe('Half a thought');
});

test('handing back frees the result for others', async () => {
  const { page, queued } = await openReview({ vitamin_d: 78 });
  await button(page, 'Hand back').click();
  await page.getByText('Nobody yet').waitFor();
  expect((await queued()).claim).toBeNull();
});

test('a result that another GP holds shows no value', async () => {
  const { claim, resultSetId } = await waitingReview(server);
  await claim();
  const colleague = await signInStaff(world, (await addStaff(world, 'gp')).email);
  const text = await textOf((await open(colleague, `/reviews/${resultSetId}`)).getByRole('main'));
  expect(text).toContain('Another GP is reviewing');
  expect(text).not.toMatch(/\d/);
});

test('the queue passes axe', async () => {
  for (const alt of [22, 48, 190, 640]) await waitingReview(server, { alt });
  expect(await axeFaults(await open('gp'))).toEqual([]);
});

test('the review page passes axe', async () => {
  const values = { alt: 640, vitamin_d: 34, tsh: '<1', hba1c: { rejectReason: 'clotted' } };
  expect(await axeFaults((await openReview(values)).page)).toEqual([]);
});
