import { Button, Center, Text } from '@mantine/core';
import { AUDIT_ACTIONS } from '@rowan/core/audit';
import type { AuditEntry, AuditPage as TrailPage } from '@rowan/core/staff/audit-trail';
import { ROLE_NAMES } from '@rowan/core/staff/staff';
import { IconHistory } from '@tabler/icons-react';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { formatDate, formatTime } from '../ui/format';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { AuditFilters, type Filters } from './AuditFilters';

const COLUMNS: Record<string, (entry: AuditEntry) => ReactNode> = {
  When: ({ at }) => `${formatDate(at)}, ${formatTime(at)}`,
  Who: ({ staffName }) => (
    <Text inherit fw={600}>
      {staffName}
    </Text>
  ),
  Role: ({ role }) => ROLE_NAMES[role],
  Action: ({ action }) => AUDIT_ACTIONS[action],
  About: ({ customerEmail, subject }) => customerEmail ?? subject ?? 'A deleted account',
};

export function AuditPage(): ReactNode {
  const [filters, setFilters] = useState<Filters>({});
  const trail = useInfiniteQuery({
    queryKey: ['/staff/audit', filters],
    queryFn: ({ pageParam }) =>
      api.get<TrailPage>(`/staff/audit?${new URLSearchParams(pageParam)}`),
    initialPageParam: filters,
    getNextPageParam: ({ next }): Filters | null =>
      next ? { ...filters, before: String(next) } : null,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });

  return (
    <Page title="Audit trail" description="What staff have read and changed, newest first.">
      <AuditFilters onApply={setFilters} />
      <Loaded
        query={trail}
        empty={
          <EmptyState
            icon={IconHistory}
            title="Nothing recorded"
            text="No entry matches. Try fewer filters."
          />
        }
      >
        {(entries) => (
          <DataTable label="Audit trail" rows={entries} rowKey={({ id }) => id} columns={COLUMNS} />
        )}
      </Loaded>
      {trail.hasNextPage && (
        <Center>
          <Button
            variant="light"
            loading={trail.isFetchingNextPage}
            onClick={() => trail.fetchNextPage()}
          >
            Show older entries
          </Button>
        </Center>
      )}
    </Page>
  );
}
