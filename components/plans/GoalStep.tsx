import type { PlanOption } from '@rowan/core/plans/plan';
import { type Goal, GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { GOAL_ICONS } from '@/components/profile/GoalsField';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Intro } from '@/components/ui/Intro';

interface Props {
  options: PlanOption[];
  goal: Goal;
  onChange: (goal: Goal) => void;
}

export function GoalStep({ options, goal: chosen, onChange }: Props): ReactNode {
  const groups = [
    { label: 'Suggested for you', members: options.filter(({ reason }) => reason) },
    { label: 'More goals', members: options.filter(({ reason }) => !reason) },
  ].filter(({ members }) => members.length > 0);
  return (
    <>
      <Intro title="Choose a goal" message="One at a time is easiest to keep up." />
      {groups.map(({ label, members }) => (
        <ChoiceGroup
          key={label}
          label={label}
          value={chosen}
          onChange={onChange}
          options={members.map(({ goal, reason }) => ({
            value: goal,
            label: GOAL_NAMES[goal],
            icon: GOAL_ICONS[goal],
            description: reason ?? undefined,
          }))}
        />
      ))}
    </>
  );
}
