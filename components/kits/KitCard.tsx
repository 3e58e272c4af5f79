import { areResultsLate } from '@rowan/core/kits/delays';
import { freeKitOffer } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { StepProgress } from '@/components/ui/StepProgress';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/services/clock';
import { describeBestTime } from './bestTime';
import { KitHeadline } from './KitHeadline';
import { RESULTS_ARE_LATE } from './KitNotices';
import { milestonesOf } from './milestones';
import { awaitsFingerPrick } from './progress';

function newsOf(kit: Kit, now: Date): string | undefined {
  if (areResultsLate(kit, now)) return `${RESULTS_ARE_LATE}.`;
  if (freeKitOffer(kit)?.kind === 'repeat')
    return "You can repeat what the lab couldn't test, free.";
  if (kit.status !== 'delivered' || !awaitsFingerPrick(kit)) return undefined;
  const { day, hours } = describeBestTime(kit, now);
  return `${day}, ${hours}, is the best time to collect your sample.`;
}

/** A kit at a glance, which opens its tracker. */
export function KitCard({ kit, tone }: { kit: Kit; tone?: Tone }): ReactNode {
  const now = useNow();
  const milestones = milestonesOf(kit);
  const stepsDone = milestones.findIndex(({ state }) => state === 'next');
  return (
    <FeatureCard label="Your kit" tone={tone} onPress={() => router.push(`/kits/${kit.id}`)}>
      <KitHeadline kit={kit} message={newsOf(kit, now)} />
      {stepsDone > 0 && <StepProgress step={stepsDone} total={milestones.length} />}
    </FeatureCard>
  );
}
