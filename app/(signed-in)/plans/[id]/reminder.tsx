import type { ReactNode } from 'react';
import { ReminderForm } from '@/components/plans/ReminderForm';
import { WithPlan } from '@/components/plans/WithPlan';

export default function ReminderScreen(): ReactNode {
  return <WithPlan>{(plan) => <ReminderForm plan={plan} />}</WithPlan>;
}
