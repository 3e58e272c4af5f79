import type { ManagedClinic } from '@rowan/core/clinics/clinic';
import type { Kit } from '@rowan/core/kits/kit';
import { addClinic, addSampleClinics, bookVisit, orderClinicKit } from '../../harness/clinics';
import { type Customer, newCustomer } from '../../harness/customers';
import type { Scenes, Stage } from '../scene';

async function withClinicKit({
  world,
  signIn,
}: Stage): Promise<{ customer: Customer; kit: Kit; clinic: ManagedClinic }> {
  const customer = await newCustomer(world);
  const kit = await orderClinicKit(customer, ['testosterone', 'vitamin_d']);
  const clinic = await addClinic(world);
  await addSampleClinics(world);
  await signIn(customer);
  return { customer, kit, clinic };
}

async function withBooking(stage: Stage): Promise<Kit> {
  const { customer, kit, clinic } = await withClinicKit(stage);
  await bookVisit(customer, kit, clinic);
  return kit;
}

async function chooseTime(stage: Stage, time: string): Promise<void> {
  const { kit, clinic } = await withClinicKit(stage);
  await stage.open(`/kits/${kit.id}/booking/${clinic.id}`);
  await stage.tap(time);
}

export const scenes: Scenes = {
  async search(stage) {
    const { kit } = await withClinicKit(stage);
    await stage.open(`/kits/${kit.id}/booking`);
  },
  times: (stage) => chooseTime(stage, '9:00am'),
  async confirm(stage) {
    await chooseTime(stage, '2:00pm');
    await stage.tap('Continue');
  },
  async code(stage) {
    await stage.open(`/kits/${(await withBooking(stage)).id}/booking`);
  },
  async missed(stage) {
    const kit = await withBooking(stage);
    await stage.world.advanceClock({ days: 7 });
    await stage.open(`/kits/${kit.id}`);
  },
};
