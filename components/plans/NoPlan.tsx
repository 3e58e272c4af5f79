import { needsDoctorToday } from '@rowan/core/results/outstanding';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSynced } from '@/hooks/useSynced';
import { latestResultStore, outstandingResultsStore } from '@/stores/results';
import { subscriptionStore } from '@/stores/subscription';
import { DoctorFirst } from './DoctorFirst';

export function NoPlan(): ReactNode {
  const result = useSynced(latestResultStore);
  const outstanding = useSynced(outstandingResultsStore) ?? [];
  const hasNeverOrdered = useSynced(subscriptionStore) === null;
  if (result === undefined) return <Awaiting store={latestResultStore} />;
  if ([result, ...outstanding].some(needsDoctorToday)) return <DoctorFirst />;

  if (!result) {
    const build = { label: 'Build your first test', onPress: () => router.push('/builder') };
    return (
      <EmptyState
        drawing="plan"
        title="Your plan appears after your first results"
        message="We'll turn them into a few small things to do each day."
        action={hasNeverOrdered ? build : undefined}
      />
    );
  }
  return (
    <EmptyState
      drawing="plan"
      title="Turn your results into a plan"
      message="Choose a goal, and we'll suggest a few small things to do each day."
      action={{ label: 'Start a plan', onPress: () => router.push('/plans/new') }}
    />
  );
}
