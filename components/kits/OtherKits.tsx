import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { kitsStore } from '@/stores/kits';
import { formatDay } from '@/utils/dates';
import { standingOf } from './standing';

const AT_A_TIME = 6;

export function OtherKits({ kit }: { kit: Kit }): ReactNode {
  const now = useNow();
  const [shown, setShown] = useState(AT_A_TIME);
  const others = useSynced(kitsStore)?.filter(({ id }) => id !== kit.id) ?? [];
  if (others.length === 0) return null;

  return (
    <ListGroup title="Your other kits">
      {others.slice(0, shown).map((other) => (
        <ListRow
          key={other.id}
          title={formatDay(other.orderedAt, now)}
          value={standingOf(other).label}
          onPress={() => router.push(`/kits/${other.id}`)}
        />
      ))}
      {others.length > shown && (
        <ListRow title="Show earlier kits" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </ListGroup>
  );
}
