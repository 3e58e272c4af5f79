import { isLive } from '@rowan/core/billing/subscription';
import { londonDate } from '@rowan/core/calendar';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { subscriptionStore } from '@/stores/subscription';
import { formatDay } from '@/utils/dates';

/** Keeping an account ends the hold on its billing, which can mean a charge at once. */
export function NextChargeNotice(): ReactNode {
  const now = useNow();
  const subscription = useSynced(subscriptionStore);
  if (!subscription || !isLive(subscription)) return null;

  const dueOn = subscription.nextRetry ?? subscription.nextDispatch;
  const when = dueOn <= londonDate(now) ? 'today' : `on ${formatDay(dueOn, now)}`;
  return (
    <Notice
      icon="card-outline"
      title="Your subscription would carry on"
      message={`We'd take ${formatPounds(subscription.priceGbp)} for your next kit ${when}.`}
    />
  );
}
