import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { type Ink, inkColor, type TextVariant, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Ink;
  align?: TextStyle['textAlign'];
  /** Takes the spare width of a Row. */
  grow?: boolean;
}

// Type that starts large grows less, as the phone's own titles do, so that words stay whole.
const GROWTH_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.75,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  const look = { color: inkColor(theme, color), textAlign: align, flexShrink: 1 };
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH_LIMITS[variant]}
      style={[TYPE[variant], look, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
