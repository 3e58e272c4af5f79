import { Badge, Button, Group, Text } from '@mantine/core';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { QUEUE_ROWS_SHOWN, type QueuedReview } from '@rowan/core/reviews/review';
import { IconArrowRight, IconChecks } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useGet } from '../api/queries';
import { UrgentValuesNotice } from '../labs/UrgentValuesNotice';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { formatDayAndTime } from '../ui/format';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { isOpenToMe, pageOf, QUEUE } from './queue';
import { TimeLeft } from './TimeLeft';
import { UrgencyBadge } from './UrgencyBadge';

const REFRESH_MS = 20_000;

function holderOf({ claim }: QueuedReview): ReactNode {
  if (!claim)
    return (
      <Text inherit c="dimmed">
        Nobody yet
      </Text>
    );
  if (claim.isMine) return 'You';
  return claim.isStale ? `${claim.gpName} (idle)` : claim.gpName;
}

const COLUMNS: Record<string, (review: QueuedReview) => ReactNode> = {
  Urgency: ({ urgency }) => <UrgencyBadge urgency={urgency} />,
  Kit: ({ kitId, isCorrection }) => (
    <Group gap="xs" fw={600}>
      {formatKitId(kitId)}
      {isCorrection && <Badge color="caution">Correction</Badge>}
    </Group>
  ),
  'Time left': ({ minutesLeft }) => <TimeLeft minutes={minutesLeft} />,
  'Waiting since': ({ waitingSince }) => formatDayAndTime(waitingSince),
  With: holderOf,
};

function openButton(review: QueuedReview): ReactNode {
  if (!isOpenToMe(review)) return null;
  const label = review.claim?.isMine === false ? 'Take over' : 'Review';
  return (
    <Button
      component={Link}
      to={pageOf(review)}
      variant="light"
      size="xs"
      aria-label={`${label} ${formatKitId(review.kitId)}`}
    >
      {label}
    </Button>
  );
}

function summaryOf(count = 0): string {
  const order = 'The most urgent come first, then those with least time left.';
  if (count === 0) return order;
  return `${count}${count === QUEUE_ROWS_SHOWN ? ' or more' : ''} waiting. ${order}`;
}

export function QueuePage(): ReactNode {
  const queue = useGet<QueuedReview[]>(QUEUE, { refetchInterval: REFRESH_MS, gcTime: 0 });
  const next = queue.data?.find(isOpenToMe);
  return (
    <Page
      title="Review queue"
      description={summaryOf(queue.data?.length)}
      actions={
        next && (
          <Button component={Link} to={pageOf(next)} rightSection={<IconArrowRight size={18} />}>
            Review next
          </Button>
        )
      }
    >
      <UrgentValuesNotice />
      <Loaded
        query={queue}
        empty={
          <EmptyState
            icon={IconChecks}
            title="Nothing to review"
            text="New results appear here as the lab sends them. You'll get an email if one can't wait."
          />
        }
      >
        {(rows) => (
          <DataTable
            label="Results waiting for a GP"
            rows={rows}
            rowKey={({ resultSetId }) => resultSetId}
            columns={COLUMNS}
            actions={openButton}
          />
        )}
      </Loaded>
    </Page>
  );
}
