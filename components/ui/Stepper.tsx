import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends FieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Words the value, as in "3 weeks". */
  format?: (value: number) => string;
}

export function Stepper({
  value,
  min,
  max,
  onChange,
  format = String,
  ...field
}: Props): ReactNode {
  const styles = useStyles();

  function stepTo(next: number): void {
    onChange(next);
    AccessibilityInfo.announceForAccessibility(format(next));
  }

  return (
    <Field {...field}>
      <Row style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tinted"
          label={`Decrease: ${field.label}`}
          disabled={value <= min}
          onPress={() => stepTo(value - 1)}
        />
        <Text variant="heading" align="center" grow>
          {format(value)}
        </Text>
        <IconButton
          icon="add"
          variant="tinted"
          label={`Increase: ${field.label}`}
          disabled={value >= max}
          onPress={() => stepTo(value + 1)}
        />
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: {
    padding: SPACE.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
