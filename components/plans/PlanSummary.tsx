import type { Plan } from '@rowan/core/plans/plan';
import { adherence } from '@rowan/core/plans/progress';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatSpan } from './formatSpan';
import { ProgressRing } from './ProgressRing';
import { RemovedNotice } from './RemovedNotice';
import { useToday } from './useToday';

function timesDone(count: number): string {
  return ['Never ticked', 'Done once', 'Done twice'][count] ?? `Done ${count} times`;
}

export function PlanSummary({ plan }: { plan: Plan }): ReactNode {
  const now = useNow();
  const { done, expected, percent } = adherence(plan, plan.startedAt, useToday());
  return (
    <Screen title={GOAL_NAMES[plan.goal]}>
      <FeatureCard label="The whole plan">
        <Row gap="md" stackForLargeText>
          <ProgressRing label="Progress over the whole plan" percent={percent} />
          <Column gap="xs" style={{ flexShrink: 1 }}>
            <Text variant="heading">{`${done} of ${expected} done`}</Text>
            <Text variant="small" color="muted">
              {formatSpan(plan, now)}
            </Text>
          </Column>
        </Row>
      </FeatureCard>
      {plan.actions.length > 0 && (
        <ListGroup
          title="What you did"
          footnote="These were chosen for your results at the time, and may not suit you now."
        >
          {plan.actions.map(({ id, text, completions }) => (
            <ListRow key={id} title={text} description={timesDone(completions.length)} />
          ))}
        </ListGroup>
      )}
      <RemovedNotice actions={plan.removedActions} />
    </Screen>
  );
}
