import { AppState, type AppStateStatus, Keyboard } from 'react-native';
import { create } from 'zustand';
import { services } from '@/services/services';
import { onSessionEnd } from './session';

const SETTING = 'app-lock';

interface AppLock {
  isOn: boolean;
  isLocked: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  isAway: boolean;
  /** The phone's own prompt is showing. */
  isAsking: boolean;
  /** The prompt will show by itself when the app is next in front. */
  willAsk: boolean;
}

const OFF = { isOn: false, isLocked: false, willAsk: false };

export const useAppLock = create<AppLock>(() => ({ ...OFF, isAway: false, isAsking: false }));

// Signing in again takes an emailed code, so signing out is always a way past the lock.
onSessionEnd(turnOff);

async function turnOff(): Promise<void> {
  useAppLock.setState(OFF);
  await services().secureStore.remove(SETTING);
}

async function askOwner(prompt: string): Promise<boolean> {
  if (useAppLock.getState().isAsking) return false;
  useAppLock.setState({ isAsking: true, willAsk: false });
  const { screenLock } = services();
  const isOwner = await screenLock.ask(prompt).catch(() => false);
  useAppLock.setState({ isAsking: false, ...(isOwner && { isLocked: false }) });
  return isOwner;
}

export async function restoreAppLock(): Promise<void> {
  const isOn = (await services().secureStore.get(SETTING)) !== null;
  useAppLock.setState({ isOn, isLocked: isOn, willAsk: isOn });
}

/** Changes nothing unless the phone's owner agrees. */
export async function setAppLock(isOn: boolean): Promise<void> {
  if (!(await askOwner(isOn ? 'Turn on app lock' : 'Turn off app lock'))) return;
  if (!isOn) return turnOff();
  await services().secureStore.set(SETTING, 'on');
  useAppLock.setState({ isOn });
}

export async function unlock(): Promise<void> {
  // Only the phone's owner can remove its passcode, and without one nobody could ever get in.
  if (await services().screenLock.isSetUp()) await askOwner('Unlock Rowan');
  else await turnOff();
}

function follow(state: AppStateStatus): void {
  const { isOn, isAsking, willAsk } = useAppLock.getState();
  useAppLock.setState({ isAway: state === 'inactive' || state === 'background' });
  if (state === 'active' && willAsk) void unlock();
  if (state === 'background' && isOn) {
    Keyboard.dismiss();
    // Android's passcode screen itself puts the app in the background. Asking again would loop.
    useAppLock.setState({ isLocked: true, willAsk: !isAsking });
  }
}

/** Locks the app whenever it is left. Gives the way to stop. */
export function watchAppLock(): () => void {
  follow(AppState.currentState);
  const listener = AppState.addEventListener('change', follow);
  return () => listener.remove();
}
