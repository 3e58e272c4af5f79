import '@/stores/all';
import { loadCredentials } from '@/storage/credentials';
import { restoreWriteQueue } from '@/storage/writeQueue';
import { useAppearance } from '@/stores/appearance';
import { restoreAppLock } from '@/stores/appLock';
import { endSession, useSession } from '@/stores/session';
import { restoreCache } from './sync';

async function resumeSession(): Promise<void> {
  const token = await loadCredentials();
  // This also finishes a sign-out that a kill cut short.
  if (!token) return endSession();
  await Promise.all([restoreWriteQueue(), restoreCache(), restoreAppLock()]);
  useSession.setState({ status: 'signedIn', token });
}

/** Reads what the first screen needs from the phone alone. */
export async function launch(): Promise<void> {
  await useAppearance.persist.rehydrate();
  // Storage that cannot be read now may be readable at the next launch, so nothing is wiped.
  await resumeSession().catch(() => useSession.setState({ status: 'signedOut' }));
}
