import { Button, SegmentedControl, Text } from '@mantine/core';
import { LAB_MESSAGES_SHOWN, type LabMessageEntry } from '@rowan/core/lab/held-messages';
import { IconChecks, IconRefresh } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { HeldMessage } from './HeldMessage';
import { MESSAGES, reportRerun, useMessages } from './messages';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'dismissed', label: 'Dismissed' },
];

const NOTHING_OPEN = {
  title: 'Nothing is held or waiting',
  text: "You'll get an email if a lab sends something that can't be applied.",
};
const NOTHING_DISMISSED = {
  title: 'Nothing has been dismissed',
  text: 'A message that you dismiss stays here, and can be run again.',
};

export function MessagesPage(): ReactNode {
  const [show, setShow] = useState('open');
  const messages = useMessages(`${MESSAGES}?show=${show}`);
  const rerunAll = useAction({
    send: () => api.post<LabMessageEntry[]>(`${MESSAGES}/rerun`),
    onDone: reportRerun,
  });

  return (
    <Page
      title="Lab messages"
      description="Results that have not reached a GP yet, and why. Values stay hidden."
      actions={
        <>
          {messages.data?.some(({ status }) => status === 'held') && (
            <Button
              variant="light"
              leftSection={<IconRefresh size={18} />}
              loading={rerunAll.isPending}
              onClick={() => rerunAll.mutate()}
            >
              Run all again
            </Button>
          )}
          <SegmentedControl aria-label="Show" data={FILTERS} value={show} onChange={setShow} />
        </>
      }
    >
      <Loaded
        query={messages}
        empty={
          <EmptyState icon={IconChecks} {...(show === 'open' ? NOTHING_OPEN : NOTHING_DISMISSED)} />
        }
      >
        {(rows) => rows.map((message) => <HeldMessage key={message.id} message={message} />)}
      </Loaded>
      {messages.data?.length === LAB_MESSAGES_SHOWN && (
        <Text c="dimmed" ta="center">
          Only the first {LAB_MESSAGES_SHOWN} are shown.
        </Text>
      )}
    </Page>
  );
}
