import { DROP_PLACE, growingFrom, LEAF_PLACE, type Paints } from '@rowan/core/brand';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Drop } from './Drop';
import { Leaf } from './Leaf';

function KitBox({ paper, line, leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <Leaf color={youngLeaf} transform={growingFrom(72, 66, -28)} />
      <G transform="rotate(14 124 60)">
        <Rect x={114} y={28} width={20} height={50} rx={4} fill={paper} stroke={line} />
        <Rect x={118} y={46} width={12} height={28} rx={2} fill={berry} />
        <Rect x={111} y={19} width={26} height={14} rx={4} fill={leaf} />
      </G>
      <Rect x={44} y={70} width={112} height={66} rx={10} fill={paper} stroke={line} />
      <Rect x={38} y={62} width={124} height={20} rx={7} fill={leaf} />
      <Drop color={berry} transform="translate(70 93) scale(0.9)" />
      <Path d="M94 103h44M94 115h28" stroke={line} strokeWidth={5} />
    </>
  );
}

function Tube({ paper, line, leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <Leaf color={youngLeaf} transform={growingFrom(82, 122, -52)} />
      <Leaf color={leaf} transform={growingFrom(118, 126, 56, 0.68)} />
      <Path d="M82 58h36v68a18 18 0 0 1-36 0Z" fill={paper} stroke={line} />
      <Path d="M87 96q6.5-4 13 0t13 0v30a13 13 0 0 1-26 0Z" fill={berry} />
      <Path d="M104 74h8M100 84h12" stroke={line} strokeWidth={2.5} />
      <Rect x={77} y={52} width={46} height={10} rx={5} fill={leaf} />
      <Drop color={berry} transform="translate(100 15) scale(0.88)" />
    </>
  );
}

function Sprig({ leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <G transform="translate(41 21) scale(1.18)">
        <Leaf color={leaf} transform={LEAF_PLACE} />
        <Drop color={berry} transform={DROP_PLACE} />
      </G>
      <Circle cx={50} cy={72} r={4} fill={youngLeaf} />
      <Circle cx={146} cy={98} r={3} fill={youngLeaf} />
      <Circle cx={124} cy={118} r={2.5} fill={berry} />
    </>
  );
}

function Chart({ halo, paper, line, leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <Leaf color={youngLeaf} transform={growingFrom(146, 56, 32)} />
      <Rect x={36} y={40} width={128} height={90} rx={12} fill={paper} stroke={line} />
      <Rect x={46} y={54} width={108} height={34} rx={6} fill={halo} />
      <Path d="M58 104l28-10 28-18 28-8" stroke={leaf} strokeWidth={3.5} />
      <Circle cx={58} cy={104} r={5.5} fill={berry} />
      <Circle cx={86} cy={94} r={4.5} fill={paper} stroke={leaf} strokeWidth={3} />
      <Circle cx={114} cy={76} r={4.5} fill={paper} stroke={leaf} strokeWidth={3} />
      <Circle cx={142} cy={68} r={6.5} fill={leaf} />
      <Path d="M53 119h10M81 119h10M109 119h10M137 119h10" stroke={line} strokeWidth={3} />
    </>
  );
}

function Plan({ paper, line, leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <Leaf color={youngLeaf} transform={growingFrom(138, 112, 48)} />
      <Rect x={54} y={26} width={92} height={112} rx={12} fill={paper} stroke={line} />
      <Rect x={83} y={19} width={34} height={14} rx={7} fill={berry} />
      <Circle cx={76} cy={57} r={9} fill={leaf} />
      <Circle cx={76} cy={85} r={9} fill={leaf} />
      <Circle cx={76} cy={113} r={8} stroke={line} />
      <Path d="M72 57l3 3 5-6M72 85l3 3 5-6" stroke={paper} strokeWidth={2.5} />
      <Path d="M95 57h36M95 85h26M95 113h32" stroke={line} strokeWidth={5} />
    </>
  );
}

function Inbox({ paper, line, leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <Leaf color={youngLeaf} transform={growingFrom(70, 60, -30)} />
      <Leaf color={leaf} transform={growingFrom(140, 60, 36, 0.6)} />
      <Rect x={42} y={52} width={116} height={78} rx={12} fill={paper} stroke={line} />
      <Path d="M47 57l53 39 53-39M47 125l38-40M153 125l-38-40" stroke={line} />
      <Circle cx={100} cy={94} r={14} fill={berry} />
      <Drop color="white" transform="translate(100 86) scale(0.45)" />
    </>
  );
}

function Offline({ paper, line, leaf, youngLeaf, berry }: Paints): ReactNode {
  return (
    <>
      <Leaf color={youngLeaf} transform={growingFrom(134, 74, 36)} />
      <Path
        d="M62 122a26 26 0 0 1-3-52 39 39 0 0 1 76-4 28 28 0 0 1 3 56Z"
        fill={paper}
        stroke={line}
      />
      <Path d="M75 82a33 33 0 0 1 46 0M85 93a19 19 0 0 1 26 0" stroke={leaf} strokeWidth={4.5} />
      <Circle cx={98} cy={104} r={4} fill={leaf} />
      <Path d="M79 65l39 42" stroke={paper} strokeWidth={11} />
      <Path d="M79 65l39 42" stroke={berry} strokeWidth={4.5} />
    </>
  );
}

/** Each is drawn on a 200 by 160 canvas, over a round halo. */
export const SUBJECTS = {
  kit: KitBox,
  tube: Tube,
  sprig: Sprig,
  chart: Chart,
  plan: Plan,
  inbox: Inbox,
  offline: Offline,
};
