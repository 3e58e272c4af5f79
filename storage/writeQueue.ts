import { create } from 'zustand';
import type { ApiRequest } from '@/services/api';
import { onSessionEnd } from '@/stores/session';
import { sealedEntry } from './sealed';

export interface QueuedWrite {
  id: string;
  /** The name of the synced store that shows `change`. */
  store: string;
  change: unknown;
  request: ApiRequest;
  /** A sent write stays in the queue, and so on screen, until the cache holds its effect. */
  isSent: boolean;
}

// Unlike the cache, these cannot be fetched again: a new format has to read the old one first.
const saved = sealedEntry<QueuedWrite[]>('write-queue', 1);

/** Oldest first. */
export const useWriteQueue = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

onSessionEnd(() => useWriteQueue.setState({ writes: [] }));

export async function restoreWriteQueue(): Promise<void> {
  useWriteQueue.setState({ writes: (await saved.read()) ?? [] });
}

function update(edit: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
  const writes = edit(useWriteQueue.getState().writes);
  useWriteQueue.setState({ writes });
  return saved.write(writes);
}

export function addWrite(write: QueuedWrite): Promise<void> {
  return update((writes) => [...writes, write]);
}

export function markSent(id: string): Promise<void> {
  return update((writes) =>
    writes.map((write) => (write.id === id ? { ...write, isSent: true } : write)),
  );
}

export function removeWrites(ids: string[]): Promise<void> {
  return update((writes) => writes.filter(({ id }) => !ids.includes(id)));
}
