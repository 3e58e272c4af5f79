import type { ReactNode } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function ContentTab(): ReactNode {
  return <TabScreen title="Content" onRefresh={pullToRefresh} />;
}
