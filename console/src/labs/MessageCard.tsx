import { Badge, Divider, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { formatKitId } from '@rowan/core/kits/kit-id';
import type { LabMessageEntry } from '@rowan/core/lab/held-messages';
import type { Cause, LabMessageStatus } from '@rowan/core/lab/intake';
import type { ReactNode } from 'react';
import { UrgencyBadge } from '../reviews/UrgencyBadge';
import type { Tone } from '../theme';
import { Facts } from '../ui/Facts';
import { formatDayAndTime } from '../ui/format';

const STATUSES: Record<LabMessageStatus, { label: string; tone: Tone }> = {
  held: { label: 'Held', tone: 'caution' },
  waiting: { label: 'Waiting for the lab', tone: 'info' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
  applied: { label: 'Received', tone: 'neutral' },
};

interface Props {
  message: LabMessageEntry;
  actions: ReactNode;
  remedyFor?(cause: Cause): ReactNode;
  nextStep?: string;
}

export function MessageCard({ message, actions, remedyFor, nextStep }: Props): ReactNode {
  const { kitId, lab, messageId, orderId, receivedAt, dismissal, causes } = message;
  const title = kitId ? `Kit ${formatKitId(kitId)}` : 'Unknown kit';
  const { label, tone } = STATUSES[message.status];
  return (
    <Paper component="article" aria-label={title} withBorder radius="lg" p="md">
      <Stack gap="sm">
        <Group justify="space-between">
          <Group gap="sm">
            <Title order={2}>{title}</Title>
            {message.isSameDay && <UrgencyBadge urgency="same_day" />}
            <Badge color={tone}>{label}</Badge>
          </Group>
          <Group gap="xs">{actions}</Group>
        </Group>
        <Facts
          facts={{
            From: lab.name,
            Received: formatDayAndTime(receivedAt),
            "Lab's order number": kitId ? null : orderId,
            "Lab's message number": messageId,
            'Why it was dismissed': dismissal,
          }}
        />
        {causes.length > 0 && <Divider />}
        {causes.map((cause) => (
          <Group key={cause.message} gap="sm">
            <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
              {cause.message}
            </Text>
            {remedyFor?.(cause)}
          </Group>
        ))}
        {nextStep && (
          <Text size="sm" c="dimmed">
            {nextStep}
          </Text>
        )}
      </Stack>
    </Paper>
  );
}
