import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPlanFlow } from '@/components/plans/NewPlanFlow';
import { NoPlan } from '@/components/plans/NoPlan';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { currentResultsStore } from '@/stores/results';

export default function NewPlanScreen(): ReactNode {
  const newest = useSynced(currentResultsStore)?.newest;
  const { resultSetId = newest?.id } = useLocalSearchParams<{ resultSetId?: string }>();
  if (resultSetId) return <NewPlanFlow resultSetId={resultSetId} />;
  return (
    <Screen title="New plan">
      <NoPlan />
    </Screen>
  );
}
