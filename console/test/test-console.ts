import { AxeBuilder } from '@axe-core/playwright';
import { launchBrowser } from '@rowan/dev/browser';
import { openConsole } from '@rowan/dev/console/steps';
import { afterAll, expect, onTestFinished } from 'vitest';
import { testServer } from '../../server/test/test-server';

/** A server, a database and Chromium for one test file. Await it at the top of the file. */
export async function testConsole() {
  const [server, browser] = await Promise.all([testServer(), launchBrowser()]);
  afterAll(() => browser.close());

  /** A fresh browser profile. An uncaught error in it fails the test. */
  async function newPage() {
    const viewport = { width: 1360, height: 850 };
    const context = await browser.newContext({ viewport, reducedMotion: 'reduce' });
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    onTestFinished(async () => {
      await context.close();
      expect(errors).toEqual([]);
    });
    return page;
  }

  async function open(who, path) {
    const page = await newPage();
    await openConsole({ world: server.world, page }, who, path);
    return page;
  }

  return { ...server, newPage, open };
}

/** The text of something, once it is on the page. */
export const textOf = (locator) => locator.filter({ visible: true }).innerText();

/** What axe finds wrong with the page as it stands, in light and in dark. */
export async function axeFaults(page) {
  const faults = [];
  await page.addStyleTag({ content: '* { transition: none !important }' });
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.locator(`html[data-mantine-color-scheme=${colorScheme}]`).waitFor();
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, nodes } of violations) {
      faults.push(...nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`));
    }
  }
  return faults;
}
