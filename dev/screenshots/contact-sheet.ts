import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Browser } from 'playwright-core';

export interface Photo {
  path: string;
  width: number;
}

const SHEET_WIDTH = 2000;
const GAP = 16;

function fillSheets(photos: Photo[]): Photo[][] {
  const sheets: Photo[][] = [];
  let room = 0;
  for (const photo of photos) {
    if (photo.width > room) {
      sheets.push([]);
      room = SHEET_WIDTH;
    }
    sheets.at(-1)?.push(photo);
    room -= photo.width + GAP;
  }
  return sheets;
}

function figure({ path, width }: Photo): string {
  return `
    <div style="flex: none; width: ${width}px">
      <p style="margin: 0 0 6px; font: 13px sans-serif; color: white">${basename(path, '.png')}</p>
      <img style="width: 100%; border-radius: 20px" src="data:image/png;base64,${readFileSync(path, 'base64')}">
    </div>`;
}

/** Lays photos side by side at their true size, on as many sheets as they need. */
export async function writeContactSheets(
  browser: Browser,
  photos: Photo[],
  folder: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const paths: string[] = [];
  for (const sheet of fillSheets(photos)) {
    const path = join(folder, `sheet-${paths.length + 1}.png`);
    const layout = `display: inline-flex; gap: ${GAP}px; padding: ${GAP}px; background: #626970`;
    await page.setContent(`<main style="${layout}">${sheet.map(figure).join('')}</main>`);
    await page.locator('main').screenshot({ path });
    paths.push(path);
  }
  return paths;
}
