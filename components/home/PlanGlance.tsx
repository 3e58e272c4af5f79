import type { Plan } from '@rowan/core/plans/plan';
import { weekProgress } from '@rowan/core/plans/progress';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { ProgressRing } from '@/components/plans/ProgressRing';
import { useToday } from '@/components/plans/useToday';
import { GlanceCard, GlanceDrawing } from './GlanceCard';

interface Props {
  plan: Plan | undefined;
  hasResult: boolean;
  isHeld: boolean;
}

function captionOf({ plan, hasResult, isHeld }: Props): string {
  if (plan?.status === 'active') return GOAL_NAMES[plan.goal];
  if (plan?.status === 'paused') return 'Paused';
  if (!hasResult) return 'After your results';
  return isHeld ? 'On hold' : 'Start a plan';
}

export function PlanGlance(props: Props): ReactNode {
  const { plan } = props;
  const today = useToday();
  const isActive = plan?.status === 'active';
  return (
    <GlanceCard
      label={isActive ? 'This week' : 'Your plan'}
      caption={captionOf(props)}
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
