import { MARKERS } from '@rowan/core/markers/catalogue';
import { GOALS } from '@rowan/core/profile/goals';
import { withdrawContent } from '@rowan/dev/harness/content';
import { newCustomer } from '@rowan/dev/harness/customers';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/test-server';
import { contentItems } from '../content.tables';
import { StarterLibrary } from './starter-library.service';

const { world, db, app, addInstance } = await testServer();
const editor = await world.as('editor');
const drafts = (await editor.get('/staff/content')).map(({ draft }) => draft);

const wordsOf = ({ title, summary, body, ingredients, steps }) =>
  [title, summary, body, ...ingredients, ...steps].join('\n');

test('a new customer is offered at least 12 articles and 8 recipes', async () => {
  const feed = await (await newCustomer(world, { alcoholUnitsWeek: 0 })).get('/content');
  expect(feed.filter(({ type }) => type === 'article').length).toBeGreaterThanOrEqual(12);
  expect(feed.filter(({ type }) => type === 'recipe').length).toBeGreaterThanOrEqual(8);
});

test('every marker is explained by an article that no block can hide', () => {
  const explained = drafts
    .filter(({ actions }) => actions.length === 0)
    .flatMap(({ whenLow, whenHigh }) => [...whenLow, ...whenHigh]);
  expect(new Set(explained)).toEqual(new Set(MARKERS.map(({ code }) => code)));
});

test.each(['article', 'recipe'])('every goal has its %s', (type) => {
  const served = drafts.filter((draft) => draft.type === type).flatMap(({ goals }) => goals);
  expect(new Set(served)).toEqual(new Set(GOALS));
});

test('every item has a picture of its own', () => {
  expect(new Set(drafts.map(({ imageUrl }) => imageUrl)).size).toBe(drafts.length);
});

test.each([
  ['changes a medicine', /(start|stop) taking|stop folic/i],
  ['diagnoses', /you have (diabetes|anaemia|\w+ disease)/i],
  ['suggests iodine', /iodine|kelp/i],
  ['cooks liver', /(lamb|chicken|calf|pig)\S* liver|pâté/i],
  ['puts a figure on risk', /% (risk|chance)/],
  ['shortens micrograms', /[µμ]g|mcg/],
])('nothing %s', (_fault, pattern) => {
  expect(drafts.map(wordsOf).join('\n')).not.toMatch(pattern);
});

test.each([
  ['vitd_supp', /micrograms|supplement/i],
  ['portions', /los(e|ing) weight|weight loss/i],
  ['drink_free', /alcohol-free|14 units/i],
  ['iron_food', /iron-rich|spinach|red meat|beef/i],
])('whatever speaks of %s lists it as advice', (action, pattern) => {
  const speaking = drafts.filter((draft) => pattern.test(wordsOf(draft)));
  expect(new Set(speaking.map(({ actions }) => actions.includes(action)))).toEqual(new Set([true]));
});

test("an editor's change and withdrawal outlast a restart", async () => {
  const [first, { id, revision, draft }] = await editor.get('/staff/content');
  await withdrawContent(world, first);
  await editor.put(`/staff/content/${id}`, { ...draft, revision, title: 'Retitled' });
  const before = await editor.get('/staff/content');
  await addInstance();
  expect(await editor.get('/staff/content')).toEqual(before);
});

test('two instances that start together publish it once', async () => {
  const other = await addInstance();
  await db.delete(contentItems);
  await Promise.all(
    [app, other.app].map((each) => each.get(StarterLibrary).onApplicationBootstrap()),
  );
  expect(await db.$count(contentItems)).toBe(drafts.length);
});
