import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A status as a word, a shape and a colour. It is as wide as its word in a Row or a Column. */
export function Badge({ label, tone, icon = TONE_ICONS[tone] }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        <Icon name={icon} size={16} color={tone} />
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingVertical: SPACE.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: RADII.lg,
  },
});
