import { Platform } from 'react-native';
import { NativeEvents } from './events';

const events = new NativeEvents();

const untouched = () => ({
  permission: { granted: false, canAskAgain: true },
  /** What the customer will say when the phone asks. */
  willAllow: true,
  hasToken: false,
  channels: new Set(),
  lastResponse: null,
});

/** The phone's notification system, as a test sees it. */
export const system = untouched();

export const resetSystem = () => Object.assign(system, untouched());

export const receive = () => events.emit('arrival');

/** With the app not running, this is the tap that launches it. */
export function tap(data) {
  system.lastResponse = { notification: { request: { content: { data } } } };
  events.emit('tap', system.lastResponse);
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler() {},
  async dismissAllNotificationsAsync() {},
  setNotificationChannelAsync: async (id) => system.channels.add(id),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    system.permission = { granted: system.willAllow, canAskAgain: false };
  },
  async getDevicePushTokenAsync() {
    system.hasToken = true;
    return { type: Platform.OS, data: 'sample-phone' };
  },
  unregisterForNotificationsAsync: async () => void (system.hasToken = false),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  addNotificationReceivedListener: (listener) => events.addEventListener('arrival', listener),
  addNotificationResponseReceivedListener: (listener) => events.addEventListener('tap', listener),
};
