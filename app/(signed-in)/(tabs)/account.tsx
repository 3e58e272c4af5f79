import type { ReactNode } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function AccountTab(): ReactNode {
  return <TabScreen title="Account" onRefresh={pullToRefresh} />;
}
