import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { FormModal } from './FormModal';
import type { Submission } from './useApiForm';

/** Options for `navigate`, once the typing has been saved. */
export const LEAVE_FREELY = { state: 'saved' };

/** Asks before a link, the Back button or closing the tab throws typing away. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      when && (historyAction === 'POP' || nextLocation.state !== LEAVE_FREELY.state),
  );
  useBeforeUnload((event) => {
    if (when) event.preventDefault();
  });
  if (blocker.state !== 'blocked') return null;

  const leaving: Submission = {
    submit(event) {
      event?.preventDefault();
      blocker.proceed();
    },
    isSending: false,
    refusal: null,
  };
  return (
    <FormModal
      title="Leave this page?"
      submitLabel="Leave"
      tone="urgent"
      form={leaving}
      onClose={blocker.reset}
    >
      <Text>What you have typed here will be lost.</Text>
    </FormModal>
  );
}
