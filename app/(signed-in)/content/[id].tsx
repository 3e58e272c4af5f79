import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContentReader } from '@/components/content/ContentReader';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { contentStore } from '@/stores/content';

export default function ContentItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const items = useSynced(contentStore);
  const item = items?.find((candidate) => candidate.id === id);
  if (item) return <ContentReader key={id} item={item} />;

  return (
    <Screen>
      {items ? (
        <EmptyState
          drawing="sprig"
          title="This isn't available"
          message="We may have withdrawn it, or its advice may not suit your results."
          action={{ label: 'See your picks', onPress: () => router.dismissTo('/content') }}
        />
      ) : (
        <Awaiting store={contentStore} />
      )}
    </Screen>
  );
}
