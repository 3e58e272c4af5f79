import type { ReactNode } from 'react';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { CheckMark } from './CheckMark';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** A price or the like. */
  detail?: string;
  disabled?: boolean;
}

interface Props extends ChoiceContent {
  kind?: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

/** A large radio button or checkbox. */
export function Choice({
  kind = 'radio',
  label,
  description,
  icon,
  detail,
  checked,
  ...press
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={kind}
      aria-checked={checked}
      style={[styles.choice, checked && styles.checked]}
      {...press}
    >
      <RowLabel
        leading={icon && <Icon name={icon} size={24} color={checked ? 'accent' : 'muted'} />}
        title={label}
        description={description}
      >
        {detail ? <Text variant="smallStrong">{detail}</Text> : null}
      </RowLabel>
      <CheckMark kind={kind} checked={checked} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.ms,
    borderRadius: RADII.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
