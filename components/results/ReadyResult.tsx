import type { Sex } from '@rowan/core/profile/profile';
import { historyBefore } from '@rowan/core/results/history';
import { needsDoctorToday, outstandingResults } from '@rowan/core/results/outstanding';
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
import { OutstandingNotice } from './OutstandingNotice';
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
  const outstanding = outstandingResults(allSets);

  return (
    <Screen
      title={formatLongDate(set.sampledAt)}
      onRefresh={pullToRefresh}
      footer={nextStep(set, newest, outstanding)}
    >
      {set === newest &&
        outstanding.map((other) => <OutstandingNotice key={other.id} set={other} />)}
      <VerdictCard set={set} isCurrent={set === newest || outstanding.includes(set)} />
      <Corrections set={set} />
      <Markers set={set} earlier={earlier} sex={sex} />
      <GpComment set={set} />
      <Guidance set={set} />
      <SampleFacts set={set} />
    </Screen>
  );
}

/** A plan made from an earlier test could urge what a later one has made unsafe. */
function nextStep(set: ResultSet, newest: ResultSet, outstanding: ResultSet[]): ReactNode {
  if (set !== newest) {
    const openNewest = (): void => router.replace(`/results/${newest.id}`);
    return <Button variant="secondary" label="See your newest result" onPress={openNewest} />;
  }
  if ([set, ...outstanding].some(needsDoctorToday)) return null;
  return (
    <Button label="Start a plan" onPress={() => router.push(`/plans/new?resultSetId=${set.id}`)} />
  );
}
