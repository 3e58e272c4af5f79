import { getMarker, isMarkerCode } from '@rowan/core/markers/catalogue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingResult } from '@/components/results/MissingResult';
import { MarkerHistory } from '@/components/trends/MarkerHistory';
import { useSynced } from '@/hooks/useSynced';
import { profileStore } from '@/stores/profile';
import { resultsStore } from '@/stores/results';

export default function TrendScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const sets = useSynced(resultsStore);
  const profile = useSynced(profileStore);

  if (!sets || !profile || !isMarkerCode(code)) return <MissingResult />;
  return <MarkerHistory marker={getMarker(code)} sets={sets} sex={profile.sexAtBirth} />;
}
