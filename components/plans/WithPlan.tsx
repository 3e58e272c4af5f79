import type { Plan } from '@rowan/core/plans/plan';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openRoute } from '@/components/navigation/openRoute';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { plansStore } from '@/stores/plans';

/** Finds the plan that the route names. */
export function WithPlan({ children }: { children: (plan: Plan) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plans = useSynced(plansStore);
  const plan = plans?.find((candidate) => candidate.id === id);
  if (plan) return children(plan);
  return (
    <Screen title="Plan">
      {plans ? (
        <EmptyState
          drawing="plan"
          title="We couldn't find that plan"
          action={{ label: 'See your plans', onPress: () => openRoute('/plan') }}
        />
      ) : (
        <Awaiting store={plansStore} />
      )}
    </Screen>
  );
}
