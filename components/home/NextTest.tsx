import { isLive, type Subscription } from '@rowan/core/billing/subscription';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { NextTestCard } from '@/components/subscription/NextTestCard';
import { GLANCE_DRAWING_WIDTH, GlanceCard } from './GlanceCard';

export function NextTest({ subscription }: { subscription: Subscription | null }): ReactNode {
  const isUnpaid = subscription?.status === 'payment_failed';
  if (isLive(subscription) && !isUnpaid) return <NextTestCard half />;
  return (
    <GlanceCard
      label="Next test"
      caption={isUnpaid ? 'Awaiting payment' : 'Build a test'}
      onPress={() => router.push(isUnpaid ? '/subscription' : '/builder')}
    >
      <Drawing name="kit" width={GLANCE_DRAWING_WIDTH} />
    </GlanceCard>
  );
}
