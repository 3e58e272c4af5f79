import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useStage } from '@/hooks/useStage';

const FIRST_ROUTES = {
  signedOut: '/welcome',
  awaitingProfile: '/',
  onboarding: '/onboarding',
  leaving: '/keep-account',
  ready: '/',
};

export default function NotFoundRoute(): ReactNode {
  const firstRoute = FIRST_ROUTES[useStage()];
  return (
    <Screen exit="none">
      <EmptyState
        drawing="sprig"
        title="We couldn't find that"
        message="The link may be old or incomplete."
        action={{ label: 'Continue to Rowan', onPress: () => router.dismissTo(firstRoute) }}
      />
    </Screen>
  );
}
