import { render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { press, pressAndroidBack } from '../support/gestures';

async function pushScreen(Pushed) {
  const routes = getMockContext({
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => <Button label="Open" onPress={() => router.push('/pushed')} />,
    pushed: Pushed,
  });
  render(<ExpoRoot context={routes} location="/" />);
  await press('Open');
}

function UnsavedForm() {
  return (
    <Screen title="Edit">
      <DiscardGuard when />
    </Screen>
  );
}

function Steps() {
  const [step, setStep] = useState(2);
  return <Screen progress={{ step, total: 3 }} onExit={() => setStep(step - 1)} />;
}

test('a screen with unsaved typing stays when the customer keeps editing', async () => {
  await pushScreen(UnsavedForm);
  await press('Back');
  await press('Keep editing');
  expect(screen.getByRole('heading', { name: 'Edit' })).toBeOnTheScreen();
});

test('a screen with unsaved typing is left once the customer discards it', async () => {
  await pushScreen(UnsavedForm);
  await press('Back');
  await press('Discard changes');
  expect(screen.queryByRole('heading', { name: 'Edit' })).toBeNull();
});

test("the phone's own way back moves a flow back one step", async () => {
  await pushScreen(Steps);
  await (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));
  expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
});
