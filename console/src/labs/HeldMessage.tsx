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

function nextStepFor({ status, causes }: LabMessageEntry): string | undefined {
  if (status === 'waiting') return 'This clears by itself when the lab sends the rest.';
  if (status === 'held' && causes.some(({ labCode }) => !labCode)) {
    return 'Ask the lab to put this right and send it again, then dismiss this copy.';
  }
}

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
        nextStep={nextStepFor(message)}
        actions={
          <>
            {message.status !== 'dismissed' && (
              <Button variant="subtle" color="neutral" size="xs" onClick={dismissing.open}>
                Dismiss
              </Button>
            )}
            {message.status !== 'waiting' && message.kitId && (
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
