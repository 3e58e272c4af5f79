import type { StaffAccess } from '@rowan/core/account/account';
import type { StaffRole } from '@rowan/core/roles';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/services/clock';
import { formatDayAndTime } from '@/utils/dates';

const WHO: Record<StaffRole, string> = {
  gp: 'A GP',
  operations: 'Kit and clinic staff',
  editor: 'An editor',
  admin: 'An administrator',
};

export function StaffAccessRow({ access }: { access: StaffAccess }): ReactNode {
  const now = useNow();
  return (
    <Card flush>
      <ListRow
        icon={access.role === 'gp' ? 'medkit-outline' : 'people-outline'}
        title={access.what}
        description={`${WHO[access.role]} · ${formatDayAndTime(access.at, now)}`}
      />
    </Card>
  );
}
