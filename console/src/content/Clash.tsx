import { Alert, Anchor, Button, Group } from '@mantine/core';
import type { LibraryEntry } from '@rowan/core/content/draft';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../api/client';
import { useAction } from '../api/queries';

interface Props {
  id: string;
  onSettle(theirs: LibraryEntry, keep: 'mine' | 'theirs'): void;
}

export function Clash({ id, onSettle }: Props): ReactNode {
  const { mutate: settle } = useAction({
    send: async (keep: 'mine' | 'theirs') => onSettle(await api.get(`/staff/content/${id}`), keep),
  });
  return (
    <Alert color="caution" title="Someone else has changed this item">
      Nothing of yours was saved, and it is all still here.{' '}
      <Anchor component={Link} to={`/content/${id}`} target="_blank" inherit underline="always">
        See their version in a new tab
      </Anchor>
      , then choose. If you keep yours, your next save replaces theirs.
      <Group gap="xs" mt="sm">
        <Button variant="default" onClick={() => settle('theirs')}>
          Use their version
        </Button>
        <Button variant="default" onClick={() => settle('mine')}>
          Keep mine
        </Button>
      </Group>
    </Alert>
  );
}
