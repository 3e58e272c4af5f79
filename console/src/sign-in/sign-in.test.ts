import { typeBothCodes, typeEmailedCode } from '@rowan/dev/console/steps';
import { addStaff, signInStaff } from '@rowan/dev/harness/staff';
import { expect, test } from 'vitest';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const { world, newPage, open } = await testConsole();

async function atSignIn(role = 'gp', path = '') {
  const { email } = await addStaff(world, role);
  const page = await newPage();
  await page.goto(`${world.url}/console${path}`);
  await page.getByLabel('Work email').waitFor();
  return { page, email };
}

const titleOf = (page) => textOf(page.getByRole('heading', { level: 1 }));

test('a GP signs in by keyboard with both codes and starts at the queue', async () => {
  const { page, email } = await atSignIn();
  await typeBothCodes({ world, page }, email);
  expect(await titleOf(page)).toBe('Review queue');
});

test('a link to a page leads there after signing in', async () => {
  const { page, email } = await atSignIn('admin', '/audit');
  await typeBothCodes({ world, page }, email);
  expect(await titleOf(page)).toBe('Audit trail');
});

test('a refused code is explained beside its field', async () => {
  const { page, email } = await atSignIn();
  await typeEmailedCode({ world, page }, email);
  await page.keyboard.type('000 000\n');
  await page.getByText("That code isn't right").waitFor();
  expect(await page.getByLabel('Authenticator code').getAttribute('aria-invalid')).toBe('true');
});

test('the sign-in and enrolment pages pass axe', async () => {
  const { page, email } = await atSignIn();
  expect(await axeFaults(page)).toEqual([]);
  await typeEmailedCode({ world, page }, email);
  await page.getByRole('img', { name: 'QR code' }).waitFor();
  expect(await axeFaults(page)).toEqual([]);
});

test("another role's page leads to one's own first page", async () => {
  expect(await titleOf(await open('gp', '/staff'))).toBe('Review queue');
});

test('signing out ends the session on the server', async () => {
  const gp = await signInStaff(world, (await addStaff(world, 'gp')).email);
  const page = await open(gp);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Sign in to the console').waitFor();
  expect((await gp.send('GET', '/staff/me')).status).toBe(401);
});
