import type { ResultStatus } from '@rowan/core/results/result-set';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';

// "Ready" is not green, which would read as an all-clear.
const BADGES: Record<ResultStatus, ComponentProps<typeof Badge>> = {
  awaiting_gp: { label: 'Awaiting GP', tone: 'info', icon: 'time' },
  ready: { label: 'Ready', tone: 'neutral', icon: 'document-text' },
  retest: { label: 'Needs retest', tone: 'caution', icon: 'refresh-circle' },
};

export function StatusBadge({ status }: { status: ResultStatus }): ReactNode {
  return <Badge {...BADGES[status]} />;
}
