import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenLock } from './services';

export const phoneScreenLock: ScreenLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  ask: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  // iOS gives the app time to draw its own cover. Android takes its picture without warning.
  async hideFromSwitcher(isHidden) {
    if (Platform.OS !== 'android') return;
    await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
