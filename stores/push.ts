import { create } from 'zustand';
import { toast } from '@/components/ui/toast';
import { api } from '@/services/api';
import type { PushPermission } from '@/services/pushService';
import { services } from '@/services/services';
import { onSessionEnd } from './session';

interface Push {
  /** Null until the phone has said. */
  permission: PushPermission | null;
  /** The token that the server has been given since the app was launched. */
  registeredToken: string | null;
}

export const usePush = create<Push>(() => ({ permission: null, registeredToken: null }));

async function register(): Promise<void> {
  const permission = await services().push.permission();
  usePush.setState({ permission });
  if (permission !== 'granted') return;

  const device = await services().push.device();
  if (device.token === usePush.getState().registeredToken) return;
  await api.put('/notifications/device', device);
  usePush.setState({ registeredToken: device.token });
}

/** A failure waits for the next call. Until then the inbox still gets every message. */
export function registerIfAllowed(): void {
  register().catch(() => undefined);
}

export async function askForPush(): Promise<void> {
  await services()
    .push.askPermission()
    .catch(() => toast("Your phone couldn't turn on notifications.", 'caution'));
  registerIfAllowed();
}

// The server drops the token with the session, but does not hear of a sign-out made offline.
onSessionEnd(() => {
  usePush.setState({ registeredToken: null });
  services().push.forgetDevice();
});
