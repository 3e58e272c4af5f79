import type { Kit } from '@rowan/core/kits/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { kitsStore } from '@/stores/kits';

/** Finds the kit that the route names, and stands in for its screen until then. */
export function WithKit({ children }: { children: (kit: Kit) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const kit = useStore(kitsStore, ({ data }) => data?.find((candidate) => candidate.id === id));
  return kit ? children(kit) : <MissingKit />;
}

function MissingKit(): ReactNode {
  return (
    <MissingScreen
      store={kitsStore}
      screenTitle="Your kit"
      drawing="kit"
      title="We couldn't find that kit"
      message="Check that you're signed in with the email address that ordered it."
    />
  );
}
