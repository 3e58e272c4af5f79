import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { TOUCH_SIZE } from '@/constants/theme';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of every control: it has a role, fits a thumb and shows that it was pressed. */
export function Tappable({ role = 'button', disabled, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
