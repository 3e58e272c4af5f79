import { screen } from '@testing-library/react-native';
import { goOffline, goOnline, relaunchApp, returnToApp, setAppState, settle } from '../support/app';
import { disk } from '../support/fakes/asyncStorage';
import { failNext, holdNextReply, loseNextReply, requests } from '../support/network';
import { findProgress, findWalk, openWithPlan, pressWalk, savedWalks } from '../support/plans';
import { world } from '../support/world';

const TICK = /^POST .*\/completions$/;

test('a tick moves the ring before the server answers', async () => {
  await openWithPlan();
  const reply = holdNextReply(TICK);
  await pressWalk();
  expect(await findProgress(7)).toBeVisible();
  reply.release();
});

test('a tick survives a killed app', async () => {
  await openWithPlan();
  await goOffline();
  await pressWalk();
  await settle();
  await relaunchApp('/plan');
  expect(await findWalk(true)).toBeVisible();
});

test('a tick that outlived the app is sent exactly once', async () => {
  const { customer } = await openWithPlan();
  await goOffline();
  await pressWalk();
  await settle();
  await relaunchApp('/plan');
  await goOnline();
  await returnToApp();
  expect(requests.filter((request) => TICK.test(request))).toHaveLength(1);
  expect(await savedWalks(customer)).toHaveLength(1);
});

test('a refresh that lands before the tick is sent does not undo it', async () => {
  const { customer, plan } = await openWithPlan();
  await customer.put(`/plans/${plan.id}/reminder`, { reminderTime: '07:15' });
  const staleReply = holdNextReply('GET /plans');
  setAppState('active');
  await staleReply.answered;
  failNext(TICK);
  await pressWalk();
  staleReply.release();
  await screen.findByText('7:15am');
  expect(await findWalk(true)).toBeVisible();
});

test('an undo holds when the reply to its tick was lost', async () => {
  const { customer } = await openWithPlan();
  loseNextReply(TICK);
  await pressWalk();
  await settle();
  await pressWalk();
  await returnToApp();
  expect(await savedWalks(customer)).toEqual([]);
  expect(await findWalk(false)).toBeVisible();
});

test('a tick keeps its day when it syncs days later', async () => {
  const { customer } = await openWithPlan();
  await goOffline();
  await pressWalk();
  await world.advanceClock({ days: 3 });
  await goOnline();
  expect(await savedWalks(customer)).toEqual(['2027-01-05']);
});

test('ticks on two days running make a streak', async () => {
  await openWithPlan();
  await pressWalk();
  await world.advanceClock({ days: 1 });
  await returnToApp();
  await pressWalk();
  expect(await screen.findByText('2-day streak')).toBeVisible();
});

test('a tick rewrites no cache but that of plans', async () => {
  await openWithPlan('/');
  const before = new Map(disk);
  await pressWalk();
  await returnToApp();
  // Each write is encrypted afresh, so even the same content would show as a change.
  const rewritten = [...disk].filter(([name, text]) => text !== before.get(name));
  const caches = rewritten.flatMap(([name]) => name.match(/cache\/([a-z-]+)/)?.[1] ?? []);
  expect([...new Set(caches)]).toEqual(['plans']);
});
