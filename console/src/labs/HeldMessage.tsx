import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { LabMessageEntry } from '@rowan/core/lab/held-messages';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import { CodeModal } from './CodeModal';
import { DismissModal } from './DismissModal';
import { MessageCard } from './MessageCard';
import { MESSAGES, reportRerun } from './messages';

export function HeldMessage({ message }: { message: LabMessageEntry }): ReactNode {
  const [codeToMap, setCodeToMap] = useState<string | null>(null);
  const [isDismissing, dismissing] = useDisclosure();
  const rerun = useAction({
    send: () => api.post<LabMessageEntry>(`${MESSAGES}/${message.id}/rerun`),
    onDone: (after) => reportRerun([after]),
  });

  return (
    <>
      <MessageCard
        message={message}
        actions={
          <>
            {message.status !== 'dismissed' && (
              <Button variant="subtle" color="neutral" size="xs" onClick={dismissing.open}>
                Dismiss
              </Button>
            )}
            {message.status !== 'waiting' && (
              <Button
                variant="light"
                size="xs"
                loading={rerun.isPending}
                onClick={() => rerun.mutate()}
              >
                Run again
              </Button>
            )}
          </>
        }
        remedyFor={({ labCode }) =>
          labCode && (
            <Button
              variant="light"
              size="compact-sm"
              aria-label={`Map this code: ${labCode}`}
              onClick={() => setCodeToMap(labCode)}
            >
              Map this code
            </Button>
          )
        }
      />
      {codeToMap && (
        <CodeModal
          lab={message.lab}
          mapping={{ labCode: codeToMap }}
          onSaved={() => rerun.mutate()}
          onClose={() => setCodeToMap(null)}
        />
      )}
      {isDismissing && <DismissModal message={message} onClose={dismissing.close} />}
    </>
  );
}
