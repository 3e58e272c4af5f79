import { Checkbox, MultiSelect, SimpleGrid, Text } from '@mantine/core';
import type { ActionChoice } from '@rowan/core/content/draft';
import { PANELS } from '@rowan/core/markers/catalogue';
import { GOAL_NAMES, GOALS } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { useGet } from '../api/queries';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import type { FieldsProps } from './draft-form';

const MARKER_CHOICES = PANELS.map(({ name, markers }) => ({
  group: name,
  items: markers.map(({ code, shortName }) => ({ value: code, label: shortName })),
}));

export function AudienceFields({ fields }: FieldsProps): ReactNode {
  const actions = useGet<ActionChoice[]>('/staff/content/actions');
  return (
    <Panel title="Who it is for">
      <Text size="sm" c="dimmed">
        An item for a low result is hidden from anyone whose result is high, and the other way
        round. Put the marker in both lists if it suits either.
      </Text>
      <MultiSelect
        label="For a low result in"
        data={MARKER_CHOICES}
        searchable
        {...fields.getInputProps('whenLow')}
      />
      <MultiSelect
        label="For a high result in"
        data={MARKER_CHOICES}
        searchable
        {...fields.getInputProps('whenHigh')}
      />
      <Checkbox.Group label="For these goals" {...fields.getInputProps('goals')}>
        <SimpleGrid cols={2} spacing="xs" mt={6}>
          {GOALS.map((goal) => (
            <Checkbox key={goal} value={goal} label={GOAL_NAMES[goal]} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      <Loaded query={actions}>
        {(choices) => (
          <MultiSelect
            label="Advice it gives"
            description="Choose everything that it urges. It is hidden from anyone for whom one of these is unsafe."
            data={choices.map(({ code, text }) => ({ value: code, label: text }))}
            searchable
            {...fields.getInputProps('actions')}
          />
        )}
      </Loaded>
    </Panel>
  );
}
