import type { ResultSet } from '@rowan/core/results/result-set';
import { verdictOf } from '@rowan/core/results/verdict';
import type { ReactNode } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Intro } from '@/components/ui/Intro';
import { Screen } from '@/components/ui/Screen';
import { pullToRefresh } from '@/services/sync';
import { formatLongDate } from '@/utils/dates';
import { Corrections } from './Corrections';
import { GpComment } from './GpComment';
import { LateBanner } from './LateBanner';
import { NotReported } from './NotReported';
import { SampleFacts } from './SampleFacts';
import { StatusBadge } from './StatusBadge';
import { useFreeKitAction } from './useFreeKitAction';

const AWAITING =
  "We'll tell you when they're ready, usually within 48 hours of your sample reaching the lab. If you feel unwell, don't wait: call your own GP or NHS 111.";
const RETEST =
  "The lab couldn't get a reliable reading from this one. That says nothing about your health, good or bad.";

/** A result that is awaiting a GP, or that needs a retest. */
export function ResultWithoutValues({ set }: { set: ResultSet }): ReactNode {
  const freeKit = useFreeKitAction(set.kitId);
  const isRetest = set.status === 'retest';

  return (
    <Screen
      title={formatLongDate(set.sampledAt)}
      onRefresh={pullToRefresh}
      footer={isRetest && freeKit && <Button {...freeKit} />}
    >
      <LateBanner kitId={set.kitId} />
      <Column align="center" gap="ms">
        <Drawing name={isRetest ? 'kit' : 'tube'} />
        <StatusBadge status={set.status} />
        <Intro
          size="heading"
          align="center"
          title={verdictOf(set).headline}
          message={isRetest ? RETEST : AWAITING}
        />
      </Column>
      <Corrections set={set} />
      <NotReported set={set} />
      <GpComment set={set} />
      <SampleFacts set={set} />
    </Screen>
  );
}
