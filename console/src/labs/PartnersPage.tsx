import { Anchor, Badge, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Partner, PartnerWithKey } from '@rowan/core/lab/partners';
import { IconKey, IconPlus } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { useGet } from '../api/queries';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { formatDate } from '../ui/format';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { KeyActions } from './KeyActions';
import { KeyModal } from './KeyModal';
import { PartnerModal } from './PartnerModal';

const COLUMNS: Record<string, (partner: Partner) => ReactNode> = {
  Name: ({ name }) => (
    <Text inherit fw={600}>
      {name}
    </Text>
  ),
  Kind: ({ role }) => (role === 'lab' ? 'Lab' : 'Shipper'),
  Added: ({ createdAt }) => formatDate(createdAt),
  Key: ({ disabled }) => (
    <Badge color={disabled ? 'neutral' : 'normal'}>{disabled ? 'Disabled' : 'Active'}</Badge>
  ),
  Codes: ({ id, role }) =>
    role === 'lab' && (
      <Anchor inherit fw={600} component={Link} to={`/partners/${id}/codes`}>
        Code map
      </Anchor>
    ),
};

export function PartnersPage(): ReactNode {
  const partners = useGet<Partner[]>('/staff/partners');
  const [isAdding, adding] = useDisclosure();
  const [newKey, setNewKey] = useState<PartnerWithKey | null>(null);
  return (
    <Page
      title="Labs and shippers"
      description="The systems that send Rowan results and tracking. Each has a key of its own."
      actions={
        <Button leftSection={<IconPlus size={18} />} onClick={adding.open}>
          Add a lab or shipper
        </Button>
      }
    >
      <Loaded
        query={partners}
        empty={
          <EmptyState
            icon={IconKey}
            title="Nobody is connected yet"
            text="Add a lab and a shipper, and give each its key."
          />
        }
      >
        {(rows) => (
          <DataTable
            label="Labs and shippers"
            rows={rows}
            rowKey={({ id }) => id}
            columns={COLUMNS}
            actions={(partner) => <KeyActions partner={partner} onNewKey={setNewKey} />}
          />
        )}
      </Loaded>
      {isAdding && <PartnerModal onNewKey={setNewKey} onClose={adding.close} />}
      {newKey && <KeyModal partner={newKey} onClose={() => setNewKey(null)} />}
    </Page>
  );
}
