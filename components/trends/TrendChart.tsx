import { getMarker } from '@rowan/core/markers/catalogue';
import { formatRange, formatValueWithUnit } from '@rowan/core/markers/format';
import type { HistoryPoint } from '@rowan/core/results/history';
import { type ReactNode, useMemo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle, G, Line } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatLongDate } from '@/utils/dates';
import { valueDomain } from './axes';
import { PlanShading } from './PlanShading';
import type { PlanInSpan } from './plansInSpan';
import { MOST_ROOMY_POINTS, type Span } from './spans';
import { AXIS_TEXT_SIZE, TimeAxis } from './TimeAxis';
import { TrendDot } from './TrendDot';

export const BAND_OPACITY = 0.14;

interface Props {
  span: Span;
  plans: PlanInSpan[];
  width: number;
  selected: HistoryPoint;
  onSelect: (point?: HistoryPoint) => void;
}

function describe({ points, first, last }: Span): string {
  const at = (point: HistoryPoint): string =>
    `${formatValueWithUnit(point)} on ${formatLongDate(point.sampledAt)}`;
  const { shortName } = getMarker(last.markerCode);
  return `${shortName} graph of ${points.length} results, from ${at(first)} to ${at(last)}. The normal range is ${formatRange(last)}.`;
}

export function TrendChart({ span, plans, width, selected, onSelect }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { points, last } = span;
  const data = useMemo(
    () => points.map((point) => ({ at: new Date(point.sampledAt), value: point.value, point })),
    [points],
  );
  const [bottom, top] = valueDomain(span);
  const isCrowded = points.length > MOST_ROOMY_POINTS;

  return (
    <LineChart
      accessibilityLabel={describe(span)}
      data={data}
      xKey="at"
      series={[{ yKey: 'value', color: colors.outline, strokeWidth: isCrowded ? 1 : 2 }]}
      width={width}
      height={250}
      yDomain={[bottom, top]}
      referenceBands={[
        {
          y1: last.refLow ?? bottom,
          y2: last.refHigh ?? top,
          color: tones.normal.ink,
          opacity: BAND_OPACITY,
        },
      ]}
      showHorizontalGridLines
      legend={false}
      tooltip={false}
      // Blank labels keep the room that TimeAxis draws in.
      formatXLabel={() => ' '}
      formatYLabel={String}
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        grid: colors.border,
        mutedText: colors.textMuted,
        typography: { fontFamily: FONTS.regular, axisLabelSize: AXIS_TEXT_SIZE },
      }}
      selectedIndex={points.indexOf(selected)}
      interaction={{
        mode: 'scrub',
        deselectOnOutsidePress: false,
        onSelect: ({ index }) => onSelect(points[index]),
      }}
      renderDot={({ point: { raw }, x, y }) =>
        raw && <TrendDot point={raw.point} x={x} y={y} radius={isCrowded ? 2 : 4.5} />
      }
      renderActiveDot={({ x, y }) => (
        <Circle
          cx={x}
          cy={y}
          r={10}
          fill="none"
          stroke={tones[selected.flag].ink}
          strokeWidth={2}
        />
      )}
      crosshair
      // Only this slot is told where the plot lies. A point is always selected, so it always draws.
      renderCrosshair={({ plot, x }) => (
        <G>
          <PlanShading plans={plans} span={span} plot={plot} />
          <TimeAxis span={span} plot={plot} />
          <Line
            x1={x}
            x2={x}
            y1={plot.y}
            y2={plot.y + plot.height}
            stroke={colors.outline}
            strokeDasharray="2 4"
          />
        </G>
      )}
    />
  );
}
