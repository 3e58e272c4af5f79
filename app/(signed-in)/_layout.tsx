import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { followPushes } from '@/services/followPushes';

// Puts Home beneath a screen that a link or a notification opens.
export const unstable_settings = { anchor: '(tabs)' };

/** Every route in this folder needs a signed-in customer with a profile. List only the modals. */
export default function SignedInLayout(): ReactNode {
  useEffect(() => followPushes(), []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="account/profile" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="kits/[id]/guide" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
