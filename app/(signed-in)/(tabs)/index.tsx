import type { ReactNode } from 'react';
import { Home } from '@/components/home/Home';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function HomeTab(): ReactNode {
  return (
    <TabScreen title="Home" onRefresh={pullToRefresh}>
      <Home />
    </TabScreen>
  );
}
