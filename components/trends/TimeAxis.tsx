import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { placeInTime, timeTicks } from './axes';
import type { Span } from './spans';

export const AXIS_TEXT_SIZE = 11;

// The chart's own right margin is a little less than half of the widest label.
const LAST_LABEL_INSET = 8;

export interface Plot {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function TimeAxis({ span, plot }: { span: Span; plot: Plot }): ReactNode {
  const { colors } = useTheme();
  const right = plot.x + plot.width;
  const foot = plot.y + plot.height;

  return (
    <G>
      <Line x1={plot.x} x2={right} y1={foot} y2={foot} stroke={colors.border} />
      {timeTicks(span, plot.width).map(({ at, label }, index) => {
        const x = plot.x + plot.width * placeInTime(at, span);
        return (
          <G key={index}>
            <Line x1={x} x2={x} y1={foot} y2={foot + 4} stroke={colors.outline} />
            <Text
              x={Math.min(x, right - LAST_LABEL_INSET)}
              y={foot + 20}
              textAnchor="middle"
              fill={colors.textMuted}
              fontFamily={FONTS.regular}
              fontSize={AXIS_TEXT_SIZE}
            >
              {label}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
