import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Hand } from './Hand';
import { THINGS, usePaints } from './paints';
import { Layer, Stage } from './Stage';

const BOWL = 'M28 96C28 150 56 184 96 184H144C184 184 212 150 212 96';
const wisp = (x: number, y: number): string => `M${x} ${y}c-8-9 8-15 0-24c-4-5-2-9 0-12`;

export function WarmDrawing(): ReactNode {
  const { paper } = usePaints();
  return (
    <Stage seconds={4} stillAt={0.45}>
      <Layer>
        <Path d={BOWL} fill={paper} />
      </Layer>
      <Layer
        pivot={{ x: 120, y: 0 }}
        moves={{ at: [0, 0.5, 1], degrees: [-3, 3, -3], y: [-3, 2, -3] }}
      >
        <Hand transform="translate(118 44) rotate(180)" />
      </Layer>
      <Layer>
        <Path
          d="M35 108q10.6-5 21.25 0t21.25 0t21.25 0t21.25 0t21.25 0t21.25 0t21.25 0t21.25 0C201 150 178 178 143 178H97C62 178 39 150 35 108Z"
          fill={THINGS.water}
          fillOpacity={0.45}
        />
        <Path d={`${BOWL}M22 96H32M208 96H218`} stroke={THINGS.edge} strokeWidth={3} />
        <Path d="M50 126Q56 150 74 162" stroke={THINGS.white} strokeOpacity={0.7} strokeWidth={4} />
      </Layer>
      <Layer moves={{ at: [0, 0.35, 0.75], y: [10, 0, -16], opacity: [0, 1, 0] }}>
        <Path d={wisp(48, 84) + wisp(180, 72)} stroke={THINGS.edge} strokeWidth={3} />
      </Layer>
      <Layer moves={{ at: [0.2, 0.55, 1], y: [10, 0, -16], opacity: [0, 1, 0] }}>
        <Path d={wisp(66, 72) + wisp(197, 84)} stroke={THINGS.edge} strokeWidth={3} />
      </Layer>
    </Stage>
  );
}
