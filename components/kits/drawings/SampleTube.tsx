import type { Tube } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { THINGS } from './paints';

const BLOOD = {
  empty: null,
  begun: 'M-9 54a9 9 0 0 0 18 0Z',
  full: 'M-9 24V54a9 9 0 0 0 18 0V24Z',
  upsideDown: 'M-9 0V42H9V0Z',
};

interface Props extends Pick<Tube, 'cap'> {
  transform: string;
  level?: keyof typeof BLOOD;
  open?: boolean;
}

/** A tube 24 wide and 66 deep, with its mouth at the origin and its fill line 24 down. */
export function SampleTube({ cap, transform, level = 'empty', open }: Props): ReactNode {
  const blood = BLOOD[level];
  return (
    <G transform={transform}>
      <Path
        d="M-12 0V54a12 12 0 0 0 24 0V0Z"
        fill={THINGS.plastic}
        stroke={THINGS.edge}
        strokeWidth={1.5}
      />
      {blood ? <Path d={blood} fill={THINGS.red} /> : null}
      <Path d="M-11.5 24H11.5" stroke={THINGS.print} strokeWidth={1.5} />
      <Rect x={-14} y={-1} width={28} height={7} rx={2} fill={THINGS[cap]} />
      {!open && (
        <>
          <Rect x={-14} y={-14} width={28} height={18} rx={4} fill={THINGS[cap]} />
          <Path
            d="M-7.5-9V1M-2.5-9V1M2.5-9V1M7.5-9V1"
            stroke={THINGS.print}
            strokeOpacity={0.2}
            strokeWidth={1.5}
          />
        </>
      )}
    </G>
  );
}
