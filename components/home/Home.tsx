import type { ReactNode } from 'react';
import { ContentPicks } from '@/components/content/ContentPicks';
import { currentKit } from '@/components/kits/progress';
import { Awaiting } from '@/components/ui/Awaiting';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { useCheckout } from '@/stores/checkout';
import { kitsStore } from '@/stores/kits';
import { plansStore } from '@/stores/plans';
import { currentResultsStore } from '@/stores/results';
import { subscriptionStore } from '@/stores/subscription';
import { HomeCards } from './HomeCards';
import { hasSameDayResult } from './order';

/** It never reads `resultsStore`, which grows with every test. */
export function Home(): ReactNode {
  const now = useNow();
  const subscription = useSynced(subscriptionStore);
  const kits = useSynced(kitsStore);
  const results = useSynced(currentResultsStore);
  const plans = useSynced(plansStore);
  const hasPaymentAttempt = useCheckout(({ attempt }) => Boolean(attempt));

  // Drawn as each arrived, the cards would change places under the customer's thumb.
  if (subscription === undefined) return <Awaiting store={subscriptionStore} />;
  if (kits === undefined) return <Awaiting store={kitsStore} />;
  if (results === undefined) return <Awaiting store={currentResultsStore} />;
  if (plans === undefined) return <Awaiting store={plansStore} />;

  const { newest: result, outstanding } = results;
  return (
    <>
      <HomeCards
        now={now}
        subscription={subscription}
        hasPaymentAttempt={hasPaymentAttempt}
        kit={currentKit(kits)}
        result={result}
        outstanding={outstanding}
        plan={plans[0]}
      />
      {/* Everyday reading beside an urgent value could talk someone out of getting help. */}
      {!hasSameDayResult({ result, outstanding }) && <ContentPicks />}
    </>
  );
}
