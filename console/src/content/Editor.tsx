import { Button, Grid, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import type { Draft, LibraryEntry } from '@rowan/core/content/draft';
import { type ReactNode, useRef, useState } from 'react';
import { api } from '../api/client';
import { ConfirmModal } from '../ui/ConfirmModal';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Page } from '../ui/Page';
import { Refusal } from '../ui/Refusal';
import { useApiForm } from '../ui/useApiForm';
import { AudienceFields } from './AudienceFields';
import { Clash } from './Clash';
import { differsFrom, toValues, valuesSchema } from './draft-form';
import { Preview } from './Preview';
import { RecipeFields } from './RecipeFields';
import { SourceFields } from './SourceFields';
import { StatusBadge } from './StatusBadge';
import { WritingFields } from './WritingFields';

type Intent = 'save' | 'publish';

export function Editor({ opened }: { opened: LibraryEntry }): ReactNode {
  // Only this editor's own changes move it on, so a refresh cannot hide someone else's.
  const [entry, setEntry] = useState(opened);
  const [clashedAt, setClashedAt] = useState<number | null>(null);
  const [isWithdrawing, withdrawing] = useDisclosure();
  const intent = useRef<Intent>('save');
  const path = `/staff/content/${entry.id}`;

  async function act(action: 'publish' | 'withdraw', { revision }: LibraryEntry): Promise<void> {
    setEntry(await api.post<LibraryEntry>(`${path}/${action}`, { revision }));
  }

  const { fields, submit, isSending, refusal } = useApiForm({
    schema: valuesSchema,
    initialValues: toValues(entry.draft),
    async send(draft: Draft) {
      const saved = await api.put<LibraryEntry>(path, { ...draft, revision: entry.revision });
      setEntry(saved);
      if (intent.current === 'publish') await act('publish', saved);
    },
    onDone: () =>
      notifications.show({
        message: intent.current === 'publish' ? 'Customers can now see this.' : 'Draft saved.',
      }),
    onRefused: ({ code }) => code === 'stale_revision' && setClashedAt(entry.revision),
  });

  function submitTo(chosen: Intent): void {
    intent.current = chosen;
    setClashedAt(null);
    submit();
  }

  function settleClash(theirs: LibraryEntry, keep: 'mine' | 'theirs'): void {
    setEntry(theirs);
    if (keep === 'theirs') fields.setValues(toValues(theirs.draft));
  }

  const isLive = entry.status === 'published' || entry.status === 'changed';
  const isUnsaved = differsFrom(entry.draft, fields.values);
  return (
    <Page
      title={`Edit ${entry.draft.type}`}
      description={
        <Group gap="xs">
          <StatusBadge status={entry.status} />
          {isUnsaved && 'You have unsaved changes.'}
        </Group>
      }
      actions={
        <>
          {isLive && (
            <Button variant="subtle" color="urgent" onClick={withdrawing.open}>
              Withdraw
            </Button>
          )}
          <Button variant="default" disabled={isSending} onClick={() => submitTo('save')}>
            Save draft
          </Button>
          <Button disabled={isSending} onClick={() => submitTo('publish')}>
            Publish
          </Button>
        </>
      }
    >
      {clashedAt === null && <Refusal message={refusal} />}
      {clashedAt === entry.revision && <Clash id={entry.id} onSettle={settleClash} />}
      <Grid>
        <Grid.Col span={{ base: 12, md: 7 }}>
          <Stack>
            <WritingFields fields={fields} />
            {entry.draft.type === 'recipe' && <RecipeFields fields={fields} />}
            <AudienceFields fields={fields} />
            <SourceFields fields={fields} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 5 }}>
          <Preview values={fields.values} />
        </Grid.Col>
      </Grid>
      <LeaveGuard when={isUnsaved} />
      {isWithdrawing && (
        <ConfirmModal
          title="Withdraw this item?"
          text="It will leave every customer's feed and saved list. You can publish it again later."
          submitLabel="Withdraw"
          tone="urgent"
          send={() => act('withdraw', entry)}
          onClose={withdrawing.close}
        />
      )}
    </Page>
  );
}
