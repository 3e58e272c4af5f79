import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFound(): ReactNode {
  return (
    <Screen>
      <EmptyState
        drawing="sprig"
        title="We couldn't find that page"
        message="The link may be old or incomplete."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
