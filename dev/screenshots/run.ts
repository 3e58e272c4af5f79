import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { LONDON } from '@rowan/core/calendar';
import type { Browser, Page, ViewportSize } from 'playwright-core';
import { launchBrowser } from '../browser';
import { buildConsole } from '../console/build';
import { startThrowawayServer } from '../server/throwaway-server';
import { photograph } from './camera';
import { type Photo, writeContactSheets } from './contact-sheet';
import { readOptions } from './options';
import { findScenes, type Scene } from './scene';
import { setStage } from './stage';
import { exportPhone } from './web-export';

const OUT = join(import.meta.dirname, 'out');
const PHONE_ASPECT = 932 / 430;

const options = readOptions();

const DEVICES = {
  phone: {
    build: exportPhone,
    deviceScaleFactor: 2,
    sizes: options.widths.map((width) => ({ width, height: Math.round(width * PHONE_ASPECT) })),
  },
  desktop: {
    build: buildConsole,
    deviceScaleFactor: 1,
    sizes: [{ width: 1360, height: 850 }],
  },
};

function reportFault(scene: Scene, error: unknown): void {
  console.error(`${scene.name}: ${error}`);
  process.exitCode = 1;
}

async function photographEachWay(
  page: Page,
  name: string,
  sizes: ViewportSize[],
): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const size of sizes) {
    for (const colorScheme of options.themes) {
      const path = join(OUT, `${name}-${colorScheme}-${size.width}.png`);
      await page.emulateMedia({ colorScheme });
      await photograph(page, size, !options.crop, path);
      photos.push({ path, width: size.width });
    }
  }
  return photos;
}

async function shoot(browser: Browser, scene: Scene): Promise<Photo[]> {
  const { sizes, deviceScaleFactor } = DEVICES[scene.device];
  const server = await startThrowawayServer();
  const page = await browser.newPage({
    viewport: sizes[0],
    deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: LONDON,
    reducedMotion: 'reduce',
  });
  try {
    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => reportFault(scene, error));
    const stage = await setStage(server.world, page, scene);
    // A scene that fails is still photographed, which shows where it stopped.
    await scene.arrange(stage).catch((error) => reportFault(scene, error));
    return await photographEachWay(page, scene.name, sizes);
  } finally {
    await page.close();
    await server.stop();
  }
}

const scenes = await findScenes(options.words);
if (scenes.length === 0)
  throw new Error(`No scene's name holds "${options.words.join('" or "')}".`);
for (const device of new Set(scenes.map((scene) => scene.device))) await DEVICES[device].build();
rmSync(OUT, { recursive: true, force: true });

const browser = await launchBrowser();
const photos: Photo[] = [];
for (const scene of scenes) photos.push(...(await shoot(browser, scene)));
const sheets = await writeContactSheets(browser, photos, OUT);
await browser.close();
console.log([`${photos.length} pictures, gathered on:`, ...sheets].join('\n'));
