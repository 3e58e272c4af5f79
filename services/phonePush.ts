import { pushDeviceSchema } from '@rowan/core/notifications/device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import type { PushService } from './pushService';

/** The server names a push's kind as its channel. Android 13 asks for no permission until one exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const [kind, { name, description }] of Object.entries(NOTIFICATION_KINDS)) {
    const importance = kind === 'plan' ? DEFAULT : HIGH;
    await Notifications.setNotificationChannelAsync(kind, { name, description, importance });
  }
}

const onTap: PushService['onTap'] = (listener) => {
  function hear(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // Otherwise the next listener would hear of this tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
};

export function createPhonePush(): PushService {
  let forgetting: Promise<unknown> | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async permission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'blocked';
    },
    async askPermission() {
      await createAndroidChannels();
      await Notifications.requestPermissionsAsync();
    },
    async device() {
      // A token fetched while the last one is being given up could be given up with it.
      await Promise.all([forgetting, createAndroidChannels()]);
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return pushDeviceSchema.parse({ platform: type, token: data });
    },
    forgetDevice() {
      forgetting = Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
    onArrival(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    onTap,
  };
}
