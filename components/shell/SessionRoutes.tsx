import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Awaiting } from '@/components/ui/Awaiting';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useStage } from '@/hooks/useStage';
import { signOut } from '@/services/auth';
import { profileStore } from '@/stores/profile';

/** A route that the session does not allow gives way to the first one here that it does. */
export function SessionRoutes(): ReactNode {
  const stage = useStage();

  if (stage === 'awaitingProfile') {
    return (
      <Screen exit="none" footer={<Button variant="quiet" label="Sign out" onPress={signOut} />}>
        <Awaiting store={profileStore} />
      </Screen>
    );
  }

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'leaving'}>
        <Stack.Screen name="keep-account" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
