import type { Subscription } from '@rowan/core/billing/subscription';
import { daysBetween, londonDate } from '@rowan/core/calendar';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { StatusBadge } from '@/components/subscription/StatusBadge';
import { Figure } from '@/components/ui/Figure';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';
import { GlanceCard, GlanceDrawing } from './GlanceCard';

const LABEL = 'Next test';

export function NextTest({ subscription }: { subscription: Subscription | null }): ReactNode {
  const now = useNow();
  if (!subscription || subscription.status === 'cancelled') {
    return (
      <GlanceCard label={LABEL} caption="Build a test" route="/builder">
        <GlanceDrawing name="kit" />
      </GlanceCard>
    );
  }

  const { status, nextDispatch, priceGbp } = subscription;
  if (status === 'payment_failed') {
    return (
      <GlanceCard label={LABEL} caption="Awaiting payment" route="/subscription">
        <GlanceDrawing name="tube" />
      </GlanceCard>
    );
  }

  const days = daysBetween(londonDate(now), nextDispatch);
  const unbrokenDay = formatDay(nextDispatch, now).replaceAll(' ', '\u00a0');
  const charge = `${formatPounds(priceGbp)} on ${unbrokenDay}`;
  return (
    <GlanceCard label={LABEL} caption={charge} route="/subscription">
      {days > 0 ? (
        <Figure
          size="display"
          align="center"
          value={String(days)}
          unit={days === 1 ? 'day' : 'days'}
        />
      ) : (
        <Figure value="Today" />
      )}
      {status === 'paused' && <StatusBadge status="paused" />}
    </GlanceCard>
  );
}
