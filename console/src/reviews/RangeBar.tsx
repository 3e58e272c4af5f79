import { nearestValue } from '@rowan/core/markers/flag';
import { normalBand, placeOnBar } from '@rowan/core/results/range-scale';
import type { ReviewedMarker } from '@rowan/core/reviews/review';
import type { ReactNode } from 'react';
import { FLAG_LOOKS } from './flags';

const WIDTH = 140;
const MIDDLE = 8;

/** A dot for the value and a ring for the one before. The row says the same in words. */
export function RangeBar({ marker }: { marker: ReviewedMarker }): ReactNode {
  const value = nearestValue(marker);
  if (value === null) return null;

  const { from, to } = normalBand(marker);
  const across = (figure: number): number => WIDTH * placeOnBar(figure, marker);
  const previous = marker.earlier[0]?.value ?? null;
  const ink = `var(--mantine-color-${marker.isSameDay ? 'urgent' : FLAG_LOOKS[marker.flag].tone}-text)`;
  return (
    <svg width={WIDTH} height={MIDDLE * 2} overflow="visible" display="block" aria-hidden>
      <g strokeWidth={6} strokeLinecap="round">
        <path d={`M0 ${MIDDLE}H${WIDTH}`} stroke="var(--rowan-border)" />
        <path
          d={`M${from * WIDTH} ${MIDDLE}H${to * WIDTH}`}
          stroke="var(--mantine-color-normal-text)"
          strokeOpacity={0.4}
          strokeLinecap="butt"
        />
        {marker.comparator && (
          <path
            d={`M${across(value)} ${MIDDLE}H${marker.comparator.startsWith('<') ? 0 : WIDTH}`}
            stroke={ink}
            strokeWidth={2}
            strokeDasharray="1 4"
          />
        )}
      </g>
      {previous !== null && (
        <circle
          cx={across(previous)}
          cy={MIDDLE}
          r={3.5}
          fill="var(--mantine-color-body)"
          stroke="var(--rowan-outline)"
          strokeWidth={1.5}
        />
      )}
      <circle
        cx={across(value)}
        cy={MIDDLE}
        r={6.5}
        fill={ink}
        stroke="var(--mantine-color-body)"
        strokeWidth={2}
      />
    </svg>
  );
}
