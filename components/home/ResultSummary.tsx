import type { ResultSet } from '@rowan/core/results/result-set';
import { verdictOf } from '@rowan/core/results/verdict';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HelpToday } from '@/components/results/HelpToday';
import { Tally } from '@/components/results/Tally';
import { VERDICT_TONES } from '@/components/results/tones';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

interface Props {
  label: string;
  set: ResultSet;
  tinted: boolean;
}

export function ResultSummary({ label, set, tinted }: Props): ReactNode {
  const now = useNow();
  const { kind, headline } = verdictOf(set);
  return (
    <>
      <FeatureCard
        label={label}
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
      {tinted && kind === 'same_day' && <HelpToday />}
    </>
  );
}
