import {
  ActionIcon,
  Button,
  Group,
  Text,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { ROLE_NAMES, type StaffMember } from '@rowan/core/staff/staff';
import { IconMoon, IconSun } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { writeToken } from '../api/token';

/** This browser forgets the session even if the server can't be told. Reloading clears its memory. */
async function signOut(): Promise<void> {
  await Promise.allSettled([api.post('/staff/auth/sign-out')]);
  writeToken(null);
  location.assign(import.meta.env.BASE_URL);
}

export function AccountControls({ member }: { member: StaffMember }): ReactNode {
  const { setColorScheme } = useMantineColorScheme();
  const other = useComputedColorScheme() === 'dark' ? 'light' : 'dark';
  return (
    <Group gap="xs">
      <Text size="sm" fw={600} mr={4}>
        {member.name}
        <Text span inherit c="dimmed" fw={400}>
          {` · ${ROLE_NAMES[member.role]}`}
        </Text>
      </Text>
      <ActionIcon
        variant="subtle"
        color="neutral"
        size={36}
        aria-label={`Switch to the ${other} theme`}
        onClick={() => setColorScheme(other)}
      >
        {other === 'dark' ? <IconMoon size={18} /> : <IconSun size={18} />}
      </ActionIcon>
      <Button variant="subtle" color="neutral" px="sm" onClick={signOut}>
        Sign out
      </Button>
    </Group>
  );
}
