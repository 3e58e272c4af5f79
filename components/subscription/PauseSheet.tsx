import { LONGEST_PAUSE_MONTHS } from '@rowan/core/billing/actions';
import { type ReactNode, useState } from 'react';
import { Stepper } from '@/components/ui/Stepper';
import { countOf } from '@/utils/countOf';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';

export function PauseSheet(props: ActionSheetProps): ReactNode {
  const [months, setMonths] = useState(1);
  return (
    <ActionSheet
      {...props}
      request={{ action: 'pause', months, from: props.subscription.nextDispatch }}
      title="Take a break"
      message="You pay nothing while paused. A kit you've already paid for still comes."
      confirmLabel={`Pause for ${countOf(months, 'month')}`}
      doneMessage="Your subscription is paused."
    >
      <Stepper
        label="Length of pause"
        min={1}
        max={LONGEST_PAUSE_MONTHS}
        value={months}
        onChange={setMonths}
        format={(count) => countOf(count, 'month')}
      />
    </ActionSheet>
  );
}
