import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Slides up into place as it appears. Reanimated skips this when motion is reduced. */
export function RiseIn({ distance, style, ...rest }: ViewProps & { distance: number }): ReactNode {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(withTiming(0, { duration: 280, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, rising]} {...rest} />;
}
