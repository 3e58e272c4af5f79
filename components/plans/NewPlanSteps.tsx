import { type NewPlan, USUAL_REMINDER_TIME } from '@rowan/core/plans/inputs';
import { currentPlan, type PlanOption } from '@rowan/core/plans/plan';
import { type Goal, GOAL_NAMES } from '@rowan/core/profile/goals';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSynced } from '@/hooks/useSynced';
import { messageOf } from '@/services/apiError';
import { plansStore } from '@/stores/plans';
import { ActionsStep } from './ActionsStep';
import { GoalStep } from './GoalStep';
import { ReminderFields } from './ReminderFields';

const [GOAL_STEP, ACTIONS_STEP, REMINDER_STEP] = [1, 2, 3];

interface Props {
  options: [PlanOption, ...PlanOption[]];
  onStart: (choices: Omit<NewPlan, 'sourceResultSetId'>) => Promise<void>;
}

export function NewPlanSteps({ options, onStart }: Props): ReactNode {
  const current = currentPlan(useSynced(plansStore) ?? []);
  const [step, setStep] = useState<number>(GOAL_STEP);
  const [goal, setGoal] = useState(options[0].goal);
  const [picked, setPicked] = useState<Partial<Record<Goal, string[]>>>({});
  const [reminderTime, setReminderTime] = useState(
    current ? current.reminderTime : USUAL_REMINDER_TIME,
  );
  const [failure, setFailure] = useState<string | null>(null);

  const option = options.find((candidate) => candidate.goal === goal) ?? options[0];
  const actionCodes = option.actions
    .map(({ code }) => code)
    .filter((code) => picked[option.goal]?.includes(code) ?? true);

  const start = (): Promise<void> =>
    onStart({ goal: option.goal, actionCodes, reminderTime }).catch((error) =>
      setFailure(messageOf(error)),
    );
  const next =
    step === REMINDER_STEP
      ? { label: 'Start plan', onPress: start }
      : { label: 'Continue', onPress: () => setStep(step + 1) };

  return (
    <Screen
      title="New plan"
      progress={{ step, total: REMINDER_STEP }}
      onExit={step > GOAL_STEP ? () => setStep(step - 1) : undefined}
      footer={<Button {...next} disabled={step > GOAL_STEP && actionCodes.length === 0} />}
    >
      {step === GOAL_STEP && <GoalStep options={options} goal={option.goal} onChange={setGoal} />}
      {step === ACTIONS_STEP && (
        <ActionsStep
          option={option}
          codes={actionCodes}
          onChange={(codes) => setPicked({ ...picked, [option.goal]: codes })}
        />
      )}
      {step === REMINDER_STEP && (
        <>
          <Intro title="Would a reminder help?" message="You can change this at any time." />
          <ReminderFields time={reminderTime} onChange={setReminderTime} />
          {failure && <Notice tone="urgent" message={failure} />}
          {current && (
            <Notice
              message={`This takes the place of your current plan, “${GOAL_NAMES[current.goal]}”. What you've ticked is kept.`}
            />
          )}
        </>
      )}
    </Screen>
  );
}
