import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingResult } from '@/components/results/MissingResult';
import { ReadyResult } from '@/components/results/ReadyResult';
import { ResultWithoutValues } from '@/components/results/ResultWithoutValues';
import { useSynced } from '@/hooks/useSynced';
import { profileStore } from '@/stores/profile';
import { resultsStore } from '@/stores/results';

export default function ResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sets = useSynced(resultsStore) ?? [];
  const profile = useSynced(profileStore);
  const set = sets.find((candidate) => candidate.id === id);

  if (!set || !profile) return <MissingResult />;
  if (set.status !== 'ready') return <ResultWithoutValues set={set} />;
  return <ReadyResult set={set} allSets={sets} sex={profile.sexAtBirth} />;
}
