import { toCalendarDate } from '@rowan/core/calendar';
import { Fragment, type ReactNode } from 'react';
import { UnfinishedOrderCard } from '@/components/checkout/UnfinishedOrderCard';
import { ActionsCard } from '@/components/plans/ActionsCard';
import { recentlyRemoved } from '@/components/plans/recentlyRemoved';
import { RemovedNotice } from '@/components/plans/RemovedNotice';
import { PaymentFailedCard } from '@/components/subscription/PaymentFailedCard';
import { CardPair } from '@/components/ui/CardPair';
import { FirstTest } from './FirstTest';
import { KitCards } from './KitCards';
import { NextTest } from './NextTest';
import { hasSameDayResult, type HomeCard, type HomeFacts, orderCards } from './order';
import { PlanGlance } from './PlanGlance';
import { ResultSummary } from './ResultSummary';

function draw(card: HomeCard, facts: HomeFacts, leads: boolean): ReactNode {
  const { subscription, kit, plan, result, now } = facts;
  const tone = leads ? 'accent' : undefined;
  switch (card) {
    case 'build':
      return <FirstTest />;
    case 'result':
      return result && <ResultSummary label="Newest result" set={result} tinted={leads} />;
    case 'outstanding':
      return facts.outstanding.map((set) => (
        <ResultSummary key={set.id} label="An earlier result" set={set} tinted={leads} />
      ));
    case 'payment':
      return <PaymentFailedCard />;
    case 'order':
      return <UnfinishedOrderCard />;
    case 'removed':
      return <RemovedNotice actions={recentlyRemoved(plan, toCalendarDate(now))} />;
    case 'kit':
      return kit && <KitCards kit={kit} leads={leads} />;
    case 'today': {
      const hasDaily = plan?.actions.some(({ cadence }) => cadence === 'daily');
      return (
        plan && <ActionsCard plan={plan} cadence={hasDaily ? 'daily' : 'weekly'} tone={tone} />
      );
    }
    case 'glance':
      return (
        <CardPair>
          <NextTest subscription={subscription} />
          <PlanGlance plan={plan} hasResult={result !== null} isHeld={hasSameDayResult(facts)} />
        </CardPair>
      );
  }
}

export function HomeCards(facts: HomeFacts): ReactNode {
  return orderCards(facts).map((card, index) => (
    <Fragment key={card}>{draw(card, facts, index === 0)}</Fragment>
  ));
}
