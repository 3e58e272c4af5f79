import { ActionIcon } from '@mantine/core';
import { IconX } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export function RemoveButton({ what, onClick }: { what: string; onClick(): void }): ReactNode {
  return (
    <ActionIcon
      variant="subtle"
      color="neutral"
      size="input-sm"
      aria-label={`Remove ${what}`}
      onClick={onClick}
    >
      <IconX size={18} aria-hidden />
    </ActionIcon>
  );
}
