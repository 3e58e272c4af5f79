import type { Plan } from '@rowan/core/plans/plan';
import type { ReactNode } from 'react';
import { ActionsCard } from './ActionsCard';
import { PausedNotice } from './PausedNotice';
import { PlanSettings } from './PlanSettings';
import { WeekCard } from './WeekCard';

export function CurrentPlan({ plan }: { plan: Plan }): ReactNode {
  return (
    <>
      {plan.status === 'paused' && <PausedNotice plan={plan} />}
      {!plan.isHeld && <WeekCard plan={plan} />}
      {plan.status === 'active' && (
        <>
          <ActionsCard plan={plan} cadence="daily" />
          <ActionsCard plan={plan} cadence="weekly" />
        </>
      )}
      <PlanSettings plan={plan} />
    </>
  );
}
