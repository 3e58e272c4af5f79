import { reportFileName, type ResultSet } from '@rowan/core/results/result-set';
import { verdictOf } from '@rowan/core/results/verdict';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { shareDownload } from '@/services/shareDownload';
import { HelpToday } from './HelpToday';
import { Tally } from './Tally';
import { VERDICT_TONES } from './tones';

function shareReport(set: ResultSet): Promise<void> {
  const file = { name: reportFileName(set), mimeType: 'application/pdf' };
  return shareDownload(`/results/${set.id}/pdf`, file);
}

export function VerdictCard({ set, isCurrent }: { set: ResultSet; isCurrent: boolean }): ReactNode {
  const { kind, headline } = verdictOf(set);
  return (
    <FeatureCard
      label={isCurrent ? 'In short' : 'What we said at the time'}
      tone={VERDICT_TONES[kind]}
    >
      <Text variant="heading">{headline}</Text>
      {kind === 'same_day' ? <HelpToday /> : <Tally markers={set.markers} />}
      <Button
        compact
        variant="secondary"
        icon="share-outline"
        label="Share with my GP"
        onPress={() => shareReport(set)}
      />
    </FeatureCard>
  );
}
