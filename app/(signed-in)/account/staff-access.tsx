import type { StaffAccess } from '@rowan/core/account/account';
import type { ReactNode } from 'react';
import { StaffAccessRow } from '@/components/account/StaffAccessRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFetched } from '@/hooks/useFetched';

export default function StaffAccessScreen(): ReactNode {
  const { data, error, reload } = useFetched<StaffAccess[]>('/account/staff-access');
  const empty = (
    <EmptyState
      drawing="sprig"
      title="Nobody yet"
      message="When a GP or anyone else at Rowan opens your records, it will be listed here."
    />
  );

  return (
    <Screen
      title="Who has seen my data"
      onRefresh={reload}
      list={{
        data,
        keyExtractor: ({ id }) => String(id),
        renderItem: ({ item }) => <StaffAccessRow access={item} />,
        ListEmptyComponent: data ? empty : <Pending error={error} onRetry={reload} />,
      }}
    >
      {data?.length ? (
        <Text color="muted">
          Each time someone at Rowan opened your records. Only GPs can see your results.
        </Text>
      ) : null}
    </Screen>
  );
}
