import type { Plan } from '@rowan/core/plans/plan';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { actOnPlan } from '@/stores/plans';
import { SEE_RESULTS } from './DoctorFirst';

export function PausedNotice({ plan }: { plan: Plan }): ReactNode {
  if (plan.isHeld) {
    return (
      <Notice
        tone="urgent"
        title="We've paused your plan"
        message="One of your results needs a doctor, and that comes first. You can resume once a repeat of that test no longer needs same-day care."
        action={SEE_RESULTS}
      />
    );
  }

  const resume = (): Promise<unknown> =>
    actOnPlan(plan.id, 'resume').catch((error) => toast(messageOf(error), 'urgent'));
  return (
    <Notice
      icon="pause-circle"
      title="Your plan is paused"
      message="Reminders are off, and your streak is safe."
    >
      <Button compact label="Resume plan" onPress={resume} />
    </Notice>
  );
}
