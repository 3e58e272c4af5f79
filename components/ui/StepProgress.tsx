import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Row } from './Row';

export interface Steps {
  /** Counted from 1. */
  step: number;
  total: number;
}

export function StepProgress({ step, total }: Steps): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" aria-label={`Step ${step} of ${total}`} gap="xs">
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
