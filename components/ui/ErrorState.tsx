import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface Props {
  offline?: boolean;
  message?: string;
  onRetry: () => unknown;
}

/** For a screen with nothing to show. One that has content keeps it and adds a Notice. */
export function ErrorState({ offline, message, onRetry }: Props): ReactNode {
  const advice = offline
    ? 'Check your connection, then try again.'
    : 'Please try again in a moment.';
  return (
    <EmptyState
      drawing={offline ? 'offline' : 'sprig'}
      title={offline ? "You're offline" : 'Something went wrong'}
      message={message ?? advice}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
