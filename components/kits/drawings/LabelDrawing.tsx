import type { Tube } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { THINGS, usePaints } from './paints';
import { SampleTube } from './SampleTube';
import { Layer, Stage } from './Stage';

export function LabelDrawing({ tubes }: { tubes: Tube[] }): ReactNode {
  const { line } = usePaints();
  const placed = tubes.map(({ cap }, index) => ({
    cap,
    x: 120 + (index - (tubes.length - 1) / 2) * 72,
  }));
  return (
    <Stage seconds={4} stillAt={0.7}>
      <Layer>
        <Ellipse cx={120} cy={176} rx={78} ry={6} fill={line} fillOpacity={0.6} />
        {placed.map(({ cap, x }) => (
          <SampleTube key={x} cap={cap} level="full" transform={`translate(${x} 50) scale(1.9)`} />
        ))}
      </Layer>
      <Layer
        moves={{
          at: [0.05, 0.4, 0.9, 1],
          x: [30, 0, 0, 0],
          degrees: [8, 0, 0, 0],
          opacity: [0, 1, 1, 0],
        }}
      >
        {placed.map(({ x }) => (
          <G key={x} transform={`translate(${x} 106)`}>
            <Rect
              x={-24}
              width={48}
              height={40}
              rx={3}
              fill={THINGS.white}
              stroke={THINGS.edge}
              strokeWidth={1.5}
            />
            <G stroke={THINGS.print} strokeLinecap="butt">
              <Path d="M-16 7V25M-6 7V25M5 7V25M16 7V25" strokeWidth={3} />
              <Path d="M-12 7V25M-9.5 7V25M-2 7V25M1 7V25M9 7V25M12 7V25" strokeWidth={1.2} />
            </G>
            <Path d="M-16 32H-9M-3.5 32H3.5M9 32H16" stroke={THINGS.edge} strokeWidth={2.5} />
          </G>
        ))}
      </Layer>
    </Stage>
  );
}
