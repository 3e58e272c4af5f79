import { DROP, DROP_GLINT } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** The berry-red drop, for use inside an Svg. It hangs from the origin, 24 wide and 34 tall. */
export function Drop({ color, transform }: { color: string; transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d={DROP} fill={color} />
      <Path
        d={DROP_GLINT}
        fill="none"
        stroke="white"
        strokeOpacity={0.7}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
