import type { SyncVersions } from '@rowan/core/sync';
import { toast } from '@/components/ui/toast';
import { useSession } from '@/stores/session';
import { api } from './api';
import { messageOf } from './apiError';
import { tickClock } from './clock';
import { sendQueue } from './sendQueue';

/** What a synced store offers to the launch and to each refresh. */
interface Syncable {
  isLarge: boolean;
  restore(): Promise<void>;
  catchUp(versions: Promise<SyncVersions>): Promise<void>;
}

const syncables: Syncable[] = [];

export function keepInSync(syncable: Syncable): void {
  syncables.push(syncable);
}

/** Opens the cache for the first paint. Large entries wait for the first refresh, just after it. */
export async function restoreCache(): Promise<void> {
  await Promise.all(syncables.filter(({ isLarge }) => !isLarge).map((store) => store.restore()));
}

async function sync(): Promise<void> {
  if (!useSession.getState().token) return;
  const versions = sendQueue().then(() => api.get<SyncVersions>('/sync'));
  const outcomes = await Promise.allSettled(syncables.map((store) => store.catchUp(versions)));
  tickClock();
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Sends what is queued, then reloads the areas that changed. A failure is left on its store. */
export function refresh(): Promise<void> {
  return sync().catch(() => undefined);
}

/** For a screen's `onRefresh`. The customer asked for this one, so a failure is said aloud. */
export function pullToRefresh(): Promise<void> {
  return sync().catch((error) => toast(messageOf(error), 'caution'));
}
