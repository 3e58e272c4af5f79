import type { Plan } from '@rowan/core/plans/plan';
import { streakOf, weekProgress } from '@rowan/core/plans/progress';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ProgressRing } from './ProgressRing';
import { useToday } from './useToday';
import { WeekStrip } from './WeekStrip';

export function WeekCard({ plan }: { plan: Plan }): ReactNode {
  const today = useToday();
  const { done, expected, percent } = weekProgress(plan, today);
  const streak = streakOf(plan, today);
  return (
    <FeatureCard label="This week" tone={plan.status === 'active' ? 'accent' : undefined}>
      <Row gap="md" stackForLargeText>
        <ProgressRing label="This week's progress" percent={percent} />
        <Column gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading">{GOAL_NAMES[plan.goal]}</Text>
          <Text variant="small" color="muted">{`${done} of ${expected} done`}</Text>
          {streak > 1 && <Badge tone="caution" icon="flame" label={`${streak}-day streak`} />}
        </Column>
      </Row>
      {plan.actions.some(({ cadence }) => cadence === 'daily') && (
        <>
          <Divider />
          <WeekStrip plan={plan} today={today} />
        </>
      )}
    </FeatureCard>
  );
}
