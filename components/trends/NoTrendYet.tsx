import type { HistoryPoint } from '@rowan/core/results/history';
import type { ReactNode } from 'react';
import { RangeBar } from '@/components/results/RangeBar';
import { ValueAndFlag } from '@/components/results/ValueAndFlag';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatLongDate } from '@/utils/dates';

export function NoTrendYet({ only }: { only?: HistoryPoint }): ReactNode {
  if (!only) {
    return (
      <EmptyState
        drawing="chart"
        title="No result for this marker yet"
        message="Add it to your next test to start following it."
      />
    );
  }
  return (
    <Card>
      <ValueAndFlag result={only} label={formatLongDate(only.sampledAt)} />
      <RangeBar result={only} />
      <Divider />
      <EmptyState
        drawing="chart"
        title="Test again to see a trend"
        message="With a second result, we can draw your graph and show how it has moved."
      />
    </Card>
  );
}
