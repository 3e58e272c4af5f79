import { join } from 'node:path';

/** A path under `server/`. It holds from both `src/` and `dist/`, which sit side by side. */
export function serverPath(...parts: string[]): string {
  return join(import.meta.dirname, '..', ...parts);
}
