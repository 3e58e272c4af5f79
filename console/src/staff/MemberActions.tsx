import type { StaffMember } from '@rowan/core/staff/staff';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import { ConfirmModal } from '../ui/ConfirmModal';
import { RowButton } from '../ui/RowButton';
import { MemberModal } from './MemberModal';

export function MemberActions({ member }: { member: StaffMember }): ReactNode {
  const [task, setTask] = useState<'edit' | 'reset' | 'disable' | null>(null);
  const close = (): void => setTask(null);
  const path = `/staff/members/${member.id}`;
  const enable = useAction({
    send: () => api.patch(path, { disabled: false }),
    success: `${member.name} can sign in again.`,
  });

  return (
    <>
      {member.hasAuthenticator && (
        <RowButton onClick={() => setTask('reset')}>Reset authenticator</RowButton>
      )}
      <RowButton onClick={() => setTask('edit')}>Edit</RowButton>
      <RowButton w={68} onClick={() => (member.disabled ? enable.mutate() : setTask('disable'))}>
        {member.disabled ? 'Enable' : 'Disable'}
      </RowButton>

      {task === 'edit' && <MemberModal member={member} onClose={close} />}
      {task === 'reset' && (
        <ConfirmModal
          title={`Reset the authenticator of ${member.name}?`}
          text="Check first that the request is really theirs. They will be signed out, and will set up a new authenticator when they next sign in."
          submitLabel="Reset"
          tone="urgent"
          send={() => api.delete(`${path}/authenticator`)}
          success="The authenticator has been reset."
          onClose={close}
        />
      )}
      {task === 'disable' && (
        <ConfirmModal
          title={`Disable ${member.name}?`}
          text="They will be signed out at once. What they did stays in the audit trail, and you can enable them again."
          submitLabel="Disable"
          tone="urgent"
          send={() => api.patch(path, { disabled: true })}
          success={`${member.name} can no longer sign in.`}
          onClose={close}
        />
      )}
    </>
  );
}
