import { lastRetry } from '@rowan/core/billing/schedule';
import type { Subscription } from '@rowan/core/billing/subscription';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { useSynced } from '@/hooks/useSynced';
import { messageOf } from '@/services/apiError';
import { useNow } from '@/services/clock';
import { actOnSubscription, subscriptionStore } from '@/stores/subscription';
import { formatDay } from '@/utils/dates';

function whatNext(subscription: Subscription, now: Date): string {
  const [next, last] = [subscription.nextRetry, lastRetry(subscription)].map(
    (date) => date && formatDay(date, now),
  );
  return next === last
    ? `We'll try once more on ${last}. If that fails, your subscription will end.`
    : `We'll try again on ${next}. If it's still unpaid on ${last}, your subscription will end.`;
}

/** For Home and the manager. It draws nothing unless a renewal was declined. */
export function PaymentFailedCard(): ReactNode {
  const subscription = useSynced(subscriptionStore);
  const now = useNow();
  if (subscription?.status !== 'payment_failed') return null;

  const price = formatPounds(subscription.priceGbp);
  const retry = (): Promise<void> =>
    actOnSubscription(subscription.id, { action: 'retry' }).then(
      () => toast(`You paid ${price}. We're getting your kit ready.`),
      (error) => toast(messageOf(error), 'urgent'),
    );

  return (
    <Notice
      tone="urgent"
      icon="card"
      title={`We couldn't take ${price}`}
      message={`${subscription.declineReason} ${whatNext(subscription, now)}`}
    >
      <Button compact label="Retry now" onPress={retry} />
    </Notice>
  );
}
