import { newCustomer } from '@rowan/dev/harness/customers';
import { newPlan, startPlan } from '@rowan/dev/harness/plans';
import { awaitingResult, releasedResult } from '@rowan/dev/harness/reviews';
import { beforeEach, describe, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

beforeEach(() => world.setClock('2027-01-04T09:00:00Z'));

async function customerWithResult() {
  const customer = await newCustomer(world);
  const { resultSetId } = await releasedResult(customer, { vitamin_d: 34 });
  const start = (choices = {}) =>
    customer.send('POST', '/plans', { sourceResultSetId: resultSetId, goal: 'energy', ...choices });
  return { customer, resultSetId, start };
}

describe('starting a plan', () => {
  test('the goal that a result suggests comes first, with its reason', async () => {
    const { customer, resultSetId } = await customerWithResult();
    const [first] = await customer.get(`/plans/options?resultSetId=${resultSetId}`);
    expect(first).toMatchObject({ goal: 'energy', reason: 'Your vitamin D was low.' });
  });

  test('it can have just some of the proposed actions', async () => {
    const { customer } = await newPlan(world, { actionCodes: ['walk', 'vitd_food'] });
    expect(await customer.get('/plans')).toMatchObject([
      {
        status: 'active',
        startedAt: '2027-01-04',
        progress: 0,
        actions: [
          { code: 'vitd_food', cadence: 'weekly', completions: [] },
          { code: 'walk', cadence: 'daily', completions: [] },
        ],
      },
    ]);
  });

  test.each([
    ['an action that was not proposed', { actionCodes: ['walk', 'iron_supp'] }],
    ['no actions', { actionCodes: [] }],
    ['losing weight at a healthy weight', { goal: 'weight' }],
    ['an unknown goal', { goal: 'flying' }],
    ['an impossible reminder time', { reminderTime: '24:30' }],
  ])('a plan with %s is refused, naming the field', async (_, choices) => {
    const { start } = await customerWithResult();
    const { body } = await start(choices);
    expect(Object.keys(body.fields)).toEqual(Object.keys(choices));
  });

  test('a result that no GP has released gives neither goals nor a plan', async () => {
    const customer = await newCustomer(world);
    const { resultSetId } = await awaitingResult(customer);
    const replies = [
      await customer.send('GET', `/plans/options?resultSetId=${resultSetId}`),
      await customer.send('POST', '/plans', { sourceResultSetId: resultSetId, goal: 'energy' }),
    ];
    expect(replies).toMatchObject([{ status: 404 }, { status: 404 }]);
  });

  test("another customer's result gives no plan", async () => {
    const { resultSetId } = await customerWithResult();
    const { start } = await customerWithResult();
    expect((await start({ sourceResultSetId: resultSetId })).status).toBe(404);
  });

  test('a double tap makes one plan', async () => {
    const { customer } = await customerWithResult();
    await Promise.all([startPlan(customer), startPlan(customer), startPlan(customer)]);
    expect(await customer.get('/plans')).toHaveLength(1);
  });

  test('different plans started at once leave one active', async () => {
    const { customer, start } = await customerWithResult();
    await Promise.all([start({ goal: 'heart' }), start({ goal: 'fitness' })]);
    expect(await customer.get('/plans')).toMatchObject([{ status: 'active' }, { status: 'ended' }]);
  });

  test('a refused plan leaves the current one running', async () => {
    const { customer, start } = await customerWithResult();
    await start();
    await start({ goal: 'weight' });
    expect(await customer.get('/plans')).toMatchObject([{ status: 'active', goal: 'energy' }]);
  });
});

describe('pausing, resuming and ending', () => {
  async function afterSteps(steps: string[], daysApart: number) {
    const { customer, plan } = await newPlan(world);
    let reply;
    for (const step of steps) {
      await world.advanceClock({ days: daysApart });
      reply = await customer.send('POST', `/plans/${plan.id}/${step}`);
    }
    return reply?.body;
  }

  test('a plan records the periods when it was active', async () => {
    expect(await afterSteps(['pause', 'resume', 'end'], 2)).toMatchObject({
      status: 'ended',
      endedAt: '2027-01-10',
      periods: [
        { from: '2027-01-04', to: '2027-01-06' },
        { from: '2027-01-08', to: '2027-01-10' },
      ],
    });
  });

  test('resuming on the day of the pause leaves one period', async () => {
    const { periods } = await afterSteps(['pause', 'resume'], 0);
    expect(periods).toEqual([{ from: '2027-01-04', to: null }]);
  });

  test.each(['pause', 'end'])('a second %s changes nothing', async (step) => {
    const { periods } = await afterSteps([step, step], 1);
    expect(periods).toEqual([{ from: '2027-01-04', to: '2027-01-05' }]);
  });

  test('an ended plan cannot be resumed', async () => {
    expect((await afterSteps(['end', 'resume'], 0)).code).toBe('plan_ended');
  });

  test("another customer's plan cannot be found", async () => {
    const { plan } = await newPlan(world);
    const other = await newCustomer(world);
    expect((await other.send('POST', `/plans/${plan.id}/end`)).status).toBe(404);
  });
});
