import { Badge, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ROLE_NAMES, type StaffMember } from '@rowan/core/staff/staff';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useGet } from '../api/queries';
import { DataTable } from '../ui/DataTable';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { MemberActions } from './MemberActions';
import { MemberModal } from './MemberModal';

function statusOf({ disabled, hasAuthenticator }: StaffMember): ReactNode {
  if (disabled) return <Badge color="neutral">Disabled</Badge>;
  if (!hasAuthenticator) return <Badge color="caution">No authenticator yet</Badge>;
  return <Badge color="normal">Active</Badge>;
}

export function StaffPage(): ReactNode {
  const members = useGet<StaffMember[]>('/staff/members');
  const [isAdding, adding] = useDisclosure();
  return (
    <Page
      title="Staff"
      description="Who can sign in to the console, and what each can do."
      actions={
        <Button leftSection={<IconPlus size={18} />} onClick={adding.open}>
          Add staff
        </Button>
      }
    >
      <Loaded query={members}>
        {(rows) => (
          <DataTable
            label="Staff"
            rows={rows}
            rowKey={({ id }) => id}
            columns={{
              Name: ({ name }) => (
                <Text inherit fw={600}>
                  {name}
                </Text>
              ),
              Email: ({ email }) => email,
              Role: ({ role }) => ROLE_NAMES[role],
              Status: statusOf,
            }}
            actions={(member) => <MemberActions member={member} />}
          />
        )}
      </Loaded>
      {isAdding && <MemberModal onClose={adding.close} />}
    </Page>
  );
}
