import type { Tube } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { usePaints } from './paints';
import { SampleTube } from './SampleTube';
import { Layer, Stage } from './Stage';

const ARROW = 'M181 49A80 80 0 0 1 185 146M184 133L185 146L198 144';
const IN_THE_MIDDLE = 'translate(120 62) scale(1.45)';
const TURNING = { at: [0.08, 0.42, 0.58, 0.92], degrees: [20, 200, 200, 380] };

export function MixDrawing({ cap }: Pick<Tube, 'cap'>): ReactNode {
  const { leaf, paper } = usePaints();
  return (
    <Stage seconds={3} stillAt={0}>
      <Layer>
        <Circle cx={120} cy={100} r={68} fill={paper} fillOpacity={0.7} />
        <Path d={ARROW} stroke={leaf} strokeWidth={3.5} />
        <Path d={ARROW} stroke={leaf} strokeWidth={3.5} transform="rotate(180 120 100)" />
      </Layer>
      <Layer moves={TURNING}>
        <SampleTube cap={cap} level="full" transform={IN_THE_MIDDLE} />
      </Layer>
      <Layer moves={{ ...TURNING, opacity: [0, 1, 1, 0] }}>
        <SampleTube cap={cap} level="upsideDown" transform={IN_THE_MIDDLE} />
      </Layer>
    </Stage>
  );
}
