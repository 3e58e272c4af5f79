import type { Page, Request } from 'playwright-core';
import { emailedLinkToken } from '../harness/customers';
import type { World } from '../harness/world';
import { settle } from './camera';
import { frameAsPhone } from './phone-frame';
import type { Scene, Stage } from './scene';
import { servePhone } from './web-export';

/** Gives a function that waits until no API call is under way and the page has stopped changing. */
function watchForRest(page: Page): () => Promise<void> {
  const calls: Request[] = [];
  page.on('request', (request) => request.resourceType() === 'fetch' && calls.push(request));
  page.on('domcontentloaded', () => calls.splice(0));
  return async () => {
    do {
      await Promise.allSettled(calls.splice(0).map((call) => call.response()));
      await settle(page);
    } while (calls.length > 0);
  };
}

export async function setStage(world: World, page: Page, { device }: Scene): Promise<Stage> {
  const comeToRest = watchForRest(page);
  let offline = false;
  if (device === 'phone') {
    await frameAsPhone(page);
    await servePhone(page.context(), () => offline);
    await page.addInitScript((url) => localStorage.setItem('preview.apiUrl', url), world.url);
  }

  async function open(path: string): Promise<void> {
    await page.clock.setSystemTime(await world.now());
    await page.goto(world.url + path, { waitUntil: 'networkidle' });
    await comeToRest();
  }

  return {
    world,
    page,
    open,
    async signIn({ email }) {
      await open(`/sign-in?token=${await emailedLinkToken(world, email)}`);
      await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
      await comeToRest();
    },
    async tap(name) {
      const named = page
        .getByText(name, { exact: true })
        .or(page.getByLabel(name, { exact: true }));
      // A sheet comes last in the page, and a button after a title with the same words.
      await named.filter({ visible: true }).last().click();
      await comeToRest();
    },
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    async goOffline() {
      offline = true;
      await page.context().setOffline(true);
      // Chromium reports itself online again after a page load.
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    },
  };
}
