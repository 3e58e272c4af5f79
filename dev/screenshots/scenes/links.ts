import { newCustomer } from '../../harness/customers';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async 'not-found'({ world, signIn, open }) {
    await signIn(await newCustomer(world));
    await open('/nowhere');
  },
  async 'cold-start-offline'({ world, signIn, open, goOffline }) {
    await signIn(await newCustomer(world));
    await goOffline();
    await open('/');
  },
};
