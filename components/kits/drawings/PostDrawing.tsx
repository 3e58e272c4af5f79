import { growingFrom, PAINTS } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { Leaf } from '@/components/brand/Leaf';
import { THINGS, usePaints } from './paints';
import { Layer, Stage } from './Stage';

const POSTING = {
  at: [0, 0.15, 0.3, 0.6, 0.8, 0.85],
  x: [-78, -74, -74, 0, 0, 0],
  y: [40, 26, 26, 0, 0, 0],
  degrees: [-14, -12, -12, 0, 0, 0],
  scaleX: [1.3, 1.3, 1.3, 1, 0.9, 0.9],
  scaleY: [1.3, 1.3, 1.3, 1, 0.05, 0.05],
  opacity: [0, 1, 1, 1, 1, 0],
};

export function PostDrawing(): ReactNode {
  const { line, leaf, youngLeaf } = usePaints();
  return (
    <Stage seconds={4.5} stillAt={0.2}>
      <Layer>
        <Ellipse cx={138} cy={184} rx={72} ry={6} fill={line} fillOpacity={0.6} />
        <Leaf color={leaf} transform={growingFrom(172, 183, 18, 1.1)} />
        <Leaf color={youngLeaf} transform={growingFrom(174, 183, 54, 0.8)} />
        <Rect x={102} y={42} width={64} height={130} fill={THINGS.red} />
        <Path d="M100 40C104 14 164 14 168 40Z" fill={THINGS.red} />
        <Rect x={95} y={37} width={78} height={10} rx={5} fill={THINGS.deepRed} />
        <Rect x={111} y={60} width={46} height={10} rx={3} fill={THINGS.print} />
        <Rect x={112} y={82} width={44} height={72} rx={4} stroke={THINGS.deepRed} />
        <Rect x={121} y={91} width={26} height={30} rx={2} fill={THINGS.white} />
        <Path d="M127 99H141M127 106H141M127 113H135" stroke={THINGS.edge} />
        <Rect
          x={98}
          y={163}
          width={72}
          height={22}
          rx={4}
          fill={THINGS.print}
          stroke={line}
          strokeWidth={1}
        />
      </Layer>
      <Layer pivot={{ x: 134, y: 65 }} moves={POSTING}>
        <Rect
          x={113}
          y={65}
          width={42}
          height={30}
          rx={3}
          fill={THINGS.white}
          stroke={THINGS.edge}
          strokeWidth={1.2}
        />
        <Path d="M119 81H135M119 87H130" stroke={THINGS.edge} />
        <Leaf color={PAINTS.light.leaf} transform={growingFrom(142, 82, 30, 0.22)} />
      </Layer>
    </Stage>
  );
}
