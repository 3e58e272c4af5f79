import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type Measure, readMeasure, type Scale, type System, toMeasure } from '@/utils/measures';
import type { ProfileFieldProps } from './useProfileForm';

interface Props extends ProfileFieldProps {
  name: 'heightCm' | 'weightKg';
  title: string;
  scale: Scale;
  /** Each system's short name, and the labels of its one or two boxes. */
  units: Record<System, { short: string; main: string; rest?: string }>;
}

const SYSTEMS: System[] = ['metric', 'imperial'];
const SWITCH_WIDTH = 132;

export function MeasureField({ control, name, title, scale, units }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const measure: Measure = field.value;
  const systems = SYSTEMS.map((value) => ({
    value,
    label: units[value].short,
    spoken: `Use ${units[value].main.toLowerCase()}`,
  }));

  function convertTo(system: System): void {
    if (system === measure.system) return;
    field.onChange(toMeasure(scale, system, readMeasure(scale, measure).value));
  }

  function box(part: 'main' | 'rest'): ReactNode {
    const label = units[measure.system][part];
    if (!label) return null;
    return (
      <Column grow>
        <TextField
          label={label}
          inputMode="decimal"
          value={measure[part]}
          onChangeText={(text) => field.onChange({ ...measure, [part]: text, exact: undefined })}
        />
      </Column>
    );
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Column style={{ minWidth: SWITCH_WIDTH }}>
          <SegmentedControl
            label={`${title} units`}
            options={systems}
            value={measure.system}
            onChange={convertTo}
          />
        </Column>
      </Row>
      <Field error={fieldState.error?.message}>
        <Row gap="ms">
          {box('main')}
          {box('rest')}
        </Row>
      </Field>
    </Card>
  );
}
