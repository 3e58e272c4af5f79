import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Ink, RADII, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';
import { themedStyles } from '@/hooks/useTheme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INKS = {
  plain: 'text',
  raised: 'text',
  tinted: 'accent',
  filled: 'onAccent',
} satisfies Record<string, Ink>;

interface Props extends Action {
  icon: IconName;
  variant?: keyof typeof INKS;
  color?: Ink;
  size?: number;
  /** Drawn on the corner when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = INKS[variant],
  size = TOUCH_SIZE,
  count = 0,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const [busy, run] = useBusy(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.plain, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text
            variant="captionStrong"
            color="onAccent"
            allowFontScaling={false}
            style={styles.digits}
          >
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  raised: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentWash },
  filled: { backgroundColor: colors.accent },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  digits: { fontSize: 11 },
}));
