import type { Sex } from '@rowan/core/profile/profile';
import { historyBefore } from '@rowan/core/results/history';
import type { ResultSet } from '@rowan/core/results/result-set';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { pullToRefresh } from '@/services/sync';
import { formatLongDate } from '@/utils/dates';
import { Corrections } from './Corrections';
import { GpComment } from './GpComment';
import { Guidance } from './Guidance';
import { Markers } from './Markers';
import { SampleFacts } from './SampleFacts';
import { VerdictCard } from './VerdictCard';

interface Props {
  set: ResultSet;
  allSets: ResultSet[];
  sex: Sex;
}

export function ReadyResult({ set, allSets, sex }: Props): ReactNode {
  const earlier = useMemo(() => historyBefore(allSets, set.id), [allSets, set.id]);
  const newest = allSets.find(({ status }) => status === 'ready') ?? set;

  return (
    <Screen
      title={formatLongDate(set.sampledAt)}
      onRefresh={pullToRefresh}
      footer={nextStep(set, newest)}
    >
      <VerdictCard set={set} isNewest={set === newest} />
      <Corrections set={set} />
      <Markers set={set} earlier={earlier} sex={sex} />
      <GpComment set={set} />
      <Guidance set={set} />
      <SampleFacts set={set} />
    </Screen>
  );
}

/** A plan made from an earlier test could urge what a later one has made unsafe. */
function nextStep(set: ResultSet, newest: ResultSet): ReactNode {
  if (set !== newest) {
    const openNewest = (): void => router.replace(`/results/${newest.id}`);
    return <Button variant="secondary" label="See your newest result" onPress={openNewest} />;
  }
  if (set.referral === 'same_day') return null;
  return (
    <Button label="Start a plan" onPress={() => router.push(`/plans/new?resultSetId=${set.id}`)} />
  );
}
