import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './services';

// Android's share sheet can report that it is done before the chosen app has read the file.
const TIME_TO_READ_MS = 60_000;

export function createPhoneSharing(): FileSharing {
  const folder = new Directory(Paths.cache, 'to-share');
  let deletion: ReturnType<typeof setTimeout> | undefined;

  function deleteCopies(): void {
    if (folder.exists) folder.delete();
  }

  // The app may have been closed before it could delete the last one.
  deleteCopies();

  return {
    async share({ name, mimeType, bytes }) {
      clearTimeout(deletion);
      try {
        folder.create({ idempotent: true });
        const file = new File(folder, name);
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
      } finally {
        deletion = setTimeout(deleteCopies, TIME_TO_READ_MS);
      }
    },
  };
}
