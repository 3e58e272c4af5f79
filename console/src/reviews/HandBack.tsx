import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconArrowBackUp } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import { ConfirmModal } from '../ui/ConfirmModal';
import { LEAVE_FREELY } from '../ui/LeaveGuard';

export function HandBack({ path, hasTyping }: { path: string; hasTyping: boolean }): ReactNode {
  const navigate = useNavigate();
  const [isAsking, asking] = useDisclosure();
  const send = (): Promise<void> =>
    api.delete(`${path}/claim`).then(() => navigate('/reviews', LEAVE_FREELY));
  const handBack = useAction({ send });

  return (
    <>
      <Button
        variant="default"
        leftSection={<IconArrowBackUp size={18} />}
        onClick={() => (hasTyping ? asking.open() : handBack.mutate())}
      >
        Hand back
      </Button>
      {isAsking && (
        <ConfirmModal
          title="Hand this result back?"
          text="It returns to the queue, without your comment and edits."
          submitLabel="Hand back"
          send={send}
          onClose={asking.close}
        />
      )}
    </>
  );
}
