import { Group, NumberInput, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import type { FieldsProps } from './draft-form';

interface LinesProps extends FieldsProps {
  name: 'ingredients' | 'steps';
  label: string;
}

function Lines({ fields, name, label }: LinesProps): ReactNode {
  const [path, fault] =
    Object.entries(fields.errors).find(([key]) => key.startsWith(`${name}.`)) ?? [];
  const error = path ? `Item ${Number(path.split('.')[1]) + 1}: ${fault}` : fields.errors[name];
  return (
    <Textarea
      label={label}
      description="One on each line."
      autosize
      minRows={4}
      {...fields.getInputProps(name)}
      error={error}
    />
  );
}

export function RecipeFields({ fields }: FieldsProps): ReactNode {
  return (
    <Panel title="Recipe">
      <Group grow align="flex-start">
        <NumberInput
          label="Time in minutes"
          hideControls
          {...fields.getInputProps('cookingMinutes')}
        />
        <NumberInput label="Serves" hideControls {...fields.getInputProps('servings')} />
      </Group>
      <Lines fields={fields} name="ingredients" label="Ingredients" />
      <Lines fields={fields} name="steps" label="Steps" />
    </Panel>
  );
}
