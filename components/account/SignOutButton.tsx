import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { signOut } from '@/services/auth';
import { useWriteQueue } from '@/storage/writeQueue';

export function SignOutButton({ variant }: { variant: 'secondary' | 'quiet' }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const unsent = useWriteQueue(({ writes }) => writes.filter(({ isSent }) => !isSent).length);

  return (
    <>
      <Button label="Sign out" variant={variant} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        danger={unsent > 0}
        title="Sign out of Rowan?"
        message="Your results and downloads will be removed from this phone. Your account stays as it is."
        confirmLabel={unsent > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsAsking(false)}
      >
        {unsent > 0 && (
          <Notice
            tone="caution"
            title={
              unsent === 1 ? "1 change hasn't been sent" : `${unsent} changes haven't been sent`
            }
            message="Anything unsent is lost when you sign out. To keep it, go online first."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
