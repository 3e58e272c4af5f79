import type { ReactNode } from 'react';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';

export function ResumeSheet(props: ActionSheetProps): ReactNode {
  return (
    <ActionSheet
      {...props}
      request={{ action: 'resume' }}
      title="End your pause"
      message="You pay nothing today."
      confirmLabel="Resume now"
      doneMessage="Your subscription is active again."
    />
  );
}
