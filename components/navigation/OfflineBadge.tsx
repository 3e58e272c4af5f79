import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useConnection } from '@/services/connection';

export function OfflineBadge(): ReactNode {
  const { isOffline } = useConnection();
  return isOffline ? <Badge tone="neutral" icon="cloud-offline-outline" label="Offline" /> : null;
}
