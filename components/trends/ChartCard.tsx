import type { HistoryPoint } from '@rowan/core/results/history';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ValueAndFlag } from '@/components/results/ValueAndFlag';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACE } from '@/constants/theme';
import { formatLongDate } from '@/utils/dates';
import { ChangeRow } from './ChangeRow';
import { ChartKey } from './ChartKey';
import type { PlanInSpan } from './plansInSpan';
import type { Span } from './spans';
import { TrendChart } from './TrendChart';

// Padding, borders and room for the last label. Measuring would leave the first frame empty.
const ROOM_BESIDE_CHART = 2 * (SPACE.md + 1) + SPACE.sm;

/** The touched point reads out above the graph, where a finger cannot cover it. */
export function ChartCard({ span, plans }: { span: Span; plans: PlanInSpan[] }): ReactNode {
  const width = useWindowDimensions().width - ROOM_BESIDE_CHART;
  const [touched, setTouched] = useState<HistoryPoint>();
  const selected =
    span.points.find(({ resultSetId }) => resultSetId === touched?.resultSetId) ?? span.last;

  return (
    <Card>
      <ValueAndFlag result={selected} label={formatLongDate(selected.sampledAt)} />
      <View style={styles.chart}>
        <TrendChart
          span={span}
          plans={plans}
          width={width}
          selected={selected}
          onSelect={setTouched}
        />
      </View>
      <ChartKey span={span} hasPlans={plans.length > 0} />
      <Divider />
      <ChangeRow span={span} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm },
});
