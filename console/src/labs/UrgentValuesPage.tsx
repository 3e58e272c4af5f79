import { Button } from '@mantine/core';
import type { UrgentLabValues } from '@rowan/core/lab/held-messages';
import { IconChecks } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useAction } from '../api/queries';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { FollowUpModal } from './FollowUpModal';
import { MessageCard } from './MessageCard';
import { URGENT_VALUES, useMessages } from './messages';

export function UrgentValuesPage(): ReactNode {
  const messages = useMessages(URGENT_VALUES);
  // Each read is audited, so it happens on a press and never on a refresh.
  const opened = useAction({
    send: (id: string) => api.get<UrgentLabValues>(`${URGENT_VALUES}/${id}`),
  });
  return (
    <Page
      title="Urgent lab values"
      description="Same-day values that could not go to the review queue, because they are held, preliminary, part of an unfinished result or were not ordered."
    >
      <Loaded
        query={messages}
        empty={
          <EmptyState
            icon={IconChecks}
            title="Nothing to follow up"
            text="You'll get an email if a lab sends one."
          />
        }
      >
        {(rows) =>
          rows.map((message) => (
            <MessageCard
              key={message.id}
              message={message}
              actions={
                <Button
                  size="xs"
                  loading={opened.isPending && opened.variables === message.id}
                  onClick={() => opened.mutate(message.id)}
                >
                  See the values
                </Button>
              }
            />
          ))
        }
      </Loaded>
      {opened.data && <FollowUpModal urgent={opened.data} onClose={opened.reset} />}
    </Page>
  );
}
