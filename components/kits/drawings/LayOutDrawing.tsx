import type { Tube } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Drop } from '@/components/brand/Drop';
import { Lancet } from './Lancet';
import { THINGS, usePaints } from './paints';
import { SampleTube } from './SampleTube';
import { Layer, Stage } from './Stage';

const NUDGE = [0, -6, 0];

export function LayOutDrawing({ tubes }: { tubes: Tube[] }): ReactNode {
  const { paper, line } = usePaints();
  const firstX = 78 - (tubes.length - 1) * 19;
  return (
    <Stage seconds={4} stillAt={0}>
      <Layer>
        <Rect x={22} y={18} width={196} height={164} rx={16} fill={paper} stroke={line} />
      </Layer>
      <Layer moves={{ at: [0.05, 0.17, 0.3], y: NUDGE }}>
        {tubes.map(({ cap }, index) => (
          <SampleTube
            key={index}
            cap={cap}
            transform={`translate(${firstX + index * 38} 50) scale(1.1)`}
          />
        ))}
      </Layer>
      <Layer moves={{ at: [0.3, 0.42, 0.55], y: NUDGE }}>
        {[143, 167, 191].map((x) => (
          <Lancet key={x} transform={`translate(${x} 90) rotate(-90) scale(1.1)`} />
        ))}
      </Layer>
      <Layer moves={{ at: [0.55, 0.67, 0.8], y: NUDGE }}>
        <G transform="translate(167 136) rotate(6)" stroke={THINGS.edge} strokeWidth={1.5}>
          <Rect x={-26} y={-26} width={52} height={52} rx={4} fill={THINGS.plastic} />
          <Path d="M-20-20H20V20H-20Z" strokeDasharray="1 4" />
        </G>
        <Drop color={THINGS.water} transform="translate(168 123) rotate(6) scale(0.72)" />
        <G transform="translate(78 150) rotate(-8)">
          <Rect
            x={-38}
            y={-11}
            width={76}
            height={22}
            rx={11}
            fill={THINGS.plaster}
            stroke={THINGS.skin}
            strokeWidth={1.5}
          />
          <Rect x={-11} y={-7} width={22} height={14} rx={3} fill={THINGS.white} />
          {[-28, -20, 20, 28].map((x) => (
            <Circle key={x} cx={x} r={1.2} fill={THINGS.skin} />
          ))}
        </G>
      </Layer>
    </Stage>
  );
}
