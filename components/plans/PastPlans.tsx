import type { Plan } from '@rowan/core/plans/plan';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { GOAL_ICONS } from '@/components/profile/GoalsField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/services/clock';
import { formatSpan } from './formatSpan';

const AT_A_TIME = 5;

export function PastPlans({ plans }: { plans: Plan[] }): ReactNode {
  const now = useNow();
  const [shown, setShown] = useState(AT_A_TIME);
  const past = plans.filter(({ status }) => status === 'ended');
  if (past.length === 0) return null;

  return (
    <ListGroup title="Past plans">
      {past.slice(0, shown).map((plan) => (
        <ListRow
          key={plan.id}
          icon={GOAL_ICONS[plan.goal]}
          title={GOAL_NAMES[plan.goal]}
          description={formatSpan(plan, now)}
          onPress={() => router.push(`/plans/${plan.id}`)}
        />
      ))}
      {past.length > shown && (
        <ListRow title="Show earlier plans" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </ListGroup>
  );
}
