import type { StaffMember } from '@rowan/core/staff/staff';
import { useQuery } from '@tanstack/react-query';
import { Activity, type ReactNode, useState } from 'react';
import { api } from './api/client';
import { useToken } from './api/token';
import { Workspace } from './shell/Workspace';
import { SignIn } from './sign-in/SignIn';
import { ErrorState } from './ui/ErrorState';

/**
 * When a session ends, the workspace is hidden and not removed. Whatever was typed is still there
 * once the same person signs in again.
 */
export function App(): ReactNode {
  const token = useToken();
  const me = useQuery({
    queryKey: ['me', token],
    queryFn: () => api.get<StaffMember>('/staff/me'),
    enabled: token !== null,
  });
  const [member, setMember] = useState<StaffMember>();
  if (me.data && me.data !== member) setMember(me.data);

  return (
    <>
      {!token && <SignIn lastEmail={member?.email} />}
      {token && me.isLoadingError && <ErrorState error={me.error} onRetry={me.refetch} />}
      {member && (
        <Activity mode={me.data ? 'visible' : 'hidden'}>
          <Workspace key={`${member.id} ${member.role}`} member={member} />
        </Activity>
      )}
    </>
  );
}
