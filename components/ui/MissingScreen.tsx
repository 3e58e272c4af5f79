import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { goBack } from '@/components/navigation/goBack';
import { refresh } from '@/services/sync';
import type { Synced } from '@/stores/createSyncedStore';
import { Awaiting } from './Awaiting';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props<Data> extends ComponentProps<typeof EmptyState> {
  store: StoreApi<Synced<Data>>;
  screenTitle: string;
}

/**
 * Stands in for a record that a store lacks. A notification can name one that is newer than the
 * cache, so it says that there is no such thing only after a refresh.
 */
export function MissingScreen<Data>({ store, screenTitle, ...empty }: Props<Data>): ReactNode {
  const error = useStore(store, (state) => state.error);
  const [hasAsked, setHasAsked] = useState(false);
  useEffect(() => void refresh().then(() => setHasAsked(true)), []);

  return (
    <Screen title={screenTitle}>
      {hasAsked && !error ? (
        <EmptyState action={{ label: 'Go back', onPress: goBack }} {...empty} />
      ) : (
        <Awaiting store={store} />
      )}
    </Screen>
  );
}
