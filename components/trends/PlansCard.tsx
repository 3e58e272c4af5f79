import { daysBetween } from '@rowan/core/calendar';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowLabel } from '@/components/ui/RowLabel';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/utils/countOf';
import { formatMonth } from '@/utils/dates';
import type { PlanInSpan } from './plansInSpan';

function describeTime({ periods }: PlanInSpan): string {
  const days = periods.reduce((sum, { from, to }) => sum + daysBetween(from, to) + 1, 0);
  const [start] = periods.map(({ from }) => formatMonth(from));
  return `${countOf(days, 'day')}, from ${start}`;
}

export function PlansCard({ plans }: { plans: PlanInSpan[] }): ReactNode {
  if (plans.length === 0) return null;
  return (
    <FeatureCard label="Your plans in this time">
      {plans.map((plan) => (
        <Row key={plan.id} accessible gap="ms">
          <RowLabel
            leading={<IconTile icon="leaf" tone="info" />}
            title={GOAL_NAMES[plan.goal]}
            description={describeTime(plan)}
          >
            <Text variant="smallStrong" color="info">
              {plan.percentDone}% done
            </Text>
          </RowLabel>
        </Row>
      ))}
      <Text variant="small" color="muted">
        Seasons, illness and medicines move results too, so a graph can't show whether a plan caused
        a change.
      </Text>
    </FeatureCard>
  );
}
