import type { ReactNode } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function HomeTab(): ReactNode {
  return <TabScreen title="Home" onRefresh={pullToRefresh} />;
}
