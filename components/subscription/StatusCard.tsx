import type { Subscription } from '@rowan/core/billing/subscription';
import { howOften } from '@rowan/core/billing/wording';
import { formatPounds } from '@rowan/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { kitsStore } from '@/stores/kits';
import { formatDay } from '@/utils/dates';
import { StatusBadge } from './StatusBadge';

function describe(subscription: Subscription, now: Date): { headline: string; detail: string } {
  const { status, pausedUntil, declineReason } = subscription;
  const price = formatPounds(subscription.priceGbp);

  if (status === 'cancelled') {
    const cause = declineReason
      ? "Your subscription ended because we couldn't take a payment. "
      : '';
    return {
      headline: 'None planned',
      detail: `${cause}You won't be charged again, and your results stay in the app.`,
    };
  }
  if (status === 'payment_failed') {
    return { headline: 'On hold', detail: `We'll send it as soon as ${price} is paid.` };
  }
  const pause = pausedUntil ? ` Your pause ends on ${formatDay(pausedUntil, now)}.` : '';
  return {
    headline: formatDay(subscription.nextDispatch, now),
    detail: `You pay ${price} when it's sent, then ${howOften(subscription.frequencyMonths)}.${pause}`,
  };
}

export function StatusCard({ subscription }: { subscription: Subscription }): ReactNode {
  const { headline, detail } = describe(subscription, useNow());
  const comingKit = useSynced(kitsStore)?.find(({ status }) => status === 'ordered');
  return (
    <FeatureCard label="Next kit" tone={subscription.status === 'active' ? 'accent' : undefined}>
      <Row justify="space-between" wrap>
        <Text variant="title">{headline}</Text>
        <StatusBadge status={subscription.status} />
      </Row>
      <Text variant="small" color="muted">
        {detail}
      </Text>
      {comingKit && (
        <TextButton
          label="Track the kit that's already ordered"
          onPress={() => router.push(`/kits/${comingKit.id}`)}
        />
      )}
    </FeatureCard>
  );
}
