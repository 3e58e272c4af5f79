import type { ReactNode } from 'react';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChipContent {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  /** Lines short labels up in columns. */
  minWidth?: number;
}

interface Props extends ChipContent {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, checked, minWidth, ...press }: Props): ReactNode {
  const styles = useStyles();
  const ink = checked ? 'onAccent' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-checked={checked}
      style={[
        styles.chip,
        checked && styles.checked,
        minWidth !== undefined && { minWidth, paddingHorizontal: SPACE.sm },
      ]}
      {...press}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="smallStrong" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
