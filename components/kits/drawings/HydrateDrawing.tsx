import { growingFrom } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Leaf } from '@/components/brand/Leaf';
import { THINGS, usePaints } from './paints';
import { Layer, Stage } from './Stage';

const GLASS = 'M82 66V168Q82 180 94 180H134Q146 180 146 168V66';

export function HydrateDrawing(): ReactNode {
  const { paper, line, leaf, youngLeaf } = usePaints();
  return (
    <Stage seconds={5} stillAt={0.55}>
      <Layer>
        <Ellipse cx={122} cy={181} rx={92} ry={6} fill={line} fillOpacity={0.6} />
        <Leaf color={youngLeaf} transform={growingFrom(72, 180, -48, 0.85)} />
        <Leaf color={leaf} transform={growingFrom(76, 180, -14, 1.2)} />
        <Path d={GLASS} fill={paper} />
      </Layer>
      <Layer
        pivot={{ x: 114, y: 46 }}
        moves={{ at: [0, 0.08, 0.68, 0.75], scaleY: [0.01, 1, 1, 1], opacity: [1, 1, 1, 0] }}
      >
        <Path d="M114 46V166" stroke={THINGS.water} strokeWidth={7} />
      </Layer>
      <Layer
        pivot={{ x: 114, y: 164 }}
        moves={{ at: [0.06, 0.72, 0.92, 1], scaleY: [0.01, 1, 1, 1], opacity: [1, 1, 1, 0] }}
      >
        <Rect x={87} y={80} width={54} height={84} fill={THINGS.water} />
      </Layer>
      <Layer moves={{ at: [0.35, 0.55, 0.9], y: [14, 0, -20], opacity: [0, 0.8, 0] }}>
        <G stroke={THINGS.white} strokeWidth={1.5}>
          <Circle cx={106} cy={140} r={3} />
          <Circle cx={126} cy={126} r={4} />
          <Circle cx={112} cy={114} r={2} />
          <Circle cx={122} cy={148} r={2} />
        </G>
      </Layer>
      <Layer>
        <Path d="M87 162H141V165Q141 173 133 173H95Q87 173 87 165Z" fill={THINGS.water} />
        <Path d={`${GLASS}Z`} stroke={THINGS.edge} strokeWidth={2.5} />
        <Path d="M94 102V150" stroke={THINGS.white} strokeOpacity={0.55} strokeWidth={4} />
        <Path d="M114 42C114 8 186 6 186 52V172" stroke={THINGS.edge} strokeWidth={11} />
        <Path d="M190 152L208 140" stroke={THINGS.edge} strokeWidth={6} />
        <Rect x={106} y={40} width={16} height={9} rx={3} fill={THINGS.edge} />
        <Rect x={176} y={144} width={20} height={37} rx={5} fill={THINGS.edge} />
      </Layer>
    </Stage>
  );
}
