import { Alert, Badge, Button, Group, Radio, Stack, Text, Textarea } from '@mantine/core';
import { contactSchema } from '@rowan/core/reviews/decisions';
import type { Contact, Review } from '@rowan/core/reviews/review';
import { IconPhone } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../api/client';
import { formatDayAndTime } from '../ui/format';
import { Panel } from '../ui/Panel';
import { Refusal } from '../ui/Refusal';
import { useApiForm } from '../ui/useApiForm';
import { PhoneLink } from './CustomerPanel';
import type { Claim } from './useClaim';

const callSchema = contactSchema
  .pick({ note: true })
  .extend({ reached: z.stringbool('Choose how the call went.') });

interface Props {
  review: Review;
  claim: Claim;
}

export function ContactPanel({ review, claim }: Props): ReactNode {
  return (
    <Panel title="Contact">
      {review.needsContact && (
        <Alert color="urgent" p="sm" radius="md" icon={<IconPhone aria-hidden />}>
          <Text inherit fw={600}>
            Call <PhoneLink phone={review.customer.phone} /> today. This can't be released until you
            have spoken to the customer.
          </Text>
        </Alert>
      )}
      {review.contacts.map((contact) => (
        <PastCall key={contact.at} {...contact} />
      ))}
      {review.needsContact && <CallForm review={review} claim={claim} />}
    </Panel>
  );
}

function PastCall({ at, gpName, reached, note }: Contact): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <Badge color={reached ? 'normal' : 'caution'}>{reached ? 'Spoke' : 'Not reached'}</Badge>
      <div>
        <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
          {note}
        </Text>
        <Text size="xs" c="dimmed">
          {gpName}, {formatDayAndTime(at)}
        </Text>
      </div>
    </Group>
  );
}

function CallForm({ review: { revision }, claim }: Props): ReactNode {
  const form = useApiForm({
    schema: callSchema,
    initialValues: { note: '', reached: '' },
    send: (call) => api.post(`${claim.path}/contact`, { revision, ...call }),
    onDone() {
      form.fields.reset();
      claim.renew();
    },
    onRefused: claim.renewAfter,
  });
  return (
    <form onSubmit={form.submit} noValidate>
      <Stack gap="sm">
        <Textarea label="Call note" autosize minRows={2} {...form.fields.getInputProps('note')} />
        <Refusal message={form.refusal} />
        <Group justify="space-between">
          <Radio.Group label="How the call went" {...form.fields.getInputProps('reached')}>
            <Group my={4}>
              <Radio value="true" label="I spoke to them" />
              <Radio value="false" label="No answer: tell them I'm trying" />
            </Group>
          </Radio.Group>
          <Button type="submit" loading={form.isSending}>
            Record the call
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
