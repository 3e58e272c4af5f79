import type { SyncArea, SyncVersions } from '@rowan/core/sync';
import { createStore, type StoreApi } from 'zustand';
import { toast } from '@/components/ui/toast';
import type { ApiRequest } from '@/services/api';
import { keepInSync, refresh } from '@/services/sync';
import { addWrite, type QueuedWrite, removeWrites, useWriteQueue } from '@/storage/writeQueue';
import { newId } from '@/utils/newId';
import { ServerCopy } from './serverCopy';
import { onSessionEnd, useSession } from './session';

const NOT_KEPT = "Your phone couldn't store that change. Keep Rowan open until you're online.";

interface Options<Data, Change> {
  area: SyncArea;
  load: () => Promise<Data>;
  /** Tells apart two stores of one area. */
  name?: string;
  /** Its cache is opened just after the first paint, which then does not wait on its size. */
  isLarge?: boolean;
  /** For changes that can be made offline. A change is kept as JSON. */
  queued?: {
    request: (change: Change) => ApiRequest;
    /** Shows a change in the data, which may hold it already. */
    apply: (data: Data, change: Change) => Data;
  };
}

export interface Synced<Data> {
  /** The server's data with the queued changes on top. Undefined until there is any. */
  data: Data | undefined;
  /** Why the last refresh failed. */
  error: unknown;
}

interface SyncedStore<Data, Change = never> extends StoreApi<Synced<Data>> {
  /**
   * Sees a write through, and resolves once the store shows it: at once if `merge` can put the
   * reply in the data, and otherwise after a refresh.
   */
  write<Reply>(call: Promise<Reply>, merge?: (reply: Reply, data: Data) => Data): Promise<Reply>;
  /** Shows a change at once, and sends it when it can. Resolves once it is safe on the phone. */
  queue(change: Change): Promise<void>;
}

/** A store that paints from the cache and follows one area of `GET /sync`. List it in `all.ts`. */
export function createSyncedStore<Data, Change = never>({
  area,
  load,
  name = area,
  isLarge = false,
  queued,
}: Options<Data, Change>): SyncedStore<Data, Change> {
  const copy = new ServerCopy(name, load);
  const store = createStore<Synced<Data>>(() => ({ data: undefined, error: null }));

  const ownWrites = (): QueuedWrite[] =>
    useWriteQueue.getState().writes.filter((write) => write.store === name);

  function show(): void {
    let { data } = copy.state.getState();
    for (const { change } of ownWrites()) {
      if (queued && data !== undefined) data = queued.apply(data, change as Change);
    }
    if (data !== store.getState().data) store.setState({ data });
  }

  /** A sent write leaves the queue only when a load that began after it has landed. */
  async function reach(version: string): Promise<void> {
    const sent = ownWrites().filter(({ isSent }) => isSent);
    if (sent.length === 0) return copy.reach(version);
    copy.markStale();
    await copy.reach(version);
    if (!copy.isStale) await removeWrites(sent.map(({ id }) => id));
  }

  async function catchUp(versions: Promise<SyncVersions>): Promise<void> {
    const { token } = useSession.getState();
    try {
      // The cache is shown even when the versions cannot be had.
      await Promise.allSettled([copy.restore(), versions]);
      await reach((await versions)[area]);
      store.setState({ error: null });
    } catch (error) {
      if (token === useSession.getState().token) store.setState({ error });
      throw error;
    }
  }

  const write: SyncedStore<Data>['write'] = async (call, merge) => {
    const reply = await call.catch((error) => {
      // A refusal hints at stale data, and a write whose reply was lost may have been made.
      void refresh();
      throw error;
    });
    const { data } = copy.state.getState();
    if (merge && data !== undefined) {
      await copy.replace(merge(reply, data));
      void refresh();
    } else {
      copy.markStale();
      await refresh();
    }
    return reply;
  };

  async function queue(change: Change): Promise<void> {
    if (!queued) throw new Error(`The ${name} store has no queued changes`);
    const request = queued.request(change);
    await addWrite({ id: newId(), store: name, change, request, isSent: false }).catch(() =>
      toast(NOT_KEPT, 'caution'),
    );
    void refresh();
  }

  copy.state.subscribe(show);
  useWriteQueue.subscribe(show);
  keepInSync({ isLarge, restore: () => copy.restore(), catchUp });
  onSessionEnd(() => {
    copy.forget();
    store.setState({ error: null });
  });

  return { ...store, write, queue };
}
