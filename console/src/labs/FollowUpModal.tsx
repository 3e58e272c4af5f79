import { Alert, Text, Textarea } from '@mantine/core';
import { type UrgentLabValues, urgentOutcomeSchema } from '@rowan/core/lab/held-messages';
import { getMarker } from '@rowan/core/markers/catalogue';
import { formatValueWithUnit } from '@rowan/core/markers/format';
import { IconAlertTriangle } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { PhoneLink } from '../reviews/CustomerPanel';
import { Facts } from '../ui/Facts';
import { FormModal } from '../ui/FormModal';
import { useApiForm } from '../ui/useApiForm';
import { URGENT_VALUES } from './messages';

export function FollowUpModal({
  urgent,
  onClose,
}: {
  urgent: UrgentLabValues;
  onClose(): void;
}): ReactNode {
  const { id, customer, lab, values } = urgent;
  const form = useApiForm({
    schema: urgentOutcomeSchema,
    initialValues: { note: '' },
    send: (outcome) => api.post(`${URGENT_VALUES}/${id}/outcome`, outcome),
    success: 'Your follow-up has been recorded.',
    onDone: onClose,
  });
  const readings = values.map(
    (each) => `${getMarker(each.markerCode).name}: ${formatValueWithUnit(each)}`,
  );

  return (
    <FormModal title="Follow up today" submitLabel="Record" form={form} onClose={onClose}>
      <Alert color="urgent" p="sm" radius="md" icon={<IconAlertTriangle aria-hidden />}>
        {readings.map((reading) => (
          <Text key={reading} inherit fw={600}>
            {reading}
          </Text>
        ))}
      </Alert>
      {customer && (
        <Facts facts={{ Customer: customer.name, Phone: <PhoneLink phone={customer.phone} /> }} />
      )}
      <Text size="sm">
        {customer
          ? `This is not part of a finished result, and the customer cannot see it. If in doubt, confirm it with ${lab.name}.`
          : `Rowan cannot be sure whose sample this is. Call ${lab.name} to find out.`}
      </Text>
      <Textarea
        label="What you did"
        autosize
        minRows={3}
        data-autofocus
        {...form.fields.getInputProps('note')}
      />
    </FormModal>
  );
}
