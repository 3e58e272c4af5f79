import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Drop } from '@/components/brand/Drop';
import { Hand } from './Hand';
import { Lancet } from './Lancet';
import { THINGS, usePaints } from './paints';
import { Layer, Stage } from './Stage';

const CLOSE_UP = 'translate(106 212) scale(1.5)';

/** The outer side of the ring finger's tip, in the close-up. */
const SITE = { x: 136, y: 49 };
const AT_SITE = `translate(${SITE.x} ${SITE.y})`;

const sparkle = (x: number, y: number, size: number): string =>
  `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}Z`;

function Sparkles(): ReactNode {
  const { leaf } = usePaints();
  return (
    <Layer moves={{ at: [0.5, 0.7, 0.9, 1], opacity: [0, 1, 1, 0], y: [4, 0, 0, -2] }}>
      <Path d={sparkle(141, 21, 9) + sparkle(124, 15, 5)} fill={leaf} />
    </Layer>
  );
}

export function CleanDrawing(): ReactNode {
  return (
    <Stage seconds={4} stillAt={0.18}>
      <Layer>
        <Hand transform={CLOSE_UP} />
      </Layer>
      <Layer
        moves={{
          at: [0, 0.15, 0.25, 0.35, 0.45, 0.55, 0.7],
          x: [34, 1, -2, 1, -2, 1, 34],
          y: [-10, -4, 12, -4, 12, -4, -10],
        }}
      >
        <G transform={`${AT_SITE} rotate(14)`} stroke={THINGS.edge} strokeWidth={1.2}>
          <Rect x={-16} y={-16} width={32} height={32} rx={5} fill={THINGS.white} />
          <Path d="M-9-8H10M-9 0H10M-9 8H10" strokeDasharray="2 3.5" />
        </G>
      </Layer>
      <Sparkles />
    </Stage>
  );
}

export function LancetDrawing(): ReactNode {
  const { leaf } = usePaints();
  const swelling = [0.2, 1, 1, 1];
  return (
    <Stage seconds={4.5} stillAt={0.85}>
      <Layer>
        <Hand transform={CLOSE_UP} />
        <Circle cx={SITE.x} cy={SITE.y + 2} r={11} stroke={leaf} strokeDasharray="2 4.9" />
      </Layer>
      <Layer
        pivot={SITE}
        moves={{
          at: [0.5, 0.8, 0.92, 1],
          scaleX: swelling,
          scaleY: swelling,
          opacity: [0, 1, 1, 0],
        }}
      >
        <Drop color={THINGS.red} transform={`${AT_SITE} translate(0 -5) scale(0.38)`} />
      </Layer>
      <Layer
        moves={{ at: [0.05, 0.28, 0.35, 0.45, 0.62], x: [18, 2, -2, -2, 18], y: [-5, 0, 1, 1, -5] }}
      >
        <Lancet transform={`${AT_SITE} rotate(-15) scale(1.3)`} />
      </Layer>
      <Layer moves={{ at: [0.33, 0.36, 0.5], opacity: [0, 1, 0] }}>
        <Path
          d="M2-17L1-26M11-20L15-28M-7-19L-12-26"
          transform={AT_SITE}
          stroke={leaf}
          strokeWidth={2.5}
        />
      </Layer>
    </Stage>
  );
}

export function PlasterDrawing(): ReactNode {
  return (
    <Stage seconds={4} stillAt={0.75}>
      <Layer pivot={{ x: 106, y: 212 }} moves={{ at: [0, 0.5, 1], degrees: [-2, 2, -2] }}>
        <Hand transform={CLOSE_UP}>
          <Rect
            x={-7.8}
            y={-5}
            width={15.6}
            height={15}
            rx={2.5}
            fill={THINGS.plaster}
            stroke={THINGS.crease}
            strokeWidth={0.8}
          />
          <Rect x={-3.5} y={-1.5} width={8} height={8} rx={1.5} fill={THINGS.white} />
        </Hand>
      </Layer>
      <Sparkles />
    </Stage>
  );
}
