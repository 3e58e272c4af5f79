import { LEAFLET, LEAFLET_PLACES, STEM } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** A rowan leaf, for use inside an Svg. Place it with `growingFrom`. */
export function Leaf({ color, transform }: { color: string; transform: string }): ReactNode {
  return (
    <G fill={color} transform={transform}>
      <Path d={STEM} />
      {LEAFLET_PLACES.map((place) => (
        <Path key={place} d={LEAFLET} transform={place} />
      ))}
    </G>
  );
}
