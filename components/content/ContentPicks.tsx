import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { useSynced } from '@/hooks/useSynced';
import { contentStore } from '@/stores/content';
import { ContentCard } from './ContentCard';

const PICK_COUNT = 3;

/** The best matches, for Home. It draws nothing until there are some. */
export function ContentPicks(): ReactNode {
  const picks = useSynced(contentStore)?.slice(0, PICK_COUNT);
  if (!picks?.length) return null;
  return (
    <Section
      title="Picked for you"
      action={{ label: 'See all', onPress: () => router.navigate('/content') }}
    >
      {picks.map((item) => (
        <ContentCard key={item.id} item={item} />
      ))}
    </Section>
  );
}
