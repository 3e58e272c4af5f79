import type { NewPlan } from '@rowan/core/plans/inputs';
import type { PlanOption } from '@rowan/core/plans/plan';
import type { ReactNode } from 'react';
import { openRoute } from '@/components/navigation/openRoute';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { useFetched } from '@/hooks/useFetched';
import { isRefusal } from '@/services/apiError';
import { startPlan } from '@/stores/plans';
import { DoctorFirst } from './DoctorFirst';
import { NewPlanSteps } from './NewPlanSteps';

export function NewPlanFlow({ resultSetId }: { resultSetId: string }): ReactNode {
  const path = `/plans/options?resultSetId=${encodeURIComponent(resultSetId)}`;
  const { data, error, reload } = useFetched<PlanOption[]>(path);

  async function start(choices: Omit<NewPlan, 'sourceResultSetId'>): Promise<void> {
    try {
      await startPlan({ ...choices, sourceResultSetId: resultSetId });
      openRoute('/plan');
    } catch (failure) {
      if (!isRefusal(failure)) throw failure;
      toast(failure.message, 'caution');
      await reload();
    }
  }

  const [first, ...others] = data ?? [];
  // The key starts the steps again if the options change, so nothing is started unseen.
  if (first)
    return <NewPlanSteps key={JSON.stringify(data)} options={[first, ...others]} onStart={start} />;
  return (
    <Screen title="New plan">
      {data ? <DoctorFirst /> : <Pending error={error} onRetry={reload} />}
    </Screen>
  );
}
