import type { ReactNode } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function PlanTab(): ReactNode {
  return <TabScreen title="Plan" onRefresh={pullToRefresh} />;
}
