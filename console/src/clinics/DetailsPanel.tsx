import { Checkbox, Group, NumberInput, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ClinicDetails } from '@rowan/core/clinics/clinic';
import type { ReactNode } from 'react';
import { Panel } from '../ui/Panel';

export function DetailsPanel({ fields }: { fields: UseFormReturnType<ClinicDetails> }): ReactNode {
  const { getInputProps } = fields;
  return (
    <Panel title="Details">
      <TextInput label="Name" {...getInputProps('name')} />
      <TextInput label="Address line 1" {...getInputProps('address.line1')} />
      <TextInput label="Address line 2 (optional)" {...getInputProps('address.line2')} />
      <Group grow align="flex-start">
        <TextInput label="Town or city" {...getInputProps('address.town')} />
        <TextInput label="Postcode" {...getInputProps('address.postcode')} />
      </Group>
      <Group grow align="flex-start">
        <NumberInput hideControls label="Minutes a slot" {...getInputProps('slotMinutes')} />
        <NumberInput hideControls label="Places in each slot" {...getInputProps('capacity')} />
      </Group>
      <Checkbox
        mt={4}
        label="Open"
        description="Customers can't find or book a clinic that is closed."
        {...getInputProps('isOpen', { type: 'checkbox' })}
      />
    </Panel>
  );
}
