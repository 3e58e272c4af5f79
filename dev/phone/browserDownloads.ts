import type { FileSharing } from '@/services/services';

/** A browser has no share sheet, so the file is downloaded. */
export const browserDownloads: FileSharing = {
  async share({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
