import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Hand } from './Hand';
import { THINGS, usePaints } from './paints';
import { Layer, Stage } from './Stage';

const BOWL = 'M28 82C28 146 52 184 96 184H144C188 184 212 146 212 82';
const SURFACE = `M35 93q10.6-4 21.25 0${'t21.25 0'.repeat(7)}`;
const WATER = `${SURFACE}C203 146 182 178 143 178H97C58 178 37 146 35 93Z`;
const wisp = (x: number, y: number): string => `M${x} ${y}c-8-9 8-15 0-24c-4-5-2-9 0-12`;

export function WarmDrawing(): ReactNode {
  const { paper } = usePaints();
  return (
    <Stage seconds={4} stillAt={0.45}>
      <Layer>
        <Path d={BOWL} fill={paper} />
        <Path d={WATER} fill={THINGS.water} fillOpacity={0.5} />
      </Layer>
      <Layer
        pivot={{ x: 120, y: 0 }}
        moves={{ at: [0, 0.5, 1], degrees: [-3, 3, -3], y: [-3, 2, -3] }}
      >
        <Hand transform="translate(118 48) rotate(180)" />
      </Layer>
      <Layer>
        <Path d={WATER} fill={THINGS.water} fillOpacity={0.1} />
        <Path d={SURFACE} stroke={THINGS.white} strokeOpacity={0.8} strokeWidth={2.5} />
        <Path d={`${BOWL}M22 82H32M208 82H218`} stroke={THINGS.edge} strokeWidth={3} />
        <Path d="M47 116Q52 146 70 160" stroke={THINGS.white} strokeOpacity={0.7} strokeWidth={4} />
      </Layer>
      <Layer moves={{ at: [0, 0.35, 0.75], y: [10, 0, -16], opacity: [0, 1, 0] }}>
        <Path d={wisp(48, 72) + wisp(178, 62)} stroke={THINGS.edge} strokeWidth={3} />
      </Layer>
      <Layer moves={{ at: [0.2, 0.55, 1], y: [10, 0, -16], opacity: [0, 1, 0] }}>
        <Path d={wisp(66, 62) + wisp(196, 72)} stroke={THINGS.edge} strokeWidth={3} />
      </Layer>
    </Stage>
  );
}
