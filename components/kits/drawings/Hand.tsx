import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { THINGS, usePaints } from './paints';

const RING_FINGER = 'translate(9.6 -67) rotate(8) scale(0.97)';
const FINGER_PLACES = [
  'translate(-19.6 -66) rotate(-9) scale(0.98 0.95)',
  'translate(-5 -69) rotate(-1) scale(1.02)',
  RING_FINGER,
  'translate(22.4 -60) rotate(19) scale(0.87 0.8)',
];

const FINGER = 'M-7.2 10V0C-7.6-14-7-30-6-45C-5.4-55 5.4-55 6-45C7-30 7.6-14 7.2 0V10Z';
const FINGER_CREASES = 'M-3.5-19.5Q0-18.5 3.5-19.5M-3-35Q0-34.2 3-35';
const PALM_AND_THUMB =
  'M-21 50C-19 30-17 14-17.5 3C-19-5-30-11-36-23C-40-31-44-37-48-43C-51-48-54-51-56-55' +
  'C-58-61-51-64-45-60C-40-56-37-50-33-46.5C-27-42-26.3-53-26.7-65L-12-70L3-70L17-66L28.6-58' +
  'C26.5-50 29.5-40 28.5-28C27.5-15 21-7 19 3C18.5 16 21 32 23 50Z';
const PALM_CREASES =
  'M-22-46C-9-40-4-26-6-10M-20-50C-7-49 6-43 15-34M-8-58C2-52 13-50 23-51M-9 2Q1 4.5 11 2';

const silhouette = (
  <>
    {FINGER_PLACES.map((place) => (
      <Path key={place} d={FINGER} transform={place} />
    ))}
    <Path d={PALM_AND_THUMB} />
  </>
);

interface Props {
  transform: string;
  /** Drawn on the ring finger, with the origin in the middle of its tip's pad. */
  children?: ReactNode;
}

/** An open left hand, palm forward, 122 tall from its wrist at the origin. */
export function Hand({ transform, children }: Props): ReactNode {
  const { leaf, youngLeaf } = usePaints();
  return (
    <G transform={transform}>
      {/* Filling over the strokes leaves one outline around the whole hand. */}
      <G stroke={THINGS.crease} strokeWidth={2.2}>
        {silhouette}
      </G>
      <G fill={THINGS.skin}>{silhouette}</G>
      <G stroke={THINGS.crease} strokeWidth={1} strokeOpacity={0.7}>
        <Path d={PALM_CREASES} />
        {FINGER_PLACES.map((place) => (
          <Path key={place} d={FINGER_CREASES} transform={place} />
        ))}
      </G>
      <Path d="M-24 32H26L33 110H-31Z" fill={youngLeaf} />
      <Path d="M-22 24H24L25 34H-23Z" fill={leaf} stroke={leaf} strokeWidth={4} />
      <G transform={`${RING_FINGER} translate(0 -44)`}>{children}</G>
    </G>
  );
}
