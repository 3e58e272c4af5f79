import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSynced } from '@/hooks/useSynced';
import { kitsStore } from '@/stores/kits';

export function NoResults(): ReactNode {
  const kit = useSynced(kitsStore)?.find(({ status }) => status !== 'cancelled');
  const action = kit
    ? { label: 'Track your kit', onPress: () => router.push(`/kits/${kit.id}`) }
    : { label: 'Build your first test', onPress: () => router.push('/builder') };

  return (
    <EmptyState
      drawing="tube"
      title="No results yet"
      message="They appear here once a GP has reviewed them, usually within 48 hours of your sample reaching the lab."
      action={action}
    />
  );
}
