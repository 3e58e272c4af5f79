import { currentPlan } from '@rowan/core/plans/plan';
import type { ReactNode } from 'react';
import { CurrentPlan } from '@/components/plans/CurrentPlan';
import { NoPlan } from '@/components/plans/NoPlan';
import { PastPlans } from '@/components/plans/PastPlans';
import { recentlyRemoved } from '@/components/plans/recentlyRemoved';
import { RemovedNotice } from '@/components/plans/RemovedNotice';
import { useToday } from '@/components/plans/useToday';
import { Awaiting } from '@/components/ui/Awaiting';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSynced } from '@/hooks/useSynced';
import { pullToRefresh } from '@/services/sync';
import { plansStore } from '@/stores/plans';

export default function PlanTab(): ReactNode {
  const today = useToday();
  const plans = useSynced(plansStore);
  const plan = plans && currentPlan(plans);
  return (
    <TabScreen title="Plan" onRefresh={pullToRefresh}>
      {plans ? (
        <>
          <RemovedNotice actions={recentlyRemoved(plans[0], today)} />
          {plan ? <CurrentPlan key={plan.id} plan={plan} /> : <NoPlan />}
          <PastPlans plans={plans} />
        </>
      ) : (
        <Awaiting store={plansStore} />
      )}
    </TabScreen>
  );
}
