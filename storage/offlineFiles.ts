import { Directory, File, Paths } from 'expo-file-system';
import type { OfflineFiles } from '@/services/services';

// The phone may empty its cache whenever it likes, so finished files are kept with the documents.
const finished = (): Directory => new Directory(Paths.document, 'saved-content');
const unfinished = (): Directory => new Directory(Paths.cache, 'saved-content');

function created(folder: Directory): Directory {
  folder.create({ idempotent: true });
  return folder;
}

export const offlineFiles: OfflineFiles = {
  list: () => created(finished()).list(),

  async download(url, name) {
    // Android leaves part of a file behind when a download fails.
    const file = new File(created(unfinished()), name);
    await File.downloadFileAsync(url, file, { idempotent: true });
    await file.move(created(finished()));
  },

  remove: (name) => new File(finished(), name).delete(),

  removeAll() {
    for (const folder of [finished(), unfinished()]) if (folder.exists) folder.delete();
  },
};
