import { feedItem, publishContent } from '@rowan/dev/harness/content';
import { newCustomer, SAMPLE_PROFILE, signIn } from '@rowan/dev/harness/customers';
import { awaitingResult, releasedResult } from '@rowan/dev/harness/reviews';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

const titlesFor = async (customer) =>
  (await customer.get('/content')).map(({ title }) => title).join('\n');

async function customerWith(results, profile = {}) {
  const customer = await newCustomer(world, profile);
  for (const values of results) await releasedResult(customer, values);
  return customer;
}

test('a flagged marker leads the feed, and says so', async () => {
  const customer = await customerWith([{ vitamin_d: 20 }], {
    goals: ['heart', 'weight', 'fitness'],
  });
  expect((await customer.get('/content'))[0]).toMatchObject({
    tags: expect.arrayContaining(['vitamin_d']),
    reason: 'Vitamin D was low when you last tested it',
  });
});

test('with no results, a goal leads the feed, and says so', async () => {
  const customer = await newCustomer(world, { goals: ['liver'] });
  expect((await customer.get('/content'))[0].reason).toBe('For your goal: a healthy liver');
});

test('a result that no GP has released changes nothing', async () => {
  const customer = await newCustomer(world);
  const before = await customer.get('/content');
  await awaitingResult(customer, { hba1c: 112, ferritin: 12 });
  expect(await customer.get('/content')).toEqual(before);
});

test.each([
  ['is back in range', { vitamin_d: 80 }, 'goal'],
  ['was not in the newest test', { hba1c: 35 }, 'result'],
  [
    'could not be reported last time',
    { vitamin_d: { rejectReason: 'haemolysed' }, hba1c: 35 },
    'result',
  ],
])('a low marker that %s is judged by its newest value', async (_case, newest, pickedFor) => {
  const customer = await customerWith([{ vitamin_d: 20 }, newest]);
  expect((await customer.get('/content'))[0].pickedFor).toBe(pickedFor);
});

test.each([
  [/spinach dal/, 'a young woman with low ferritin', [{ ferritin: 12 }], {}],
  [/Losing weight/, 'someone above a healthy weight', [], { weightKg: 90 }],
  [/Drinking less/, 'a moderate drinker', [], { alcoholUnitsWeek: 20 }],
  [/winter vitamin D/, 'someone with low vitamin D', [{ vitamin_d: 30 }], {}],
])('%s is offered to %s', async (title, _who, results, profile) => {
  expect(await titlesFor(await customerWith(results, profile))).toMatch(title);
});

test.each([
  [/spinach dal/, 'someone with high ferritin', [{ ferritin: 600 }], {}],
  [/spinach dal/, 'a man with low ferritin', [{ ferritin: 12 }], { sexAtBirth: 'male' }],
  [/spinach dal/, 'someone whose ferritin is unknown', [], {}],
  [/Losing weight/, 'someone of a healthy weight', [], { goals: ['weight'] }],
  [/Drinking less/, 'a heavy drinker', [], { alcoholUnitsWeek: 60 }],
  [
    /winter vitamin D/,
    'someone who had plenty at an earlier test',
    [{ vitamin_d: 140 }, { hba1c: 35 }],
    {},
  ],
  [/daily walk|traybake/, 'someone who needs care today', [{ hba1c: 112 }], {}],
])('%s is kept from %s', async (title, _who, results, profile) => {
  expect(await titlesFor(await customerWith(results, profile))).not.toMatch(title);
});

test('pregnancy hides weight loss, drinking targets and new exercise', async () => {
  const customer = await newCustomer(world, { weightKg: 90 });
  await releasedResult(customer, { hba1c: 35 }, { pregnant: true });
  expect(await titlesFor(customer)).not.toMatch(/Losing weight|Drinking less|stronger/);
});

test('a profile edited since the last result is obeyed', async () => {
  const customer = await customerWith([{ ggt: 92 }]);
  await customer.put('/profile', { ...SAMPLE_PROFILE, alcoholUnitsWeek: 60 });
  expect(await titlesFor(customer)).not.toMatch(/Drinking less/);
});

test('someone with no profile is offered no advice to act on', async () => {
  expect(await titlesFor(await signIn(world))).not.toMatch(/Losing weight|spinach dal|winter/);
});

test('an item for a low marker is kept from someone whose marker is high, whatever advice it lists', async () => {
  await publishContent(world, { title: 'Sample steak', whenLow: ['ferritin'], goals: ['energy'] });
  expect(await titlesFor(await customerWith([{ ferritin: 600 }]))).not.toMatch('Sample steak');
});

test('a saved item that has become unsafe cannot be opened', async () => {
  const customer = await customerWith([{ ferritin: 12 }]);
  const { id } = await feedItem(customer, /spinach dal/);
  await customer.put(`/content/${id}/saved`);
  await releasedResult(customer, { ferritin: 600 });
  expect((await customer.send('GET', `/content/${id}`)).status).toBe(404);
});

test.each([
  ['female', expect.stringContaining('midwife')],
  ['male', null],
] as const)(
  'supplement advice for a %s customer carries the caution %s',
  async (sexAtBirth, caution) => {
    const customer = await newCustomer(world, { sexAtBirth });
    expect((await feedItem(customer, /winter vitamin D/)).caution).toEqual(caution);
  },
);

test('a later test of other markers brings back nothing that a same-day result hid', async () => {
  const customer = await customerWith([{ vitamin_d: 420 }]);
  const before = (await titlesFor(customer)).split('\n');
  await releasedResult(customer, { hba1c: 35 });
  expect((await titlesFor(customer)).split('\n').sort()).toEqual(before.sort());
});
