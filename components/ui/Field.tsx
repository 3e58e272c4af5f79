import type { ReactNode } from 'react';
import { RADII, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string | null;
}

/** Puts a label above any control, and its error, or else its hint, below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} color="urgent" />
          <Text role="alert" variant="small" color="urgent">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The box that typed and picked values sit in. */
export const useFieldBox = themedStyles(({ colors, tones }) => ({
  resting: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: tones.urgent.ink, boxShadow: `0 0 0 1px ${tones.urgent.ink}` },
}));
