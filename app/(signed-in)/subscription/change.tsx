import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChangeTest } from '@/components/subscription/ChangeTest';
import { WithSubscription } from '@/components/subscription/WithSubscription';

export default function ChangeTestScreen(): ReactNode {
  const firstStep = useLocalSearchParams().step === '2' ? 2 : 1;
  return (
    <WithSubscription title="Change your test">
      {(subscription) => <ChangeTest subscription={subscription} firstStep={firstStep} />}
    </WithSubscription>
  );
}
