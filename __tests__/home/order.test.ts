import { orderCards } from '@/components/home/order';
import { currentKit } from '@/components/kits/progress';

const now = new Date('2027-01-20T12:00:00Z');
const daysAgo = (days) => new Date(+now - days * 86_400_000).toISOString();

const kit = (status, changes = {}) => ({
  status,
  collection: 'home',
  markerCodes: ['vitamin_d'],
  failedMarkers: [],
  freeKitNumber: 0,
  lostAt: null,
  ...changes,
});
const result = (days, changes = {}) => ({
  id: 'newest',
  referral: 'none',
  releasedAt: daysAgo(days),
  corrections: [],
  ...changes,
});
const plan = (changes = {}) => ({ status: 'active', removedActions: [], ...changes });

const unpaid = { status: 'payment_failed' };
const cancelled = { status: 'cancelled' };

/** By default, a subscriber with an old result and a running plan. */
const cardsFor = (facts) =>
  orderCards({
    now,
    subscription: { status: 'active' },
    result: result(30),
    outstanding: [],
    plan: plan(),
    ...facts,
  });

const newcomer = { subscription: null, result: null, plan: undefined };

test.each([
  [
    'a same-day result leads a failed payment',
    { result: result(30, { referral: 'same_day' }), subscription: unpaid },
    'result',
  ],
  [
    'a failed payment leads a sample to post',
    { subscription: unpaid, kit: kit('collected') },
    'payment',
  ],
  [
    'a call to see a GP soon leads a kit to collect',
    { result: result(10, { referral: 'soon' }), kit: kit('delivered') },
    'result',
  ],
  [
    'an earlier same-day result leads a failed payment',
    { outstanding: [result(40, { referral: 'same_day' })], subscription: unpaid },
    'outstanding',
  ],
  [
    'an earlier call to see a GP soon leads a new all-clear',
    { outstanding: [result(10, { referral: 'soon' })], result: result(1) },
    'outstanding',
  ],
  ['a kit to collect leads a new result', { kit: kit('delivered'), result: result(1) }, 'kit'],
  ['a sample to post leads a new result', { kit: kit('collected'), result: result(1) }, 'kit'],
  ['a visit to book leads', { kit: kit('ordered', { collection: 'clinic' }) }, 'kit'],
  ['a free replacement to claim leads', { kit: kit('rejected') }, 'kit'],
  ["a new result leads today's actions", { result: result(6) }, 'result'],
  [
    'a correction makes an old result new',
    { result: result(30, { corrections: [{ correctedAt: daysAgo(1) }] }) },
    'result',
  ],
  [
    'a plan leads the new result that it came from',
    { result: result(1), plan: plan({ sourceResultSetId: 'newest' }) },
    'today',
  ],
  [
    'news of a removed action leads the rest of the plan',
    { plan: plan({ removedActions: [{ removedOn: '2027-01-18' }] }) },
    'removed',
  ],
  ["today's actions lead a kit in the post", { kit: kit('posted') }, 'today'],
  [
    "today's actions lead a sample that the clinic sends",
    { kit: kit('collected', { collection: 'clinic' }) },
    'today',
  ],
])('%s', (_, facts, card) => {
  expect(cardsFor(facts)[0]).toBe(card);
});

test('each card appears once, however many reasons it has', () => {
  const facts = { result: result(1, { referral: 'soon' }), kit: kit('delivered') };
  expect(cardsFor(facts)).toEqual(['result', 'kit', 'today', 'glance']);
});

test('no action is urged beside a same-day result', () => {
  expect(cardsFor({ result: result(0, { referral: 'same_day' }) })).not.toContain('today');
});

test('a finished kit and the actions of a paused plan are left out', () => {
  const facts = { kit: kit('released'), plan: plan({ status: 'paused' }) };
  expect(cardsFor(facts)).toEqual(['glance', 'result']);
});

test('someone who cancelled before their first kit was sent starts afresh', () => {
  expect(cardsFor({ ...newcomer, subscription: cancelled })).toEqual(['build']);
});

test('someone whose checkout was cut short is not asked to build another test', () => {
  expect(cardsFor({ ...newcomer, hasPaymentAttempt: true })).toEqual(['order']);
});

test.each(['delivered', 'collected', 'rejected'])(
  'a renewal on its way does not hide a %s kit',
  (status) => {
    expect(currentKit([kit('dispatched'), kit(status)]).status).toBe(status);
  },
);

test('a kit that was never used does not hide a newer sample', () => {
  expect(currentKit([kit('posted'), kit('delivered')]).status).toBe('posted');
});
