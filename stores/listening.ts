import { create } from 'zustand';
import { sealedEntry } from '@/storage/sealed';
import { onSessionEnd, useSession } from './session';

interface Listening {
  speed: number;
  /** Seconds into each recording, by its address, so that a replaced recording starts afresh. */
  places: Record<string, number>;
}

/** The most listening that a killed app can forget. */
const STORE_EVERY_SECONDS = 5;

const stored = sealedEntry<Listening>('listening', 1);

export const useListening = create<Listening>(() => ({ speed: 1, places: {} }));

export const placeIn = (audioUrl: string, { places } = useListening.getState()): number =>
  places[audioUrl] ?? 0;

function store(): void {
  // A full disk is no reason to interrupt an episode.
  stored.write(useListening.getState()).catch(() => undefined);
}

export function rememberSpeed(speed: number): void {
  useListening.setState({ speed });
  store();
}

export function rememberPlace(audioUrl: string, seconds: number, isPlaying = false): void {
  const stretchOf = (place: number): number => Math.floor(place / STORE_EVERY_SECONDS);
  const isDue = !isPlaying || stretchOf(seconds) !== stretchOf(placeIn(audioUrl));
  useListening.setState(({ places }) => ({ places: { ...places, [audioUrl]: seconds } }));
  if (isDue) store();
}

useSession.subscribe(async ({ status }) => {
  if (status !== 'signedIn') return;
  const listening = await stored.read().catch(() => null);
  if (listening) useListening.setState(listening);
});

onSessionEnd(() => useListening.setState(useListening.getInitialState()));
