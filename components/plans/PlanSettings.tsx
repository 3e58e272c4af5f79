import type { Plan } from '@rowan/core/plans/plan';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { actOnPlan } from '@/stores/plans';
import { formatTime } from '@/utils/dates';
import { fromReminderTime } from './reminderTime';

export function PlanSettings({ plan }: { plan: Plan }): ReactNode {
  const [isEnding, setIsEnding] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const pause = (): Promise<void> =>
    actOnPlan(plan.id, 'pause').then(
      () => toast('Paused. Resume whenever you like.'),
      (error) => toast(messageOf(error), 'urgent'),
    );
  const end = (): Promise<void> =>
    actOnPlan(plan.id, 'end').then(
      () => toast('Your plan has ended.'),
      (error) => setFailure(messageOf(error)),
    );
  function askToEnd(): void {
    setFailure(null);
    setIsEnding(true);
  }

  return (
    <>
      <ListGroup title="Manage">
        <ListRow
          icon="alarm-outline"
          title="Reminder"
          value={plan.reminderTime ? formatTime(fromReminderTime(plan.reminderTime)) : 'Off'}
          onPress={() => router.push(`/plans/${plan.id}/reminder`)}
        />
        {!plan.isHeld && (
          <ListRow
            icon="flag-outline"
            title="Choose a new goal"
            onPress={() => router.push('/plans/new')}
          />
        )}
        {plan.status === 'active' && (
          <ListRow icon="pause-outline" title="Pause plan" onPress={pause} />
        )}
        <ListRow danger icon="stop-outline" title="End plan" onPress={askToEnd} />
      </ListGroup>
      <ConfirmSheet
        danger
        visible={isEnding}
        title="End this plan?"
        message="It will move to your past plans with all that you've ticked, and can't be resumed."
        confirmLabel="End this plan"
        cancelLabel="Keep it"
        error={failure}
        onConfirm={end}
        onClose={() => setIsEnding(false)}
      />
    </>
  );
}
