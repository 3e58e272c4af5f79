import {
  draftContent,
  publishContent,
  publishSamplePodcast,
  withdrawContent,
} from '@rowan/dev/harness/content';
import { newCustomer } from '@rowan/dev/harness/customers';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
const editor = await world.as('editor');
const customer = await newCustomer(world);

const save = ({ id, revision, draft }, change) =>
  editor.send('PUT', `/staff/content/${id}`, { ...draft, revision, ...change });
const publish = ({ id, revision }) =>
  editor.send('POST', `/staff/content/${id}/publish`, { revision });
const read = ({ id }) => customer.send('GET', `/content/${id}`);

test('a customer cannot read a draft', async () => {
  expect((await read(await draftContent(world))).status).toBe(404);
});

test('a published article reaches customers as safe blocks', async () => {
  const entry = await publishContent(world, { body: '[Tap](javascript:alert(1))' });
  expect((await read(entry)).body.blocks).toEqual([
    { kind: 'paragraph', spans: [{ text: 'Tap' }] },
  ]);
});

test('a podcast is as long as its recording', async () => {
  expect((await read(await publishSamplePodcast(world))).body).toMatchObject({
    minutes: 2,
    audioSeconds: 120,
  });
});

test('customers see a change only once it is published', async () => {
  const { body: changed } = await save(await publishContent(world, { title: 'Before' }), {
    title: 'After',
  });
  expect((await read(changed)).body.title).toBe('Before');
  await publish(changed);
  expect((await read(changed)).body.title).toBe('After');
});

test('a withdrawn item cannot be read, even by someone who saved it', async () => {
  const entry = await publishContent(world);
  await customer.put(`/content/${entry.id}/saved`);
  await withdrawContent(world, entry);
  expect((await read(entry)).status).toBe(404);
});

test('phones are told of a withdrawal', async () => {
  const entry = await publishContent(world);
  const before = await customer.get('/sync');
  await withdrawContent(world, entry);
  expect((await customer.get('/sync')).content).not.toBe(before.content);
});

test('a new draft makes no phone fetch again', async () => {
  const before = await customer.get('/sync');
  await draftContent(world);
  expect((await customer.get('/sync')).content).toBe(before.content);
});

test('of two editors who save at once, one is told and nothing of theirs is written', async () => {
  const entry = await draftContent(world);
  const replies = await Promise.all(['One', 'Two'].map((title) => save(entry, { title })));
  const [won, lost] = replies.sort((one, other) => one.status - other.status);
  expect(lost).toMatchObject({ status: 409, body: { code: 'stale_revision' } });
  expect(await editor.get(`/staff/content/${entry.id}`)).toEqual(won?.body);
});

test('an editor cannot publish words that they have not seen', async () => {
  const entry = await draftContent(world);
  await save(entry, { body: 'Written by someone else.' });
  expect((await publish(entry)).status).toBe(409);
});

test.each([
  [
    { type: 'article', summary: '', imageUrl: null, body: ' ', sources: [] },
    'summary imageUrl body sources',
  ],
  [{ type: 'recipe' }, 'cookingMinutes servings ingredients steps'],
  [{ type: 'podcast' }, 'audioUrl'],
])('publishing %j names what is missing', async (draft, missing) => {
  const { body } = await publish(await draftContent(world, draft));
  expect(Object.keys(body.fields).join(' ')).toBe(missing);
});

test.each([
  ['imageUrl', { imageUrl: 'https://example.com/pear.png' }],
  ['imageUrl', { imageUrl: `/media/${'0'.repeat(32)}.png` }],
  ['sources.0.url', { sources: [{ title: 'Sample', url: 'http://example.com' }] }],
  ['whenLow.0', { whenLow: ['vitamin_q'] }],
  ['actions', { actions: ['constructor'] }],
  ['title', { title: 'Nul\u0000' }],
])('a bad %s is refused by name: %j', async (field, change) => {
  const { body } = await save(await draftContent(world), change);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('a picture cannot stand in for a recording', async () => {
  const entry = await draftContent(world, { type: 'podcast' });
  expect((await save(entry, { audioUrl: entry.draft.imageUrl })).status).toBe(400);
});

test('the library is closed to customers', async () => {
  expect((await customer.send('GET', '/staff/content')).status).toBe(403);
});
