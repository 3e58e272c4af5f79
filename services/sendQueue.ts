import { toast } from '@/components/ui/toast';
import { markSent, type QueuedWrite, removeWrites, useWriteQueue } from '@/storage/writeQueue';
import { api } from './api';
import { isRefusal } from './apiError';

let sending: Promise<void> | null = null;

function oldestUnsent(): QueuedWrite | undefined {
  return useWriteQueue.getState().writes.find(({ isSent }) => !isSent);
}

async function sendOne({ id, request }: QueuedWrite): Promise<void> {
  try {
    await api.send(request);
    await markSent(id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    toast(`A change wasn't saved. ${error.message}`, 'caution');
    await removeWrites([id]);
  }
}

async function sendInOrder(first: QueuedWrite): Promise<void> {
  try {
    for (let write: QueuedWrite | undefined = first; write; write = oldestUnsent())
      await sendOne(write);
  } catch {
    // The write keeps its place, with the rest behind it, until the next refresh.
  } finally {
    sending = null;
  }
}

/** Sends the queued writes one at a time. One whose reply is lost is sent again. Never rejects. */
export async function sendQueue(): Promise<void> {
  const first = oldestUnsent();
  if (first) sending ??= sendInOrder(first);
  await sending;
}
