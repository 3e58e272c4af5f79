import { needsDoctorToday } from '@rowan/core/results/outstanding';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSynced } from '@/hooks/useSynced';
import { currentResultsStore } from '@/stores/results';
import { subscriptionStore } from '@/stores/subscription';
import { DoctorFirst } from './DoctorFirst';

export function NoPlan(): ReactNode {
  const results = useSynced(currentResultsStore);
  const hasNeverOrdered = useSynced(subscriptionStore) === null;
  if (results === undefined) return <Awaiting store={currentResultsStore} />;
  if ([results.newest, ...results.outstanding].some(needsDoctorToday)) return <DoctorFirst />;

  if (!results.newest) {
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
