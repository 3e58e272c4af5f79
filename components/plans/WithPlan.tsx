import type { Plan } from '@rowan/core/plans/plan';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openRoute } from '@/components/navigation/openRoute';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { useSynced } from '@/hooks/useSynced';
import { plansStore } from '@/stores/plans';

/** Finds the plan that the route names. */
export function WithPlan({ children }: { children: (plan: Plan) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plans = useSynced(plansStore);
  const plan = plans?.find((candidate) => candidate.id === id);
  if (plan) return children(plan);
  return (
    <MissingScreen
      store={plansStore}
      screenTitle="Plan"
      drawing="plan"
      title="We couldn't find that plan"
      action={{ label: 'See your plans', onPress: () => openRoute('/plan') }}
    />
  );
}
