import { openConsole } from '../../console/steps';
import { dispatchKit, newKit, postKit, receiveKit } from '../../harness/kits';
import { labAnswers } from '../../harness/lab';
import type { Scenes } from '../scene';

export const device = 'desktop';

export const scenes: Scenes = {
  async overdue(stage) {
    const { world } = stage;
    await newKit(world);
    for (const step of [dispatchKit, receiveKit, labAnswers]) {
      await step(world, (await newKit(world)).kit);
    }
    const { customer, kit } = await newKit(world);
    await postKit(customer, kit);
    await world.advanceClock({ days: 6 });
    await openConsole(stage, 'operations', '/overdue-kits');
  },
};
