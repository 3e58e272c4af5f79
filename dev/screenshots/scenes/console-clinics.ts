import { openConsole } from '../../console/steps';
import { addClinic, addSampleClinics, bookVisit, orderClinicKit } from '../../harness/clinics';
import { newCustomer } from '../../harness/customers';
import type { Scenes } from '../scene';

export const device = 'desktop';

export const scenes: Scenes = {
  async list(stage) {
    await addSampleClinics(stage.world);
    await addClinic(stage.world, { isOpen: false });
    await openConsole(stage, 'operations', '/clinics');
  },
  async edit(stage) {
    const [clinic] = await addSampleClinics(stage.world);
    await openConsole(stage, 'operations', `/clinics/${clinic?.id}`);
    await stage.tap('Add a date');
  },
  async 'check-in'(stage) {
    const customer = await newCustomer(stage.world);
    const kit = await orderClinicKit(customer, ['hba1c', 'vitamin_d']);
    const { code } = await bookVisit(customer, kit, await addClinic(stage.world));
    await openConsole(stage, 'operations', '/check-in');
    await stage.page.keyboard.type(`${code}\n`);
    await stage.page.getByText('Expected').waitFor();
  },
};
