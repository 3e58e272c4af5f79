import { Radio, Stack, TextInput } from '@mantine/core';
import { newPartnerSchema, type PartnerWithKey } from '@rowan/core/lab/partners';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { FormModal } from '../ui/FormModal';
import { useApiForm } from '../ui/useApiForm';

interface Props {
  onNewKey(partner: PartnerWithKey): void;
  onClose(): void;
}

export function PartnerModal({ onNewKey, onClose }: Props): ReactNode {
  const form = useApiForm({
    schema: newPartnerSchema,
    initialValues: { name: '', role: '' },
    send: (partner) => api.post<PartnerWithKey>('/staff/partners', partner),
    onDone(added) {
      onClose();
      onNewKey(added);
    },
  });
  const { getInputProps } = form.fields;
  return (
    <FormModal title="Add a lab or shipper" submitLabel="Add" form={form} onClose={onClose}>
      <TextInput label="Name" data-autofocus {...getInputProps('name')} />
      <Radio.Group label="Kind" {...getInputProps('role')}>
        <Stack gap="sm" my="xs">
          <Radio value="lab" label="Lab" description="Receives samples and sends results." />
          <Radio
            value="shipper"
            label="Shipper"
            description="Says when kits are dispatched and delivered."
          />
        </Stack>
      </Radio.Group>
    </FormModal>
  );
}
