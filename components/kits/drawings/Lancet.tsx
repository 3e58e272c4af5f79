import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { THINGS } from './paints';

/** A press-to-fire lancet, 46 long, lying to the right of its tip at the origin. */
export function Lancet({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Rect
        y={-4.5}
        width={14}
        height={9}
        rx={2.5}
        fill={THINGS.white}
        stroke={THINGS.edge}
        strokeWidth={1}
      />
      <Path
        d="M13-9C22-9 24-7 30-8S46-12 46 0S36 9 30 8S22 9 13 9Q9 9 9 5V-5Q9-9 13-9Z"
        fill={THINGS.lancet}
      />
      <Path
        d="M29-3.5V3.5M34-4V4M39-3.5V3.5"
        stroke={THINGS.white}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
    </G>
  );
}
