import { draftContent, feedItem, publishContent } from '@rowan/dev/harness/content';
import { newCustomer } from '@rowan/dev/harness/customers';
import { sampleAudio } from '@rowan/dev/harness/sample-audio';
import { serverPath } from '@rowan/server/paths';
import { expect, test } from 'vitest';
import { axeFaults, testConsole, textOf } from '../../test/test-console';

const { world, open } = await testConsole();
const editor = await world.as('editor');
const customer = await newCustomer(world);

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const edit = ({ id }) => open('editor', `/content/${id}`);

async function choose(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}

async function publish(page) {
  await press(page, 'Publish');
  await page.getByText('Customers can now see this.').waitFor();
}

async function clash() {
  const { id, revision, draft } = await draftContent(world);
  const page = await edit({ id });
  await editor.put(`/staff/content/${id}`, { ...draft, revision, title: 'Theirs' });
  await box(page, 'Title').fill('Mine');
  await press(page, 'Save draft');
  await page.getByText('Someone else has changed this item').waitFor();
  return { page, id };
}

test('an editor writes, tags and publishes an article', async () => {
  const page = await open('editor', '/content');
  await press(page, 'New item');
  await box(page, 'Title').fill('Sample pears');
  await press(page, 'Start writing');
  await box(page, 'Summary').fill('All about pears.');
  await box(page, 'Article').fill('Pears are **good**.');
  await choose(page, 'Upload picture', serverPath('starter-artwork', 'oats.webp'));
  await page.getByRole('img', { name: "The item's picture" }).waitFor();
  await page.getByRole('checkbox', { name: 'A healthy heart' }).check();
  await press(page, 'Add a source');
  await box(page, 'Name of source 1').fill('A sample source');
  await box(page, 'Address of source 1').fill('https://example.com');
  await page.getByRole('combobox', { name: 'For a high result in' }).fill('hba');
  await page.getByRole('option', { name: 'HbA1c' }).click();
  await publish(page);
  expect(await feedItem(customer, /Sample pears/)).toMatchObject({
    body: 'Pears are **good**.',
    tags: ['hba1c', 'heart'],
  });
});

test('a pasted recipe loses its bullets and blank lines, and keeps its quantities', async () => {
  const entry = await draftContent(world, { type: 'recipe' });
  const page = await edit(entry);
  await box(page, 'Time in minutes').fill('20');
  await box(page, 'Serves').fill('2');
  await box(page, 'Ingredients').fill('• 2 leeks\n\n1.5 litres stock ');
  await box(page, 'Steps').fill('1. Chop.\n2) Simmer.');
  await publish(page);
  expect((await customer.get(`/content/${entry.id}`)).recipe).toEqual({
    servings: 2,
    ingredients: ['2 leeks', '1.5 litres stock'],
    steps: ['Chop.', 'Simmer.'],
  });
});

test('an uploaded recording can be played in the preview', async () => {
  const page = await edit(await draftContent(world, { type: 'podcast' }));
  await choose(page, 'Upload recording', {
    name: 'sample.wav',
    mimeType: 'audio/wav',
    buffer: sampleAudio(40),
  });
  await page.waitForFunction(() => document.querySelector('audio')?.readyState);
  expect(await page.locator('audio').evaluate((audio) => audio.seekable.end(0))).toBe(40);
});

test.each([
  ['an SVG named as a PNG', Buffer.from('<svg/>')],
  ['a picture that is too large', Buffer.alloc(3 * 1024 * 1024)],
])('%s is refused beside its button', async (_what, buffer) => {
  const page = await edit(await draftContent(world));
  await choose(page, 'Replace picture', { name: 'sample.png', mimeType: 'image/png', buffer });
  expect(await textOf(page.getByText(/Choose a JPEG/))).toContain('up to 2 MB');
});

test('the preview shows typed HTML as text', async () => {
  const page = await edit(await draftContent(world));
  await box(page, 'Article').fill('<img src=x onerror="alert(1)">');
  expect(await textOf(page.getByRole('region', { name: 'Preview' }))).toContain('<img src=x');
});

test('an unfinished item says what it lacks, and can then be published', async () => {
  const entry = await draftContent(world, { summary: '' });
  const page = await edit(entry);
  await press(page, 'Publish');
  await page.getByText('Write a summary before you publish.').waitFor();
  await page.locator(':focus').fill('Now finished.');
  await publish(page);
  expect((await customer.get(`/content/${entry.id}`)).summary).toBe('Now finished.');
});

test('an editor withdraws an item', async () => {
  const entry = await publishContent(world);
  const page = await edit(entry);
  await press(page, 'Withdraw');
  await press(page.getByRole('dialog'), 'Withdraw');
  await page.getByText('Withdrawn').waitFor();
  expect((await customer.send('GET', `/content/${entry.id}`)).status).toBe(404);
});

test("after a clash, an editor can take the other's version", async () => {
  const { page } = await clash();
  await press(page, 'Use their version');
  await page.getByRole('heading', { name: 'Theirs' }).waitFor();
  expect(await box(page, 'Title').inputValue()).toBe('Theirs');
});

test('after a clash, an editor can choose to save their own', async () => {
  const { page, id } = await clash();
  await press(page, 'Keep mine');
  await page.getByText('Someone else').waitFor({ state: 'detached' });
  await press(page, 'Save draft');
  await page.getByText('Draft saved.').waitFor();
  expect((await editor.get(`/staff/content/${id}`)).draft.title).toBe('Mine');
});

test('leaving with unsaved words asks first', async () => {
  const page = await edit(await draftContent(world));
  await box(page, 'Summary').fill('Not saved yet.');
  await page.getByRole('link', { name: 'Content', exact: true }).click();
  expect(await textOf(page.getByRole('dialog'))).toMatch(/leave/i);
});

test('an item that was only read can be left, and the library searched', async () => {
  const page = await edit(await feedItem(customer, /traybake/));
  await page.getByRole('link', { name: 'Content', exact: true }).click();
  await page.getByRole('searchbox').fill(' THYROID');
  expect(await textOf(page.getByRole('table').getByRole('link'))).toMatch(/TSH runs backwards/);
});

test('the library passes axe', async () => {
  expect(await axeFaults(await open('editor', '/content'))).toEqual([]);
});

test.each([/traybake/, /thyroid/])('the editor passes axe for %s', async (title) => {
  expect(await axeFaults(await edit(await feedItem(customer, title)))).toEqual([]);
});
