import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { type AccentName, ACCENTS, RADII, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const LABEL = 'Accent colour';
const NAMES = Object.keys(ACCENTS) as AccentName[];

interface Props {
  value: AccentName;
  onChange: (accent: AccentName) => void;
}

export function AccentPicker({ value, onChange }: Props): ReactNode {
  const { scheme } = useTheme();
  return (
    <Field label={LABEL} hint="Low, normal and high results keep their own colours.">
      <Card>
        <Row role="radiogroup" aria-label={LABEL} wrap gap="none">
          {NAMES.map((name) => (
            <Tappable
              key={name}
              role="radio"
              aria-checked={name === value}
              onPress={() => onChange(name)}
              style={styles.option}
            >
              <Column
                align="center"
                justify="center"
                style={[styles.swatch, { backgroundColor: ACCENTS[name][scheme].ink }]}
              >
                {name === value && <Icon name="checkmark-sharp" size={26} color="onAccent" />}
              </Column>
              <Text variant="smallStrong" color={name === value ? 'text' : 'muted'}>
                {ACCENTS[name].label}
              </Text>
            </Tappable>
          ))}
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { width: '33%', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  swatch: { width: 52, height: 52, borderRadius: RADII.pill },
});
