import { createStore } from 'zustand';
import { sealedEntry, type SealedEntry } from '@/storage/sealed';

/** Raise this when a cached reply changes shape. Every area is then fetched afresh. */
const CACHE_FORMAT = 1;

interface Versioned<Data> {
  data: Data;
  /** The area's version when `data` was asked for, or null when it has to be asked for again. */
  version: string | null;
}

interface State<Data> extends Versioned<Data | undefined> {
  restoring: Promise<void> | null;
  loading: { version: string; done: Promise<void> } | null;
}

/** What the server last said about one area, in memory and in the encrypted cache. */
export class ServerCopy<Data> {
  readonly state = createStore<State<Data>>(() => ({
    data: undefined,
    version: null,
    restoring: null,
    loading: null,
  }));
  private readonly cache: SealedEntry<Versioned<Data>>;
  private readonly load: () => Promise<Data>;

  // Loads are numbered as they start, so that a slow reply cannot land on top of a later one.
  private started = 0;
  private landed = 0;

  constructor(name: string, load: () => Promise<Data>) {
    this.cache = sealedEntry(`cache/${name}`, CACHE_FORMAT);
    this.load = load;
  }

  get isStale(): boolean {
    return this.state.getState().version === null;
  }

  /** Reads the cache, once a session. */
  restore(): Promise<void> {
    const restoring = this.state.getState().restoring ?? this.readCache();
    this.state.setState({ restoring });
    return restoring;
  }

  /** Loads the area, unless this version is already here or on its way. */
  async reach(version: string): Promise<void> {
    const { version: held, loading } = this.state.getState();
    if (version === held) return;
    if (version === loading?.version) return loading.done;

    const done = this.reload(version).finally(() => {
      if (this.state.getState().loading?.done === done) this.state.setState({ loading: null });
    });
    this.state.setState({ loading: { version, done } });
    return done;
  }

  /** After a write, neither what is held nor what is on its way can be trusted to include it. */
  markStale(): void {
    this.state.setState({ version: null, loading: null });
  }

  replace(data: Data): Promise<void> {
    this.markStale();
    return this.land(++this.started, { data, version: null });
  }

  forget(): void {
    this.landed = ++this.started;
    this.state.setState(this.state.getInitialState());
  }

  private async readCache(): Promise<void> {
    const cached = await this.cache.read().catch(() => null);
    if (cached && this.state.getState().data === undefined) this.state.setState(cached);
  }

  private async reload(version: string): Promise<void> {
    const number = ++this.started;
    await this.land(number, { data: await this.load(), version });
  }

  private async land(number: number, fresh: Versioned<Data>): Promise<void> {
    if (number < this.landed) return;
    this.landed = number;
    this.state.setState(fresh);
    // A full disk costs only the offline copy, and is no reason to report the load as failed.
    await this.cache.write(fresh).catch(() => undefined);
  }
}
