import { writeFile } from 'node:fs/promises';
import { serverPath } from '@rowan/server/paths';
import { launchBrowser } from '../browser';
import { DISHES } from './dishes';
import { LANDSCAPES } from './landscapes';
import { STILL_LIFES } from './still-lifes';

// Each subject keeps to the middle, so that a picture can be cropped to a square or a banner.
const VIEW_BOX = '-160 -100 320 200';

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: 1200, height: 750 } });
const devTools = await page.context().newCDPSession(page);
for (const [name, parts] of Object.entries({ ...STILL_LIFES, ...LANDSCAPES, ...DISHES })) {
  await page.setContent(
    `<svg viewBox="${VIEW_BOX}" style="position: fixed; inset: 0">${parts.join('')}</svg>`,
  );
  const { data } = await devTools.send('Page.captureScreenshot', { format: 'webp', quality: 80 });
  await writeFile(serverPath('starter-artwork', `${name}.webp`), data, 'base64');
}
await browser.close();
