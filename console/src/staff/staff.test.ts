import { typeBothCodes } from '@rowan/dev/console/steps';
import { addStaff, signInStaff } from '@rowan/dev/harness/staff';
import { expect, test } from 'vitest';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const { world, open } = await testConsole();

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

async function fillNewMember(page, email) {
  await press(page, 'Add staff');
  await page.getByLabel('Name').fill('Dr New Sample');
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('radio', { name: 'GP' }).check();
}

async function finishDialog(page, name) {
  await press(page.getByRole('dialog'), name);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('an admin adds a GP, who appears in the list', async () => {
  const page = await open('admin', '/staff');
  await fillNewMember(page, ' New.GP@Example.com');
  await finishDialog(page, 'Add');
  expect(await textOf(page.getByRole('row', { name: 'new.gp@example.com' }))).toMatch(
    /GP\s+No authenticator yet/,
  );
});

test('an address that is taken is refused at its field, and the rest is kept', async () => {
  const page = await open('admin', '/staff');
  await fillNewMember(page, 'admin@example.com');
  await press(page, 'Add');
  await page.getByText('already has this address').waitFor();
  expect(await page.locator(':focus').inputValue()).toBe('admin@example.com');
  expect(await page.getByLabel('Name').inputValue()).toBe('Dr New Sample');
});

test('an admin changes a role', async () => {
  const { email } = await addStaff(world, 'editor');
  const page = await open('admin', '/staff');
  const row = page.getByRole('row', { name: email });
  await press(row, 'Edit');
  await page.getByRole('radio', { name: 'Operations' }).check();
  await finishDialog(page, 'Save');
  expect(await textOf(row)).toContain('Operations');
});

test.each([
  ['Disable', 'Disable', 'Disabled'],
  ['Reset authenticator', 'Reset', 'No authenticator yet'],
])('%s asks first, then shows in the list', async (action, confirmation, status) => {
  const { email } = await addStaff(world, 'gp');
  await signInStaff(world, email);
  const page = await open('admin', '/staff');
  const row = page.getByRole('row', { name: email });
  await press(row, action);
  await finishDialog(page, confirmation);
  expect(await textOf(row)).toContain(status);
});

test('a form in a dialog survives the end of the session', async () => {
  const { email } = await addStaff(world, 'admin');
  const page = await open(await signInStaff(world, email), '/staff');
  await fillNewMember(page, 'patient.typist@example.com');
  await world.advanceClock({ hours: 12 });
  await press(page, 'Add');
  await page.getByText('Your session has ended').waitFor();
  await typeBothCodes({ world, page }, email);
  await finishDialog(page, 'Add');
  expect(await textOf(page.getByRole('table'))).toContain('patient.typist@example.com');
});

test('the audit trail is filtered by action', async () => {
  const { id } = await addStaff(world, 'editor', 'Sample Leaver');
  await (await world.as('admin')).patch(`/staff/members/${id}`, { disabled: true });
  const page = await open('admin', '/audit');
  await page.getByLabel('Action').selectOption('Changed a member of staff');
  await press(page, 'Filter');
  await page.getByText('Sample Leaver (Editor)').waitFor({ state: 'detached' });
  expect(await textOf(page.getByRole('table'))).toContain('Sample Leaver (disabled)');
});

test('a page that could not load says so, and loads when tried again', async () => {
  const page = await open('admin', '/staff');
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Audit trail' }).click();
  await page.getByText("We couldn't reach Rowan").waitFor();
  await addStaff(world, 'gp');
  await page.context().setOffline(false);
  await press(page, 'Try again');
  expect(await textOf(page.getByRole('table'))).toContain('Added a member of staff');
});

test.each(['/staff', '/audit'])('%s passes axe', async (path) => {
  await addStaff(world, 'gp');
  expect(await axeFaults(await open('admin', path))).toEqual([]);
});

test('the staff form passes axe with its faults showing', async () => {
  const page = await open('admin', '/staff');
  await press(page, 'Add staff');
  await press(page, 'Add');
  await page.getByText('Choose a role.').waitFor();
  expect(await axeFaults(page)).toEqual([]);
});
