import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACE, type Space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Tappable } from './Tappable';

export interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'testID'> {
  /** Makes the card one button. A screen reader cannot reach other controls inside it. */
  onPress?: () => void;
  gap?: Space;
  /** No padding, for pictures and rows that run to the edge. */
  flush?: boolean;
}

export function Card({
  onPress,
  flush,
  gap = flush ? 'none' : 'ms',
  style,
  ...rest
}: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, flush && styles.flush, { gap: SPACE[gap] }, style];
  if (onPress) return <Tappable onPress={onPress} style={look} {...rest} />;
  return <View accessible={rest['aria-label'] !== undefined} style={look} {...rest} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACE.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  flush: { padding: 0, overflow: 'hidden' },
}));
