import { Text, TextInput } from '@mantine/core';
import {
  dismissalSchema,
  type LabMessageEntry,
  UNMATCHED_MESSAGE_DAYS,
} from '@rowan/core/lab/held-messages';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { FormModal } from '../ui/FormModal';
import { useApiForm } from '../ui/useApiForm';
import { MESSAGES } from './messages';

function consequenceFor({ kitId, status }: LabMessageEntry): string {
  if (!kitId) {
    return `Its results will not be used. It is deleted ${UNMATCHED_MESSAGE_DAYS} days after it arrived.`;
  }
  return status === 'waiting'
    ? 'The results so far are kept, and go to a GP if the lab sends the rest.'
    : 'Its results will not be used. You can still run it again from the dismissed list.';
}

export function DismissModal({
  message,
  onClose,
}: {
  message: LabMessageEntry;
  onClose(): void;
}): ReactNode {
  const form = useApiForm({
    schema: dismissalSchema,
    initialValues: { reason: '' },
    send: (dismissal) => api.post(`${MESSAGES}/${message.id}/dismiss`, dismissal),
    success: 'The message has been dismissed.',
    onDone: onClose,
  });
  return (
    <FormModal
      title="Dismiss this message?"
      submitLabel="Dismiss"
      tone="urgent"
      form={form}
      onClose={onClose}
    >
      <Text>{consequenceFor(message)}</Text>
      <TextInput
        label="Reason"
        description="Leave out names and values."
        data-autofocus
        {...form.fields.getInputProps('reason')}
      />
    </FormModal>
  );
}
