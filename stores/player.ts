import type { ContentItem } from '@rowan/core/content/item';
import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { create } from 'zustand';
import { contentStore } from './content';
import { uriOf } from './downloads';
import { placeIn, rememberPlace, rememberSpeed, useListening } from './listening';
import { onSessionEnd } from './session';

export type Episode = ContentItem & { audioUrl: string; audioSeconds: number };
export const isEpisode = (item: ContentItem): item is Episode => item.audioUrl !== null;

/** `cueing` is loaded, and on its way to where the listener left off. */
export type Phase = 'loading' | 'cueing' | 'playing' | 'paused' | 'failed';

interface Playback {
  episode: Episode;
  audio: AudioPlayer;
}

/** The one episode in hand. It belongs to no screen, so it plays on when the screen is left. */
export const usePlayer = create<{ current: Playback | null; phase: Phase }>(() => ({
  current: null,
  phase: 'paused',
}));

export function usePhase(episode: Episode): Phase {
  return usePlayer(({ current, phase }) => (current?.episode.id === episode.id ? phase : 'paused'));
}

const isCurrent = (playback: Playback): boolean => usePlayer.getState().current === playback;

async function orFail(playback: Playback, work: () => unknown): Promise<void> {
  try {
    await work();
  } catch {
    if (isCurrent(playback)) usePlayer.setState({ phase: 'failed' });
  }
}

// Unless it is given tolerances, iOS may land any distance from the place asked for.
const seekExactly = (audio: AudioPlayer, seconds: number): Promise<void> =>
  audio.seekTo(seconds, 0, 0);

async function cue(playback: Playback): Promise<void> {
  const { episode, audio } = playback;
  usePlayer.setState({ phase: 'cueing' });
  // Lock-screen controls need `doNotMix`, and without them Android stops background audio.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  await seekExactly(audio, placeIn(episode.audioUrl));
  if (!isCurrent(playback) || usePlayer.getState().phase === 'failed') return;

  audio.setActiveForLockScreen(
    true,
    { title: episode.title, artist: 'Rowan', artworkUrl: uriOf(episode.imageUrl) },
    { showSeekBackward: true, showSeekForward: true },
  );
  audio.setPlaybackRate(useListening.getState().speed);
  audio.play();
  usePlayer.setState({ phase: 'playing' });
}

function follow(playback: Playback, status: AudioStatus): void {
  if (!isCurrent(playback)) return;
  if (status.error) return usePlayer.setState({ phase: 'failed' });

  const { phase } = usePlayer.getState();
  if (phase === 'loading' && status.isLoaded) void orFail(playback, () => cue(playback));
  if (phase !== 'playing' && phase !== 'paused') return;

  const { audioUrl } = playback.episode;
  if (status.didJustFinish) {
    rememberPlace(audioUrl, 0);
    return stop();
  }
  // iOS does not count waiting for more of the recording as playing.
  const isPlaying = status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
  usePlayer.setState({ phase: isPlaying ? 'playing' : 'paused' });
  if (status.isLoaded) rememberPlace(audioUrl, status.currentTime, isPlaying);
}

function start(episode: Episode): void {
  stop();
  const audio = createAudioPlayer({ uri: uriOf(episode.audioUrl) });
  const playback = { episode, audio };
  usePlayer.setState({ current: playback, phase: 'loading' });
  audio.addListener('playbackStatusUpdate', (status) => follow(playback, status));
  follow(playback, audio.currentStatus);
}

export function stop(): void {
  const { current } = usePlayer.getState();
  if (!current) return;
  usePlayer.setState(usePlayer.getInitialState());
  current.audio.pause();
  current.audio.clearLockScreenControls();
  // `remove` only takes the player off expo-audio's list. `release` frees it.
  current.audio.remove();
  current.audio.release();
}

export function playOrPause(episode: Episode): void {
  const { current, phase } = usePlayer.getState();
  if (current?.episode.id !== episode.id || phase === 'failed') start(episode);
  else if (phase === 'playing') current.audio.pause();
  else if (phase === 'paused') void orFail(current, () => current.audio.play());
  else stop();
}

export function seek(episode: Episode, seconds: number): void {
  const place = Math.min(Math.max(seconds, 0), episode.audioSeconds);
  rememberPlace(episode.audioUrl, place);
  const { current, phase } = usePlayer.getState();
  if (current?.episode.id === episode.id && phase !== 'loading') {
    void orFail(current, () => seekExactly(current.audio, place));
  }
}

export function setSpeed(speed: number): void {
  rememberSpeed(speed);
  usePlayer.getState().current?.audio.setPlaybackRate(speed);
}

// A recording that is withdrawn, replaced or no longer suitable must not play on.
contentStore.subscribe(({ data }) => {
  const playing = usePlayer.getState().current?.episode;
  if (!data?.some(({ id, audioUrl }) => id === playing?.id && audioUrl === playing.audioUrl))
    stop();
});

onSessionEnd(stop);
