import { type StoreApi, useStore } from 'zustand';
import type { Synced } from '@/stores/createSyncedStore';

/** A synced store's data. While it is undefined, show `<Awaiting>`. */
export function useSynced<Data>(store: StoreApi<Synced<Data>>): Data | undefined {
  return useStore(store, ({ data }) => data);
}
