import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KitRow } from '@/components/account/KitRow';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { pullToRefresh } from '@/services/sync';
import { kitsStore } from '@/stores/kits';

export default function KitsScreen(): ReactNode {
  const kits = useSynced(kitsStore);
  const empty = (
    <EmptyState
      drawing="kit"
      title="No kits yet"
      message="Every kit you order will be listed here."
      action={{ label: 'Build your first test', onPress: () => router.push('/builder') }}
    />
  );

  return (
    <Screen
      title="Kits"
      onRefresh={pullToRefresh}
      list={{
        data: kits,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <KitRow kit={item} />,
        ListEmptyComponent: kits ? empty : <Awaiting store={kitsStore} />,
      }}
    />
  );
}
