import { toast } from '@/components/ui/toast';
import { api } from './api';
import { messageOf } from './apiError';
import { services, type SharedFile } from './services';

/** Fetches a file from the server and opens the share sheet with it. A failure is toasted. */
export async function shareDownload(path: string, file: Omit<SharedFile, 'bytes'>): Promise<void> {
  try {
    const bytes = await api.getFile(path, file.mimeType);
    await services().fileSharing.share({ ...file, bytes });
  } catch (error) {
    toast(messageOf(error), 'urgent');
  }
}
