import { Badge, Button, Group, Stack, Text, Title } from '@mantine/core';
import {
  type Delay,
  DISPATCH_HOURS,
  IN_THE_POST_HOURS,
  MOST_OVERDUE_LISTED,
  type OverdueKit,
} from '@rowan/core/kits/delays';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { RESULTS_TARGET_HOURS } from '@rowan/core/reviews/review';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { ConfirmModal } from '../ui/ConfirmModal';
import { DataTable } from '../ui/DataTable';
import { formatDayAndTime } from '../ui/format';

const formatWait = (hours: number): string =>
  hours < 72 ? `${hours} hours` : `${Math.floor(hours / 24)} days`;

const SECTIONS: Record<Delay, { title: string; since: string; holder: string; canBeLost?: true }> =
  {
    not_released: {
      title: `No results after ${formatWait(RESULTS_TARGET_HOURS)}`,
      since: 'Received',
      holder: 'The lab',
    },
    not_received: {
      title: `Not at the lab after ${formatWait(IN_THE_POST_HOURS)}`,
      since: 'Sent',
      holder: 'The post',
      canBeLost: true,
    },
    not_delivered: {
      title: `Not delivered after ${formatWait(IN_THE_POST_HOURS)}`,
      since: 'Dispatched',
      holder: 'The post',
      canBeLost: true,
    },
    not_dispatched: {
      title: `Not dispatched after ${formatWait(DISPATCH_HOURS)}`,
      since: 'Ordered',
      holder: 'The shipper',
    },
  };

export function DelaySection({ delay, kits }: { delay: Delay; kits: OverdueKit[] }): ReactNode {
  const [lostId, setLostId] = useState<string | null>(null);
  const { title, since, holder, canBeLost } = SECTIONS[delay];
  if (kits.length === 0) return null;

  const markAsLost = ({ id }: OverdueKit): ReactNode => (
    <Button variant="default" size="xs" onClick={() => setLostId(id)}>
      Mark as lost
    </Button>
  );
  return (
    <Stack gap="xs">
      <Group gap="xs">
        <Title order={2}>{title}</Title>
        <Badge color="caution">
          {kits.length < MOST_OVERDUE_LISTED ? kits.length : `The oldest ${kits.length}`}
        </Badge>
      </Group>
      <DataTable
        label={title}
        rows={kits}
        rowKey={({ id }) => id}
        columns={{
          Kit: ({ id }) => (
            <Text inherit fw={600}>
              {formatKitId(id)}
            </Text>
          ),
          Collection: ({ collection }) => (collection === 'home' ? 'Home' : 'Clinic'),
          [since]: (kit) => formatDayAndTime(kit.since),
          Waited: ({ hoursWaiting }) => formatWait(hoursWaiting),
          'Waiting on': ({ status }) => (status === 'awaiting_gp' ? 'A GP' : holder),
        }}
        actions={(kit) => canBeLost && markAsLost(kit)}
        layout="fixed"
      />
      {lostId && (
        <ConfirmModal
          title={`Mark ${formatKitId(lostId)} as lost?`}
          text="The customer is told, and can order a free replacement. If the kit turns up, it carries on as usual."
          submitLabel="Mark as lost"
          send={() => api.post(`/staff/kits/${lostId}/lost`)}
          success="The customer has been told."
          onClose={() => setLostId(null)}
        />
      )}
    </Stack>
  );
}
