import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { ApiError, OFFLINE } from '@/services/apiError';
import { refresh } from '@/services/sync';
import type { Synced } from '@/stores/createSyncedStore';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The loading, offline or error state of a store that has no data yet. */
export function Awaiting<Data>({ store }: { store: StoreApi<Synced<Data>> }): ReactNode {
  const error = useStore(store, (state) => state.error);
  if (!error) return <Skeleton />;
  return (
    <ErrorState
      offline={error instanceof ApiError && error.code === OFFLINE.code}
      onRetry={refresh}
    />
  );
}
