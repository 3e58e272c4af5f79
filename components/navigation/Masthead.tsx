import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxBell } from '@/components/notifications/InboxBell';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Frost } from './Frost';
import { OfflineBadge } from './OfflineBadge';

export const MASTHEAD_HEIGHT = 56;

interface Props {
  title: string;
  scrolled: SharedValue<number>;
}

/** A tab's title. It slides away on scroll and leaves frosted glass behind the status bar. */
export function Masthead({ title, scrolled }: Props): ReactNode {
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrolled.get(), 0, MASTHEAD_HEIGHT) }],
  }));
  const fading = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), [0, MASTHEAD_HEIGHT * 0.6], [1, 0], 'clamp'),
  }));

  return (
    <Animated.View style={[styles.masthead, { paddingTop: top }, sliding]}>
      <Frost color={background} />
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: background }, fading]} />
      <Animated.View style={[styles.bar, fading]}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          grow
        >
          {title}
        </Text>
        <OfflineBadge />
        <InboxBell />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  masthead: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    height: MASTHEAD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
});
