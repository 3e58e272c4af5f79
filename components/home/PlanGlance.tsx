import type { Plan } from '@rowan/core/plans/plan';
import { weekProgress } from '@rowan/core/plans/progress';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ResultSet } from '@rowan/core/results/result-set';
import type { ReactNode } from 'react';
import { ProgressRing } from '@/components/plans/ProgressRing';
import { useToday } from '@/components/plans/useToday';
import { GlanceCard, GlanceDrawing } from './GlanceCard';

interface Props {
  plan: Plan | undefined;
  result: ResultSet | null;
}

function captionOf({ plan, result }: Props): string {
  if (plan?.status === 'active') return GOAL_NAMES[plan.goal];
  if (plan?.status === 'paused') return 'Paused';
  if (!result) return 'After your results';
  return result.referral === 'same_day' ? 'On hold' : 'Start a plan';
}

export function PlanGlance({ plan, result }: Props): ReactNode {
  const today = useToday();
  const isActive = plan?.status === 'active';
  return (
    <GlanceCard
      label={isActive ? 'This week' : 'Your plan'}
      caption={captionOf({ plan, result })}
      route="/plan"
    >
      {isActive ? (
        <ProgressRing
          small
          label="This week's progress"
          percent={weekProgress(plan, today).percent}
        />
      ) : (
        <GlanceDrawing name="plan" />
      )}
    </GlanceCard>
  );
}
