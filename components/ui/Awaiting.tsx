import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { refresh } from '@/services/sync';
import type { Synced } from '@/stores/createSyncedStore';
import { Pending } from './Pending';

/** The loading, offline or error state of a store that has no data yet. */
export function Awaiting<Data>({ store }: { store: StoreApi<Synced<Data>> }): ReactNode {
  const error = useStore(store, (state) => state.error);
  return <Pending error={error} onRetry={refresh} />;
}
