import type { PushPermission, PushService } from '@/services/pushService';

let permission: PushPermission = 'askable';

const nothing = (): void => undefined;

/**
 * The dev server sends no real pushes, and neither a browser nor Expo Go on Android could take
 * one, so this leaves expo-notifications out of the bundle. Messages still reach the inbox.
 */
export const standInPush: PushService = {
  permission: async () => permission,
  async askPermission() {
    permission = 'granted';
  },
  device: async () => ({ platform: 'ios', token: 'sample-phone' }),
  forgetDevice: nothing,
  onArrival: () => nothing,
  onTap: () => nothing,
};
