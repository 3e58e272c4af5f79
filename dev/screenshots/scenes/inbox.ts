import { addClinic, bookVisit, orderClinicKit } from '../../harness/clinics';
import { newCustomer } from '../../harness/customers';
import { deliverKit } from '../../harness/kits';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async messages({ world, signIn, open }) {
    const customer = await newCustomer(world);
    const kit = await orderClinicKit(customer);
    const [receipt] = await customer.get('/notifications');
    await customer.post('/notifications/read', { ids: [receipt.id] });
    await world.advanceClock({ days: 2 });
    await deliverKit(world, kit);
    await bookVisit(customer, kit, await addClinic(world));
    await signIn(customer);
    await open('/inbox');
  },
  async empty({ world, signIn, open }) {
    await signIn(await newCustomer(world));
    await open('/inbox');
  },
  async preferences({ world, signIn, open }) {
    await signIn(await newCustomer(world));
    await open('/account/notifications');
  },
};
