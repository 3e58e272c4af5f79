import type { ReactNode } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function ResultsTab(): ReactNode {
  return <TabScreen title="Results" onRefresh={pullToRefresh} />;
}
