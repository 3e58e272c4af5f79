import type { Device } from '@rowan/core/account/account';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { api } from '@/services/api';
import { messageOf, nullIfNotFound } from '@/services/apiError';

export type SignOutTarget = Device | 'others';

interface Props {
  target: SignOutTarget;
  onSignedOut: () => Promise<void>;
  onClose: () => void;
}

function endSessionsOf(target: SignOutTarget): Promise<unknown> {
  if (target === 'others') return api.post('/account/devices/sign-out-others');
  // A device that has signed itself out meanwhile is just what was asked for.
  return api.delete(`/account/devices/${target.id}`).catch(nullIfNotFound);
}

export function SignOutDeviceSheet({ target, onSignedOut, onClose }: Props): ReactNode {
  const [error, setError] = useState<string | null>(null);
  const name = target === 'others' ? 'all other devices' : (target.name ?? 'that device');

  return (
    <ConfirmSheet
      visible
      danger
      title={`Sign out ${name}?`}
      message="Access ends straight away. Anything saved on a device is wiped the next time Rowan goes online there."
      confirmLabel="Sign out"
      error={error}
      onConfirm={() =>
        endSessionsOf(target)
          .then(onSignedOut)
          .then(onClose, (failure) => setError(messageOf(failure)))
      }
      onClose={onClose}
    />
  );
}
