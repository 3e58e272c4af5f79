import type { Plan } from '@rowan/core/plans/plan';
import { type ReactNode, useState } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { messageOf } from '@/services/apiError';
import { setReminder } from '@/stores/plans';
import { ReminderFields } from './ReminderFields';

export function ReminderForm({ plan }: { plan: Plan }): ReactNode {
  const [time, setTime] = useState(plan.reminderTime);
  const [failure, setFailure] = useState<string | null>(null);
  const save = (): Promise<void> =>
    setReminder(plan.id, time).then(goBack, (error) => setFailure(messageOf(error)));

  return (
    <Screen title="Reminder" footer={<Button label="Save" onPress={save} />}>
      <ReminderFields time={time} onChange={setTime} />
      {failure && <Notice tone="urgent" message={failure} />}
    </Screen>
  );
}
