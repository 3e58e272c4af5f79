import type { PushDevice } from '@rowan/core/notifications/device';

/** Once it is `blocked`, only the phone's settings can allow notifications. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

type StopListening = () => void;

/** The phone's own notification system. */
export interface PushService {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<void>;
  device(): Promise<PushDevice>;
  /** Clears what is showing and gives up the device's token. */
  forgetDevice(): void;
  /** Hears of pushes that come while the app is open. */
  onArrival(listener: () => void): StopListening;
  /** Hears of each tap, starting with the one that launched the app. */
  onTap(listener: (data: unknown) => void): StopListening;
}
