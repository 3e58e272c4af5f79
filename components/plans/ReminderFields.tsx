import { USUAL_REMINDER_TIME } from '@rowan/core/plans/inputs';
import type { ReactNode } from 'react';
import { PushPermissionCard } from '@/components/notifications/PushPermissionCard';
import { DateField } from '@/components/ui/DateField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { fromReminderTime, toReminderTime } from './reminderTime';

interface Props {
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderFields({ time, onChange }: Props): ReactNode {
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="alarm-outline"
          title="Remind me each day"
          description="Only if something is left to do"
          value={time !== null}
          onChange={(isOn) => onChange(isOn ? USUAL_REMINDER_TIME : null)}
        />
      </ListGroup>
      {time !== null && (
        <>
          <DateField
            mode="time"
            label="Reminder time"
            hint="UK time"
            value={fromReminderTime(time)}
            onChange={(date) => onChange(toReminderTime(date))}
          />
          <PushPermissionCard
            title="Let reminders reach you"
            reason="Until notifications are on, reminders wait in your inbox."
          />
        </>
      )}
    </>
  );
}
