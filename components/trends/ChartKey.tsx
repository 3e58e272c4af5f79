import { formatRange } from '@rowan/core/markers/format';
import { isSameRange } from '@rowan/core/results/range-scale';
import type { ReactNode } from 'react';
import Svg, { Polygon, Rect } from 'react-native-svg';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { Shade } from './PlanShading';
import type { Span } from './spans';
import { BAND_OPACITY } from './TrendChart';

export function ChartKey({
  span: { points, last },
  hasPlans,
}: {
  span: Span;
  hasPlans: boolean;
}): ReactNode {
  const { colors, tones } = useTheme();
  const hasOneRange = points.every((point) => isSameRange(point, last));
  const caveat = hasOneRange ? '' : '. Earlier results keep the range they were judged against.';

  return (
    <Column gap="xs">
      <Entry label={`Normal range: ${formatRange(last)}${caveat}`}>
        <Rect width={14} height={14} rx={3} fill={tones.normal.ink} opacity={BAND_OPACITY * 1.5} />
      </Entry>
      {hasPlans && (
        <Entry label="A plan was active">
          <Shade x={0} y={0} width={14} height={14} />
        </Entry>
      )}
      {points.some(({ comparator }) => comparator) && (
        <Entry label="Beyond what the lab can measure. The true value lies the way it points.">
          <Polygon
            points="7,12 1.5,3 12.5,3"
            fill="none"
            stroke={colors.textMuted}
            strokeWidth={1.5}
          />
        </Entry>
      )}
    </Column>
  );
}

function Entry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row>
      <Svg aria-hidden width={14} height={14}>
        {children}
      </Svg>
      <Text variant="caption" color="muted" grow>
        {label}
      </Text>
    </Row>
  );
}
