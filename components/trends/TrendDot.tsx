import type { HistoryPoint } from '@rowan/core/results/history';
import type { ReactNode } from 'react';
import { Circle, Polygon } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  point: HistoryPoint;
  x: number;
  y: number;
  radius: number;
}

/** An exact value is a dot. A bound is a hollow triangle that points to where the true value lies. */
export function TrendDot({ point: { flag, comparator }, x, y, radius }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { ink } = tones[flag];
  if (!comparator) {
    return (
      <Circle
        testID="trend-dot"
        cx={x}
        cy={y}
        r={radius}
        fill={ink}
        stroke={colors.surface}
        strokeWidth={radius / 3}
      />
    );
  }

  const size = radius + 1.5;
  const reach = comparator.startsWith('<') ? size : -size;
  return (
    <Polygon
      testID="trend-bound"
      points={`${x},${y + reach} ${x - size},${y - reach * 0.7} ${x + size},${y - reach * 0.7}`}
      fill={colors.surface}
      stroke={ink}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
