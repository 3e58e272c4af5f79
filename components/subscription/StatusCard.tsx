import type { Subscription } from '@rowan/core/billing/subscription';
import { howOften } from '@rowan/core/billing/wording';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

const BADGES = {
  active: { label: 'Active', tone: 'normal' },
  paused: { label: 'Paused', tone: 'info', icon: 'pause-circle' },
  payment_failed: { label: 'Payment failed', tone: 'urgent' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

function describe(subscription: Subscription, now: Date): { headline: string; detail: string } {
  const { status, pausedUntil, declineReason } = subscription;
  const price = formatPounds(subscription.priceGbp);

  if (status === 'cancelled') {
    const cause = declineReason
      ? 'Your subscription ended because we couldn’t take a payment. '
      : '';
    return {
      headline: 'None planned',
      detail: `${cause}You won’t be charged again, and your results stay in the app.`,
    };
  }
  if (status === 'payment_failed') {
    return { headline: 'On hold', detail: `We’ll send it as soon as ${price} is paid.` };
  }
  const pause = pausedUntil ? `Paused until ${formatDay(pausedUntil, now)}. ` : '';
  return {
    headline: formatDay(subscription.nextDispatch, now),
    detail: `${pause}You pay ${price} when it’s sent, then ${howOften(subscription.frequencyMonths)}.`,
  };
}

export function StatusCard({ subscription }: { subscription: Subscription }): ReactNode {
  const { headline, detail } = describe(subscription, useNow());
  return (
    <FeatureCard label="Next kit" tone={subscription.status === 'active' ? 'accent' : undefined}>
      <Row justify="space-between" wrap>
        <Text variant="title">{headline}</Text>
        <Badge {...BADGES[subscription.status]} />
      </Row>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </FeatureCard>
  );
}
