import type { Account } from '@rowan/core/account/account';
import { toCalendarDate } from '@rowan/core/calendar';
import { api } from '@/services/api';
import { now } from '@/services/clock';
import { shareDownload } from '@/services/shareDownload';
import { createSyncedStore } from './createSyncedStore';
import { endSession } from './session';

export const accountStore = createSyncedStore<Account>({
  area: 'account',
  load: () => api.get('/account'),
});

export function downloadMyData(): Promise<void> {
  const name = `Rowan-data-${toCalendarDate(now())}.json`;
  return shareDownload('/account/export', { name, mimeType: 'application/json' });
}

export function requestDeletion(): Promise<void> {
  return accountStore.write(api.delete('/account').then(endSession));
}

export function cancelDeletion(): Promise<Account> {
  return accountStore.write(api.post<Account>('/account/delete/cancel'), (kept) => kept);
}
