import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { type Ink, inkColor, RADII, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Action {
  label: string;
  /** While a promise that this returns is pending, the button is busy and ignores presses. */
  onPress: () => unknown;
}

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'urgent',
} satisfies Record<string, Ink>;

interface Props extends Action, Pick<ViewProps, 'style' | 'aria-label'> {
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shorter, for use inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [running, run] = useBusy(busy ? undefined : onPress);
  const waiting = busy || running;
  const ink = INKS[variant];

  return (
    <Tappable
      aria-label={label}
      aria-busy={waiting}
      onPress={run}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      <Row justify="center" style={waiting && styles.hidden}>
        {icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />}
        <Text variant={compact ? 'smallStrong' : 'bodyStrong'} color={ink} align="center">
          {label}
        </Text>
      </Row>
      {waiting && (
        <ActivityIndicator
          aria-hidden
          color={inkColor(theme, ink)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.lg,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.md, borderRadius: RADII.md },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.accentWash,
    borderWidth: 1,
    borderColor: `${colors.accent}26`,
  },
  quiet: { minHeight: TOUCH_SIZE },
  danger: {
    backgroundColor: tones.urgent.wash,
    borderWidth: 1,
    borderColor: `${tones.urgent.ink}26`,
  },
  hidden: { opacity: 0 },
}));
