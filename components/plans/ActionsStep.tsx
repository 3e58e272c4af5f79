import { CHOOSE_AN_ACTION } from '@rowan/core/plans/inputs';
import type { PlanOption } from '@rowan/core/plans/plan';
import { GOAL_NAMES } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Intro } from '@/components/ui/Intro';
import { Notice } from '@/components/ui/Notice';

interface Props {
  option: PlanOption;
  codes: string[];
  onChange: (codes: string[]) => void;
}

export function ActionsStep({ option: { goal, actions }, codes, onChange }: Props): ReactNode {
  const groups = [
    { label: 'Every day', members: actions.filter(({ cadence }) => cadence === 'daily') },
    { label: 'Once a week', members: actions.filter(({ cadence }) => cadence === 'weekly') },
  ].filter(({ members }) => members.length > 0);
  return (
    <>
      <Intro
        title={GOAL_NAMES[goal]}
        message="These fit your results and profile. Untick any that aren't for you."
      />
      {groups.map(({ label, members }) => (
        <ChoiceGroup<string>
          multiple
          key={label}
          label={label}
          value={codes}
          onChange={onChange}
          options={members.map(({ code, text, caution }) => ({
            value: code,
            label: text,
            description: caution ?? undefined,
          }))}
        />
      ))}
      {codes.length === 0 && <Notice tone="caution" message={CHOOSE_AN_ACTION} />}
    </>
  );
}
