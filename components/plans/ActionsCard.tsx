import type { Plan } from '@rowan/core/plans/plan';
import { isDone } from '@rowan/core/plans/ticks';
import type { Cadence } from '@rowan/core/results/guidance';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { SPACE, type Tone } from '@/constants/theme';
import { ActionRow } from './ActionRow';
import { useToday } from './useToday';

const LABELS: Record<Cadence, string> = { daily: 'Today', weekly: 'Once this week' };

interface Props {
  plan: Plan;
  cadence: Cadence;
  tone?: Tone;
}

/** The actions of one cadence, to tick. It draws nothing if the plan has none. */
export function ActionsCard({ plan, cadence, tone }: Props): ReactNode {
  const today = useToday();
  const actions = plan.actions.filter((action) => action.cadence === cadence);
  if (actions.length === 0) return null;

  const left = actions.filter((action) => !isDone(action, today)).length;
  return (
    <FeatureCard label={`${LABELS[cadence]} · ${left ? `${left} to do` : 'all done'}`} tone={tone}>
      <View style={{ marginVertical: -SPACE.sm }}>
        {actions.map((action, index) => (
          <Fragment key={action.id}>
            {index > 0 && <Divider />}
            <ActionRow action={action} />
          </Fragment>
        ))}
      </View>
    </FeatureCard>
  );
}
