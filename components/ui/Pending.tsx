import type { ReactNode } from 'react';
import { ApiError, OFFLINE } from '@/services/apiError';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The loading, offline or error state of something that has not arrived. */
export function Pending({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  if (!error) return <Skeleton />;
  return (
    <ErrorState
      offline={error instanceof ApiError && error.code === OFFLINE.code}
      onRetry={onRetry}
    />
  );
}
