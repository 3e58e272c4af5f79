import { areResultsLate } from '@rowan/core/kits/delays';
import type { ReactNode } from 'react';
import { KitNotices } from '@/components/kits/KitNotices';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { kitsStore } from '@/stores/kits';

/** For one kit, or for any. It reads the kits, as a slow lab may not have made a result set yet. */
export function LateBanner({ kitId }: { kitId?: string }): ReactNode {
  const now = useNow();
  const kits = useSynced(kitsStore)?.filter(({ id }) => !kitId || id === kitId);
  const lateKit = kits?.find((kit) => areResultsLate(kit, now));
  return lateKit && <KitNotices kit={lateKit} />;
}
