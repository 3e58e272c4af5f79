import type { ReactNode } from 'react';
import { AccountRows } from '@/components/account/AccountRows';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { pullToRefresh } from '@/services/sync';

export default function AccountTab(): ReactNode {
  return (
    <TabScreen title="Account" onRefresh={pullToRefresh}>
      <ProfileCard />
      <AccountRows />
      <SignOutButton variant="secondary" />
    </TabScreen>
  );
}
