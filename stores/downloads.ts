import type { ContentItem } from '@rowan/core/content/item';
import { MEDIA_PATH } from '@rowan/core/content/media';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { services } from '@/services/services';
import { contentStore } from './content';
import { onSessionEnd, useSession } from './session';

interface Downloads {
  /** Where each finished file is on the phone, by its path on the server. */
  held: Record<string, string>;
  underWay: string[];
}

/** The pictures and audio of saved items. */
export const useDownloads = create<Downloads>(() => ({ held: {}, underWay: [] }));

const mediaOf = ({ imageUrl, audioUrl }: ContentItem): string[] =>
  audioUrl ? [imageUrl, audioUrl] : [imageUrl];

/** The phone's own copy if it has one, and otherwise the server's. */
export function uriOf(path: string, { held } = useDownloads.getState()): string {
  return held[path] ?? services().apiUrl + path;
}

export function progressOf(
  item: ContentItem,
  { held, underWay }: Downloads,
): 'done' | 'underWay' | 'waiting' {
  const missing = mediaOf(item).filter((path) => !held[path]);
  if (missing.length === 0) return 'done';
  return missing.some((path) => underWay.includes(path)) ? 'underWay' : 'waiting';
}

/** Undefined while the feed is still being opened, when nothing may be thrown away. */
function wantedPaths(): string[] | undefined {
  if (!useSession.getState().token) return [];
  return contentStore
    .getState()
    .data?.filter(({ saved }) => saved)
    .flatMap(mediaOf);
}

function keepOnlyWanted(): void {
  const wanted = wantedPaths();
  if (!wanted) return;
  const { offlineFiles } = services();
  const held: Downloads['held'] = {};
  for (const { name, uri } of offlineFiles.list()) {
    if (wanted.includes(MEDIA_PATH + name)) held[MEDIA_PATH + name] = uri;
    else offlineFiles.remove(name);
  }
  useDownloads.setState({ held });
}

async function download(path: string): Promise<void> {
  const { held, underWay } = useDownloads.getState();
  if (held[path] || underWay.includes(path)) return;

  const { apiUrl, offlineFiles } = services();
  useDownloads.setState({ underWay: [...underWay, path] });
  try {
    await offlineFiles.download(apiUrl + path, path.slice(MEDIA_PATH.length));
    // The customer may have removed the item, or signed out, in the meantime.
    keepOnlyWanted();
  } finally {
    useDownloads.setState((now) => ({ underWay: now.underWay.filter((other) => other !== path) }));
  }
}

async function followSavedItems(): Promise<void> {
  keepOnlyWanted();
  await Promise.all(wantedPaths()?.map(download) ?? []);
}

contentStore.subscribe(({ data }) => {
  // Every refresh comes through here, so whatever fails is soon tried again.
  if (data && useSession.getState().token) followSavedItems().catch(() => undefined);
});

onSessionEnd(() => {
  useDownloads.setState({ held: {} });
  services().offlineFiles.removeAll();
});
onSessionEnd(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));
