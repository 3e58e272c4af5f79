import type { Tube } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Drop } from '@/components/brand/Drop';
import { Hand } from './Hand';
import { THINGS, usePaints } from './paints';
import { SampleTube } from './SampleTube';
import { Layer, Stage } from './Stage';

/** The loop holds three strokes, four seconds apart, which is the pace to copy. */
const STROKES = [0, 1, 2];
const inEachStroke = (...points: number[]): number[] =>
  STROKES.flatMap((stroke) => points.map((point) => (stroke + point) / STROKES.length));
const eachTime = (...values: number[]): number[] => STROKES.flatMap(() => values);

const STROKING = {
  at: inEachStroke(0, 0.15, 0.45),
  x: eachTime(-4, 0, 7),
  y: eachTime(-12, 0, 20),
  opacity: eachTime(0, 1, 0),
};
const DRIPPING = {
  at: inEachStroke(0, 0.15, 0.5, 0.7, 0.75),
  y: eachTime(-3, 0, 2, 44, 46),
  opacity: eachTime(0, 1, 1, 1, 0),
};
const RISING = { at: inEachStroke(0.65, 0.8), scaleY: [0.02, 0.33, 0.33, 0.66, 0.66, 1] };

export function FillDrawing({ cap }: Pick<Tube, 'cap'>): ReactNode {
  const { leaf, paper, line } = usePaints();
  return (
    <Stage seconds={12} stillAt={0.72}>
      <Layer>
        <Hand transform="translate(106 -6) rotate(154)" />
        <Rect x={102} y={184} width={72} height={24} rx={6} fill={paper} stroke={line} />
        <SampleTube open cap={cap} level="begun" transform="translate(138 124)" />
        <Path d="M176 148H157M163 142L157 148L163 154" stroke={leaf} strokeWidth={3} />
      </Layer>
      <Layer moves={STROKING}>
        <Path
          d="M-5-12L0-7L5-12M-5-3L0 2L5-3M-5 6L0 11L5 6"
          transform="translate(122 54) rotate(-19)"
          stroke={THINGS.white}
          strokeWidth={2.5}
        />
      </Layer>
      <Layer moves={DRIPPING}>
        <Drop color={THINGS.red} transform="translate(139 104) scale(0.4)" />
      </Layer>
      <Layer pivot={{ x: 138, y: 179 }} moves={RISING}>
        <Rect x={129} y={149} width={18} height={30} fill={THINGS.red} />
      </Layer>
    </Stage>
  );
}
