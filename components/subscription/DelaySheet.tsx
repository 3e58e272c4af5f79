import { LONGEST_DELAY_WEEKS } from '@rowan/core/billing/actions';
import { type ReactNode, useState } from 'react';
import { Stepper } from '@/components/ui/Stepper';
import { countOf } from '@/utils/countOf';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';

export function DelaySheet(props: ActionSheetProps): ReactNode {
  const [weeks, setWeeks] = useState(1);
  return (
    <ActionSheet
      {...props}
      request={{ action: 'delay', weeks, from: props.subscription.nextDispatch }}
      title="Delay your next kit"
      message="The payment moves with it."
      confirmLabel={`Delay by ${countOf(weeks, 'week')}`}
      doneMessage="Your next kit is delayed."
    >
      <Stepper
        label="Length of delay"
        min={1}
        max={LONGEST_DELAY_WEEKS}
        value={weeks}
        onChange={setWeeks}
        format={(count) => countOf(count, 'week')}
      />
    </ActionSheet>
  );
}
