import type { ResultSet } from '@rowan/core/results/result-set';
import { verdictOf } from '@rowan/core/results/verdict';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';
import { StatusBadge } from './StatusBadge';
import { Tally } from './Tally';

interface Props {
  set: ResultSet;
  /** False once a later test has taken its place, when what this one asked for is history. */
  isCurrent: boolean;
}

export function ResultCard({ set, isCurrent }: Props): ReactNode {
  const now = useNow();
  const { kind, headline } = verdictOf(set);
  return (
    <Card onPress={() => router.push(`/results/${set.id}`)}>
      <Row gap="xs">
        <Row grow wrap justify="space-between">
          <Text variant={isCurrent ? 'subheading' : 'bodyStrong'}>
            {formatDay(set.sampledAt, now)}
          </Text>
          <StatusBadge status={set.status} />
        </Row>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {isCurrent && <Text color={kind === 'same_day' ? 'urgent' : 'text'}>{headline}</Text>}
      {set.corrections.length > 0 && (
        <Text variant="small" color="muted">
          Corrected by the lab
        </Text>
      )}
      {set.status === 'ready' && <Tally markers={set.markers} />}
    </Card>
  );
}
