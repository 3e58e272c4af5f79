import { createContext, type ReactNode, use, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import { RADII, SPACE } from '@/constants/theme';
import { usePaints } from './paints';

// Drawings are 240 by 200 units. Layers run past that, so that a moving arm shows no cut end.
const WIDTH = 240;
const HEIGHT = 200;
const BLEED = 16;

// In points. On a short screen the drawing gives way, as scrolling is awkward with one wet hand.
const ROOM_FOR_WORDS_AND_BUTTONS = 550;
const LEAST_HEIGHT = 140;

const Playback = createContext<{ progress?: SharedValue<number>; unit: number }>({ unit: 1 });

interface StageProps {
  seconds: number;
  /** The point of the loop, from 0 to 1, that is shown when motion is reduced. */
  stillAt: number;
  children: ReactNode;
}

/** Plays its Layers in a loop. The words beside it say the same, so screen readers skip it. */
export function Stage({ seconds, stillAt, children }: StageProps): ReactNode {
  const { halo } = usePaints();
  const { width, height } = useWindowDimensions();
  const room = Math.max(height - ROOM_FOR_WORDS_AND_BUTTONS, LEAST_HEIGHT);
  const unit = Math.min((width - 2 * SPACE.md) / WIDTH, room / HEIGHT);
  const isStill = useReducedMotion();
  const progress = useSharedValue(isStill ? stillAt : 0);

  useEffect(() => {
    if (isStill) return;
    progress.set(
      withRepeat(withTiming(1, { duration: seconds * 1000, easing: Easing.linear }), -1),
    );
  }, [isStill, progress, seconds]);

  return (
    <View aria-hidden style={[styles.stage, { height: HEIGHT * unit, backgroundColor: halo }]}>
      <View style={{ width: (WIDTH + 2 * BLEED) * unit, height: (HEIGHT + 2 * BLEED) * unit }}>
        <Playback value={{ progress, unit }}>{children}</Playback>
      </View>
    </View>
  );
}

/** Each list has one value for each point of the loop in `at`. */
interface Keyframes {
  at: number[];
  x?: number[];
  y?: number[];
  degrees?: number[];
  scaleX?: number[];
  scaleY?: number[];
  opacity?: number[];
}

interface LayerProps {
  moves?: Keyframes;
  /** What it turns about and grows from. */
  pivot?: { x: number; y: number };
  children: ReactNode;
}

const MOTIONLESS: Keyframes = { at: [0, 1] };
const CENTRE = { x: WIDTH / 2, y: HEIGHT / 2 };
const ease = Easing.inOut(Easing.quad);

/** Shapes that move together. The view moves, not its paths, so nothing is redrawn for a frame. */
export function Layer({ moves = MOTIONLESS, pivot = CENTRE, children }: LayerProps): ReactNode {
  const { progress, unit } = use(Playback);
  const frames = moves.at.map((_, index) => index);
  const transformOrigin = [(pivot.x + BLEED) * unit, (pivot.y + BLEED) * unit, 0];

  const pose = useAnimatedStyle(() => {
    const frame = interpolate(progress?.get() ?? 0, moves.at, frames, 'clamp');
    const eased = Math.floor(frame) + ease(frame % 1);
    const read = (values: number[] | undefined, atRest: number): number =>
      values ? interpolate(eased, frames, values) : atRest;
    return {
      opacity: read(moves.opacity, 1),
      transform: [
        { translateX: read(moves.x, 0) * unit },
        { translateY: read(moves.y, 0) * unit },
        { rotate: `${read(moves.degrees, 0)}deg` },
        { scaleX: read(moves.scaleX, 1) },
        { scaleY: read(moves.scaleY, 1) },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, pose]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-BLEED} ${-BLEED} ${WIDTH + 2 * BLEED} ${HEIGHT + 2 * BLEED}`}
      >
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.xl,
  },
});
