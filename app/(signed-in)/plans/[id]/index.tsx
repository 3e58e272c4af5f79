import type { ReactNode } from 'react';
import { PlanSummary } from '@/components/plans/PlanSummary';
import { WithPlan } from '@/components/plans/WithPlan';

export default function PastPlanScreen(): ReactNode {
  return <WithPlan>{(plan) => <PlanSummary plan={plan} />}</WithPlan>;
}
