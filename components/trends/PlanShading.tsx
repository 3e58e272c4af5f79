import { type CalendarDate, londonTime, plusDays } from '@rowan/core/calendar';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { placeInTime } from './axes';
import type { PlanInSpan } from './plansInSpan';
import type { Span } from './spans';
import type { Plot } from './TimeAxis';

interface Props {
  plans: PlanInSpan[];
  span: Span;
  plot: Plot;
}

export function PlanShading({ plans, span, plot }: Props): ReactNode {
  const startOf = (day: CalendarDate): number =>
    plot.x + plot.width * placeInTime(londonTime(day, 0), span);

  return plans.flatMap(({ id, periods }) =>
    periods.map(({ from, to }) => (
      <Shade
        key={id + from}
        {...plot}
        x={startOf(from)}
        width={startOf(plusDays(to, 1)) - startOf(from)}
      />
    )),
  );
}

/** Its solid top tells it from the reference band without relying on colour. */
export function Shade({ x, y, width, height }: Plot): ReactNode {
  const { ink } = useTheme().tones.info;
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} fill={ink} opacity={0.13} />
      <Rect x={x} y={y} width={width} height={3} fill={ink} />
    </G>
  );
}
