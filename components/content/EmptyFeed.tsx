import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { type FilterProps, NO_FILTER } from './FeedFilters';

export function EmptyFeed({ filter: { shelf, type }, onChange }: FilterProps): ReactNode {
  const nothing = type === 'all' ? 'Nothing' : `No ${type}s`;
  const browse = { label: 'See your picks', onPress: () => onChange(NO_FILTER) };
  if (shelf === 'saved') {
    return (
      <EmptyState
        drawing="sprig"
        title={`${nothing} saved yet`}
        message="Tap a bookmark to keep something here, ready for when you have no signal."
        action={browse}
      />
    );
  }
  return (
    <EmptyState
      drawing="sprig"
      title={`${nothing} here yet`}
      message="Anything we publish that suits you will appear here."
      action={type === 'all' ? undefined : browse}
    />
  );
}
