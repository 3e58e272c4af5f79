import { openConsole } from '../../console/steps';
import { newCustomer } from '../../harness/customers';
import { labAnswers, type LabValues } from '../../harness/lab';
import { awaitingResult, releasedResult, type TestedKit } from '../../harness/reviews';
import { addStaff, signInStaff } from '../../harness/staff';
import type { Scenes, Stage } from '../scene';

export const device = 'desktop';

async function openReview(stage: Stage, values: LabValues): Promise<TestedKit> {
  const tested = await awaitingResult(await newCustomer(stage.world), values);
  await openConsole(stage, 'gp', `/reviews/${tested.resultSetId}`);
  return tested;
}

export const scenes: Scenes = {
  async queue(stage) {
    const { world } = stage;
    for (const alt of [22, 48, 25, 190]) {
      await awaitingResult(await newCustomer(world), { alt });
      await world.advanceClock({ hours: 13 });
    }
    await awaitingResult(await newCustomer(world), { alt: 640 });
    const { resultSetId } = await awaitingResult(await newCustomer(world), { hba1c: 44 });
    const colleague = await signInStaff(
      world,
      (await addStaff(world, 'gp', 'Dr Second Sample')).email,
    );
    await colleague.post(`/staff/reviews/${resultSetId}/claim`);
    await openConsole(stage, 'gp');
  },

  'queue-empty': (stage) => openConsole(stage, 'gp'),

  async review(stage) {
    const customer = await newCustomer(stage.world, { alcoholUnitsWeek: 18 });
    await releasedResult(customer, { vitamin_d: 28, total_cholesterol: 5.6, alt: 30 });
    await stage.world.advanceClock({ days: 80 });
    const { resultSetId } = await awaitingResult(
      customer,
      {
        vitamin_d: 46,
        total_cholesterol: 5.4,
        hdl: 1.6,
        alt: 28,
        tsh: '<1',
        hba1c: { rejectReason: 'clotted' },
      },
      {
        fasted: true,
        biotin: true,
        pregnant: false,
        recentIllness: false,
        medicines: 'Sertraline',
      },
    );
    await openConsole(stage, 'gp', `/reviews/${resultSetId}`);
    await stage.tap('Sum up');
  },

  'same-day': (stage) => openReview(stage, { alt: 640, hba1c: 35 }),

  async corrected(stage) {
    const { world } = stage;
    const { kit, resultSetId } = await releasedResult(await newCustomer(world), { vitamin_d: 78 });
    await labAnswers(world, kit, { vitamin_d: 87 });
    await openConsole(stage, 'gp', `/reviews/${resultSetId}`);
    await stage.tap('All in range');
    await labAnswers(world, kit, { vitamin_d: 34 });
    await stage.tap('Release and open next');
  },
};
