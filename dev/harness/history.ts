import type { Profile } from '@rowan/core/profile/profile';
import type { Customer } from './customers';

interface History {
  count: number;
  /** One by default. */
  monthsApart?: number;
  /** Every marker by default. */
  markerCodes?: string[];
}

/** Gives a customer past results in one step. Resolves to their ids, newest first. */
export async function addHistory(customer: Customer, history: History): Promise<string[]> {
  const { userId } = await customer.get<Profile>('/profile');
  return customer.world.post('/dev/history', { userId, ...history });
}
