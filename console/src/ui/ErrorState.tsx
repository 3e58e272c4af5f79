import { Button } from '@mantine/core';
import { IconAlertTriangle } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: Error; onRetry(): unknown }): ReactNode {
  return (
    <div role="alert">
      <EmptyState
        icon={IconAlertTriangle}
        tone="caution"
        title="That didn't load"
        text={error.message}
        action={<Button onClick={() => onRetry()}>Try again</Button>}
      />
    </div>
  );
}
