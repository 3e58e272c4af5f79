import type { SubscriptionStatus } from '@rowan/core/billing/subscription';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';

const BADGES = {
  active: { label: 'Active', tone: 'normal' },
  paused: { label: 'Paused', tone: 'info', icon: 'pause-circle' },
  payment_failed: { label: 'Payment failed', tone: 'urgent' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

export function StatusBadge({ status }: { status: SubscriptionStatus }): ReactNode {
  return <Badge {...BADGES[status]} />;
}
