import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { standingOf } from '@/components/kits/standing';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

export function KitRow({ kit }: { kit: Kit }): ReactNode {
  const now = useNow();
  return (
    <Card flush>
      <ListRow
        icon={kit.collection === 'clinic' ? 'medkit-outline' : 'cube-outline'}
        title={standingOf(kit).label}
        description={`${kit.collection === 'clinic' ? 'Clinic' : 'Home'} kit · ${formatDay(kit.orderedAt, now)}`}
        onPress={() => router.push(`/kits/${kit.id}`)}
      />
    </Card>
  );
}
