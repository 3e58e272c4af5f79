import { Anchor, Avatar, Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { useDisclosure, useInputState } from '@mantine/hooks';
import type { LibraryEntry } from '@rowan/core/content/draft';
import { CONTENT_TYPE_NAMES } from '@rowan/core/content/item';
import { IconPhoto, IconPlus, IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useGet } from '../api/queries';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { formatDate } from '../ui/format';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { NewItemModal } from './NewItemModal';
import { StatusBadge, STATUSES } from './StatusBadge';

const STATUS_CHOICES = [
  { value: '', label: 'Any status' },
  ...Object.entries(STATUSES).map(([value, { label }]) => ({ value, label })),
];

function titleOf({ id, draft }: LibraryEntry): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar src={draft.imageUrl} alt="" radius="md" size={44}>
        <IconPhoto size={20} aria-hidden />
      </Avatar>
      <Anchor component={Link} to={`/content/${id}`} inherit fw={600}>
        {draft.title}
      </Anchor>
    </Group>
  );
}

export function LibraryPage(): ReactNode {
  const { data, error, refetch } = useGet<LibraryEntry[]>('/staff/content');
  const [isAdding, adding] = useDisclosure();
  const [search, setSearch] = useInputState('');
  const [status, setStatus] = useInputState('');
  const found = data
    ?.filter((entry) => !status || entry.status === status)
    .filter(({ draft }) => draft.title.toLowerCase().includes(search.trim().toLowerCase()));

  return (
    <Page
      title="Content"
      description="The articles, recipes and podcasts that customers are offered."
      actions={
        <Button leftSection={<IconPlus size={18} />} onClick={adding.open}>
          New item
        </Button>
      }
    >
      <Group gap="xs">
        <TextInput
          type="search"
          aria-label="Search titles"
          placeholder="Search titles"
          leftSection={<IconSearch size={16} aria-hidden />}
          w={300}
          value={search}
          onChange={setSearch}
        />
        <NativeSelect
          aria-label="Status"
          data={STATUS_CHOICES}
          value={status}
          onChange={setStatus}
        />
      </Group>
      <Loaded
        query={{ data: found, error, refetch }}
        empty={
          <EmptyState
            icon={IconSearch}
            title="Nothing matches"
            text="Try another word or status."
          />
        }
      >
        {(rows) => (
          <DataTable
            label="Content"
            rows={rows}
            rowKey={({ id }) => id}
            columns={{
              Title: titleOf,
              Type: ({ draft }) => CONTENT_TYPE_NAMES[draft.type],
              Status: (entry) => <StatusBadge status={entry.status} />,
              'Last changed': ({ updatedAt }) => formatDate(updatedAt),
            }}
          />
        )}
      </Loaded>
      {isAdding && <NewItemModal onClose={adding.close} />}
    </Page>
  );
}
