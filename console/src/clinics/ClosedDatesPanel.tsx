import { Button, Group, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ClinicDetails } from '@rowan/core/clinics/clinic';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';
import { RemoveButton } from './RemoveButton';

export function ClosedDatesPanel({
  fields,
}: {
  fields: UseFormReturnType<ClinicDetails>;
}): ReactNode {
  return (
    <Panel
      title="Closed dates"
      actions={
        <Button variant="subtle" px="xs" onClick={() => fields.insertListItem('closedDates', '')}>
          Add a date
        </Button>
      }
    >
      <Text size="sm" c="dimmed">
        Bank holidays in the clinic's part of the UK are closed already.
      </Text>
      {fields.getValues().closedDates.map((_date, index) => (
        <Group key={index} align="flex-start" gap="xs">
          <TextInput
            type="date"
            aria-label={`Closed date ${index + 1}`}
            {...fields.getInputProps(`closedDates.${index}`)}
          />
          <RemoveButton
            what={`date ${index + 1}`}
            onClick={() => fields.removeListItem('closedDates', index)}
          />
        </Group>
      ))}
    </Panel>
  );
}
