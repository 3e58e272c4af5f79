import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';

interface Props {
  kind: 'radio' | 'checkbox';
  checked: boolean;
}

/** Only the drawing: the control around it carries the role and state. */
export function CheckMark({ kind, checked }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[kind], checked && styles.checked]}>
      {checked && kind === 'checkbox' && <Icon name="checkmark-sharp" size={17} color="onAccent" />}
      {checked && kind === 'radio' && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADII.pill },
  checkbox: { borderRadius: 7 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.onAccent },
}));
