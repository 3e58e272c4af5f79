import { join } from 'node:path';
import { execa } from 'execa';
import type { BrowserContext } from 'playwright-core';

const PROJECT = join(import.meta.dirname, '../phone');
const EXPORTED = join(PROJECT, 'dist/web');

/** Bundles the dev phone app for a browser. Metro's cache makes a repeat quick. */
export async function exportPhone(): Promise<void> {
  const run = execa({ cwd: PROJECT, preferLocal: true, env: { EXPO_OFFLINE: '1' } });
  await run`expo export --platform web --no-minify --output-dir ${EXPORTED}`;
}

/** Answers for the app's own files on the API's origin, so that the API needs no CORS. */
export async function servePhone(context: BrowserContext, isOffline: () => boolean): Promise<void> {
  await context.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    if (route.request().isNavigationRequest()) {
      return route.fulfill({ path: join(EXPORTED, 'index.html') });
    }
    if (/^\/(_expo|assets)\//.test(pathname)) {
      return route.fulfill({ path: join(EXPORTED, decodeURIComponent(pathname)) });
    }
    return isOffline() ? route.abort('internetdisconnected') : route.continue();
  });
}
