import { useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { refresh } from '@/services/sync';
import type { Synced } from '@/stores/createSyncedStore';

/**
 * Refreshes, and is true once the store has caught up. A notification can name a record that is
 * newer than the cache, so only then may a screen say that there is no such thing.
 */
export function useIsFresh<Data>(store: StoreApi<Synced<Data>>): boolean {
  const error = useStore(store, (state) => state.error);
  const [hasAsked, setHasAsked] = useState(false);
  useEffect(() => void refresh().then(() => setHasAsked(true)), []);
  return hasAsked && !error;
}
