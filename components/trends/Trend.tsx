import type { Sex } from '@rowan/core/profile/profile';
import type { HistoryPoint } from '@rowan/core/results/history';
import { type ReactNode, useMemo, useState } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSynced } from '@/hooks/useSynced';
import { plansStore } from '@/stores/plans';
import { ChangeCard } from './ChangeCard';
import { ChartCard } from './ChartCard';
import { NoTrendYet } from './NoTrendYet';
import { PlansCard } from './PlansCard';
import { plansInSpan } from './plansInSpan';
import { MOST_ROOMY_POINTS, spansOf } from './spans';

export function Trend({ history, sex }: { history: HistoryPoint[]; sex: Sex }): ReactNode {
  const spans = useMemo(() => spansOf(history), [history]);
  const [months, setMonths] = useState<number>();
  const roomy = spans.filter(({ points }) => points.length <= MOST_ROOMY_POINTS);
  const span = spans.find(({ value }) => value === months) ?? roomy.at(-1) ?? spans[0];
  const allPlans = useSynced(plansStore);
  const plans = useMemo(
    () => (span && allPlans ? plansInSpan(allPlans, span) : []),
    [allPlans, span],
  );
  if (!span) return <NoTrendYet only={history[0]} />;

  return (
    <>
      {spans.length > 1 && (
        <SegmentedControl
          label="Period shown"
          options={spans}
          value={span.value}
          onChange={setMonths}
        />
      )}
      <ChartCard span={span} plans={plans} />
      <ChangeCard span={span} sex={sex} />
      <PlansCard plans={plans} />
    </>
  );
}
