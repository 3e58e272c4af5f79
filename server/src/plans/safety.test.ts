import type { InboxItem } from '@rowan/core/notifications/notification';
import type { Plan } from '@rowan/core/plans/plan';
import { type Customer, newCustomer, SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { labAnswers } from '@rowan/dev/harness/lab';
import { actionOf, newPlan, startPlan, tick } from '@rowan/dev/harness/plans';
import { awaitingResult, releasedResult, releaseResult } from '@rowan/dev/harness/reviews';
import { beforeAll, describe, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

const PLENTY_OF_VITAMIN_D = { vitamin_d: 140 };
const SAME_DAY = { vitamin_d: 420 };

beforeAll(() => world.setClock('2027-01-04T09:00:00Z'));

const planOf = async (customer: Customer): Promise<Plan> => (await customer.get('/plans'))[0];
const codesOf = (actions: { code: string }[]) => actions.map(({ code }) => code);

async function planNews(customer: Customer) {
  const inbox = await customer.get<InboxItem[]>('/notifications');
  return inbox.filter(({ kind }) => kind === 'plan').map(({ title }) => title);
}

describe('an action that becomes unsafe', () => {
  test('a newer release takes it out of the plan', async () => {
    const { customer } = await newPlan(world, { actionCodes: ['vitd_supp', 'walk'] });
    await releasedResult(customer, PLENTY_OF_VITAMIN_D);
    expect(await planOf(customer)).toMatchObject({
      status: 'active',
      actions: [{ code: 'walk' }],
      removedActions: [{ code: 'vitd_supp', removedOn: '2027-01-04' }],
    });
  });

  test('the customer is told once', async () => {
    const { customer } = await newPlan(world);
    await releasedResult(customer, PLENTY_OF_VITAMIN_D);
    await customer.put('/profile', SAMPLE_PROFILE);
    expect(await planNews(customer)).toEqual(['Your plan has changed']);
  });

  test('a correction takes it out, even of a paused plan', async () => {
    const { customer, kit, plan } = await newPlan(world);
    await customer.post(`/plans/${plan.id}/pause`);
    await labAnswers(world, kit, PLENTY_OF_VITAMIN_D);
    await releaseResult(world, kit);
    expect(codesOf((await planOf(customer)).removedActions)).toEqual(['vitd_supp']);
  });

  test('a correction to a still older test takes it out, if the block is a lasting one', async () => {
    const customer = await newCustomer(world);
    const { kit } = await releasedResult(customer, { creatinine: 70 });
    await releasedResult(customer, { vitamin_d: 34 });
    await startPlan(customer);
    await labAnswers(world, kit, { creatinine: 150 });
    await releaseResult(world, kit);
    expect(codesOf((await planOf(customer)).removedActions)).toEqual(['vitd_supp']);
  });

  test('a profile edit takes it out', async () => {
    const { customer } = await newPlan(world, { goal: 'liver' });
    await customer.put('/profile', { ...SAMPLE_PROFILE, alcoholUnitsWeek: 70 });
    expect(codesOf((await planOf(customer)).removedActions)).toEqual(['drink_free']);
  });

  test('a plan with no action left ends', async () => {
    const { customer } = await newPlan(world, { actionCodes: ['vitd_supp'] });
    await releasedResult(customer, PLENTY_OF_VITAMIN_D);
    expect((await planOf(customer)).status).toBe('ended');
  });

  test('a tick made before the phone heard is still kept', async () => {
    const { customer, plan } = await newPlan(world);
    await releasedResult(customer, PLENTY_OF_VITAMIN_D);
    const { removedActions } = await tick(customer, actionOf(plan, 'vitd_supp'), '2027-01-04');
    expect(removedActions).toMatchObject([{ completions: ['2027-01-04'] }]);
  });

  test('a new plan from the older result cannot bring it back', async () => {
    const { customer, resultSetId } = await newPlan(world);
    await releasedResult(customer, PLENTY_OF_VITAMIN_D);
    const plan = await startPlan(customer, { sourceResultSetId: resultSetId, goal: 'general' });
    expect(codesOf(plan.actions)).not.toContain('vitd_supp');
  });
});

describe('a same-day result', () => {
  async function heldPlan() {
    const made = await newPlan(world);
    await releasedResult(made.customer, SAME_DAY);
    return made;
  }

  test('it changes nothing until a GP releases it', async () => {
    const { customer, plan } = await newPlan(world);
    await awaitingResult(customer, SAME_DAY);
    expect(await planOf(customer)).toEqual(plan);
  });

  test('it pauses a running plan', async () => {
    const { customer } = await heldPlan();
    expect(await planOf(customer)).toMatchObject({ status: 'paused', isHeld: true });
  });

  test('the customer is told of the pause', async () => {
    const { customer } = await heldPlan();
    expect(await planNews(customer)).toEqual(["We've paused your plan"]);
  });

  test('it pauses the plan when it comes as a correction to an older test', async () => {
    const { customer, kit } = await newPlan(world);
    await releasedResult(customer, { hba1c: 35 });
    await startPlan(customer);
    await labAnswers(world, kit, SAME_DAY);
    await releaseResult(world, kit);
    expect((await planOf(customer)).status).toBe('paused');
  });

  test('the plan cannot be resumed', async () => {
    const { customer, plan } = await heldPlan();
    await expect(customer.post(`/plans/${plan.id}/resume`)).rejects.toThrow('doctor_first');
  });

  test('no plan comes from it', async () => {
    const { customer } = await heldPlan();
    await expect(startPlan(customer)).rejects.toThrow('doctor_first');
  });

  test('no plan comes from an older result while it is the newest', async () => {
    const { customer, resultSetId } = await heldPlan();
    const attempt = startPlan(customer, { sourceResultSetId: resultSetId });
    await expect(attempt).rejects.toThrow('doctor_first');
  });

  test('a later test of other markers does not lift the hold', async () => {
    const { customer } = await heldPlan();
    await releasedResult(customer, { hba1c: 35 });
    expect(await planOf(customer)).toMatchObject({ status: 'paused', isHeld: true });
  });

  test('no plan comes from a later test of other markers', async () => {
    const { customer } = await heldPlan();
    await releasedResult(customer, { hba1c: 35 });
    await expect(startPlan(customer)).rejects.toThrow('doctor_first');
  });

  test('after a calmer result the plan resumes, less what that result blocks', async () => {
    const { customer, plan } = await heldPlan();
    await releasedResult(customer, PLENTY_OF_VITAMIN_D);
    expect(await customer.post(`/plans/${plan.id}/resume`)).toMatchObject({
      status: 'active',
      removedActions: [{ code: 'vitd_supp' }],
    });
  });
});
