/** A player that makes no sound. A test moves it along with `report`. */
class Player {
  source = null;
  lockScreen = null;
  currentStatus = { isLoaded: false, playing: false, currentTime: 0, duration: 0, playbackRate: 1 };
  private readonly listeners = new Set<(status: object) => void>();

  report(change) {
    this.currentStatus = { ...this.currentStatus, didJustFinish: false, ...change };
    Object.assign(this, this.currentStatus);
    this.listeners.forEach((listener) => listener(this.currentStatus));
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  replace(source) {
    this.source = source;
    this.report({ isLoaded: source !== null, currentTime: 0 });
  }

  play = () => this.report({ playing: true });
  pause = () => this.report({ playing: false });
  seekTo = async (currentTime) => this.report({ currentTime });
  setPlaybackRate = (playbackRate) => this.report({ playbackRate });
  setActiveForLockScreen = (isActive, details) => (this.lockScreen = isActive ? details : null);
  clearLockScreenControls = () => (this.lockScreen = null);
  remove = () => undefined;
  release = () => this.listeners.clear();
}

/** Newest last. */
export const players: Player[] = [];

export function createAudioPlayer(source = null) {
  const player = new Player();
  player.replace(source);
  players.push(player);
  return player;
}

export async function setAudioModeAsync() {}
