import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Ink, SPACE } from '@/constants/theme';
import { useBusy } from '@/hooks/useBusy';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small action that lines up with the text around it. Its touch area spills above and below. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
}: Action & { color?: Ink }): ReactNode {
  const [busy, run] = useBusy(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={run}
      style={styles.button}
    >
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs, marginVertical: -SPACE.ms },
});
