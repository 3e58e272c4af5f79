import type { OfflineFiles, Services } from '@/services/services';

/** Stands in for the phone's disk. Files really are downloaded, and then held in memory. */
export function memoryFiles(
  fetch: Services['fetch'],
  toUri: (file: Blob, name: string) => string,
): OfflineFiles {
  const uris = new Map<string, string>();
  return {
    list: () => [...uris].map(([name, uri]) => ({ name, uri })),
    async download(url, name) {
      const response = await fetch(url, { method: 'GET', cache: 'no-store' });
      if (!response.ok) throw new Error(`The download gave ${response.status}`);
      uris.set(name, toUri(await response.blob(), name));
    },
    remove: (name) => void uris.delete(name),
    removeAll: () => uris.clear(),
  };
}
