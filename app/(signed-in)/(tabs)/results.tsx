import type { ReactNode } from 'react';
import { ResultsList } from '@/components/results/ResultsList';
import { Awaiting } from '@/components/ui/Awaiting';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSynced } from '@/hooks/useSynced';
import { resultsStore } from '@/stores/results';

export default function ResultsTab(): ReactNode {
  const sets = useSynced(resultsStore);
  if (sets) return <ResultsList sets={sets} />;
  return (
    <TabScreen title="Results">
      <Awaiting store={resultsStore} />
    </TabScreen>
  );
}
