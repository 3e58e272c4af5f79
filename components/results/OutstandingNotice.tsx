import type { ResultSet } from '@rowan/core/results/result-set';
import { verdictOf } from '@rowan/core/results/verdict';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { formatLongDate } from '@/utils/dates';
import { VERDICT_TONES } from './tones';

/** Keeps a newer test's good news from being read as an all-clear for this one. */
export function OutstandingNotice({ set }: { set: ResultSet }): ReactNode {
  const { kind, headline } = verdictOf(set);
  return (
    <Notice
      tone={VERDICT_TONES[kind]}
      title={`Your result of ${formatLongDate(set.sampledAt)} still stands`}
      message={`${headline} If you already have, follow their advice.`}
      action={{ label: 'See that result', onPress: () => router.push(`/results/${set.id}`) }}
    />
  );
}
