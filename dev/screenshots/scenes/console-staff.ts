import { openConsole, typeEmailedCode } from '../../console/steps';
import { newCustomer } from '../../harness/customers';
import { releasedResult } from '../../harness/reviews';
import { addStaff, signInStaff } from '../../harness/staff';
import type { Scenes } from '../scene';

export const device = 'desktop';

export const scenes: Scenes = {
  'sign-in': ({ open }) => open('/console/'),

  async enrolment(stage) {
    const { email } = await addStaff(stage.world, 'gp');
    await stage.open('/console/');
    await typeEmailedCode(stage, email);
  },

  async list(stage) {
    await Promise.all([stage.world.as('gp'), stage.world.as('editor')]);
    await signInStaff(stage.world, 'gp@example.com');
    await openConsole(stage, 'admin');
  },

  async add(stage) {
    await openConsole(stage, 'admin');
    await stage.tap('Add staff');
    await stage.tap('GP');
    await stage.tap('Add');
  },

  async audit(stage) {
    await addStaff(stage.world, 'operations');
    await releasedResult(await newCustomer(stage.world), { alt: 640 });
    await openConsole(stage, 'admin', '/audit');
  },

  async offline(stage) {
    await openConsole(stage, 'admin');
    await stage.goOffline();
    await stage.tap('Audit trail');
  },
};
