import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Card } from './Card';

const CARD_COUNT = 3;

/** Blank cards that hold the place of content on its way. */
export function Skeleton(): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[styles.cards, pulse]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, { width: '30%' }]} />
          <View style={[styles.line, { width: '65%', height: 22 }]} />
          <View style={[styles.line, { width: '90%' }]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cards: { gap: SPACE.ms },
  line: { height: 12, borderRadius: RADII.sm, backgroundColor: colors.sunken },
}));
