import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import type { ReactNode } from 'react';

/** Draws nothing without a message. */
export function Refusal({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <Alert color="urgent" p="sm" radius="md" icon={<IconAlertCircle aria-hidden />}>
      {message}
    </Alert>
  );
}
