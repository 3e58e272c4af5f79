import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, type Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useTheme } from '@/hooks/useTheme';
import { Card, type CardProps } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends CardProps {
  label: string;
  /** Tints the card. Keep it for the one that leads a screen. */
  tone?: Tone;
  /** One of the two in a CardPair. */
  half?: boolean;
}

/** A card with a small label over one big figure or drawing. */
export function FeatureCard({ label, tone, half, style, children, ...card }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const sharesRow = !useLargeText() && half;
  return (
    <Card style={[styles.layered, sharesRow && styles.half, style]} {...card}>
      <LinearGradient
        colors={tone ? [tones[tone].wash, colors.surface] : [colors.surface, colors.surfaceShade]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <Row>
        <Text
          variant="label"
          color={tone ?? 'muted'}
          role={card.onPress ? undefined : 'heading'}
          grow
        >
          {label}
        </Text>
        {card.onPress && <Icon name="chevron-forward" size={16} color={tone ?? 'muted'} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, minHeight: 148 },
  gradient: { borderRadius: RADII.lg - 1, zIndex: -1 },
  layered: { zIndex: 0 },
});
