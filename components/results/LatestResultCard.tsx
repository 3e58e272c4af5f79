import { verdictOf } from '@rowan/core/results/verdict';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { latestResultStore } from '@/stores/results';
import { formatDay } from '@/utils/dates';
import { Tally } from './Tally';
import { VERDICT_TONES } from './tones';

/** Home's card. It draws nothing until there is a released result. */
export function LatestResultCard({ tinted }: { tinted?: boolean }): ReactNode {
  const set = useSynced(latestResultStore);
  const now = useNow();
  if (!set) return null;

  const { kind, headline } = verdictOf(set);
  return (
    <FeatureCard
      label="Newest result"
      tone={tinted ? VERDICT_TONES[kind] : undefined}
      onPress={() => router.push(`/results/${set.id}`)}
    >
      <Column gap="xxs">
        <Text variant="subheading">{headline}</Text>
        <Text variant="small" color="muted">
          Your test of {formatDay(set.sampledAt, now)}
          {set.corrections.length > 0 && ', corrected by the lab'}
        </Text>
      </Column>
      <Tally markers={set.markers} />
    </FeatureCard>
  );
}
