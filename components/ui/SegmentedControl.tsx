import type { ReactNode } from 'react';
import { RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Row } from './Row';
import type { OptionValue } from './selection';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends OptionValue> {
  /** Spoken, not shown. */
  label: string;
  /** `spoken` spells out a label such as "6M". */
  options: readonly { value: Value; label: string; spoken?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" wrap style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-label={option.spoken ?? option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text
            variant="smallStrong"
            color={option.value === value ? 'text' : 'muted'}
            align="center"
          >
            {option.label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { padding: SPACE.xxs, borderRadius: RADII.md, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.md - SPACE.xxs,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0,0,0,0.16)' },
}));
