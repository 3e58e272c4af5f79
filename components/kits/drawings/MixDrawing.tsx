import type { Tube } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { usePaints } from './paints';
import { SampleTube } from './SampleTube';
import { Layer, Stage } from './Stage';

const ARROW = 'M181 49A80 80 0 0 1 185 146M184 133L185 146L198 144';

export function MixDrawing({ cap }: Pick<Tube, 'cap'>): ReactNode {
  const { leaf, paper } = usePaints();
  return (
    <Stage seconds={3} stillAt={0.13}>
      <Layer>
        <Circle cx={120} cy={100} r={68} fill={paper} fillOpacity={0.7} />
        <Path d={ARROW} stroke={leaf} strokeWidth={3.5} />
        <Path d={ARROW} stroke={leaf} strokeWidth={3.5} transform="rotate(180 120 100)" />
      </Layer>
      <Layer moves={{ at: [0, 0.42, 0.5, 0.92], degrees: [0, 180, 180, 360] }}>
        <SampleTube cap={cap} level="full" transform="translate(120 62) scale(1.45)" />
      </Layer>
    </Stage>
  );
}
