import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { StepProgress, type Steps } from '@/components/ui/StepProgress';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { themedStyles } from '@/hooks/useTheme';
import { goBack } from './goBack';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface ScreenHeaderProps {
  title?: string;
  /** For a flow in steps. Each step starts scrolled to its top. */
  progress?: Steps;
  exit?: keyof typeof EXITS | 'none';
  /** Replaces going back, for the header's button and for Android's own. */
  onExit?: () => void;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  progress,
  exit = 'back',
  onExit,
  right,
  scrolled,
}: ScreenHeaderProps & { scrolled: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAndroidBack(exit === 'none' ? undefined : onExit);
  const onceScrolled = useAnimatedStyle(() => ({
    opacity: clamp(scrolled.get() / SPACE.md, 0, 1),
  }));

  return (
    <View style={{ paddingTop: top }}>
      <Row gap="ms" style={styles.bar}>
        <View style={styles.end}>
          {exit !== 'none' && (
            <IconButton variant="raised" onPress={onExit ?? goBack} {...EXITS[exit]} />
          )}
        </View>
        <Column gap="xs" grow>
          {title ? (
            <Text
              role="heading"
              variant="subheading"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {title}
            </Text>
          ) : null}
          {progress && <StepProgress {...progress} />}
        </Column>
        <Row justify="flex-end" style={styles.end}>
          {right}
        </Row>
      </Row>
      <Animated.View style={[styles.hairline, onceScrolled]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { minHeight: 56, paddingHorizontal: SPACE.md },
  end: { minWidth: TOUCH_SIZE },
  hairline: { height: 1, backgroundColor: colors.border },
}));
