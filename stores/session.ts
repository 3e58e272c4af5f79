import { create } from 'zustand';
import { wipeCredentials } from '@/storage/credentials';

interface Session {
  status: 'launching' | 'signedOut' | 'signedIn';
  /** Set a moment before `status` is `signedIn`, while the first screen's data is gathered. */
  token: string | null;
}

export const useSession = create<Session>(() => ({ status: 'launching', token: null }));

const wipes: (() => unknown)[] = [wipeCredentials];

/** For whatever an area holds outside its synced store: files, drafts, a playing podcast. */
export function onSessionEnd(wipe: () => unknown): void {
  wipes.push(wipe);
}

/** Forgets the customer on this phone. One wipe that fails does not stop the others. */
export async function endSession(): Promise<void> {
  useSession.setState({ status: 'signedOut', token: null });
  await Promise.allSettled(wipes.map(async (wipe) => wipe()));
}
