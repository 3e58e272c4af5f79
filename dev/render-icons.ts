import { fileURLToPath } from 'node:url';
import {
  DROP,
  DROP_GLINT,
  DROP_PLACE,
  LEAF_PLACE,
  LEAFLET,
  LEAFLET_PLACES,
  PAINTS,
  STEM,
} from '@rowan/core/brand';
import { launchBrowser } from './browser';

interface Picture {
  size: number;
  /** The share of the picture's height that the logo takes. */
  scale: number;
  leaf: string;
  berry: string;
  ground?: string;
}

const ON_GREEN = { leaf: '#E3F1E8', berry: '#F2495C' };
const SILHOUETTE = { leaf: 'white', berry: 'white' };

// Android crops adaptive icons to their middle 66 parts in 108, and splash images to a circle.
const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, scale: 0.7, ground: '#14523A', ...ON_GREEN },
  'adaptive-icon': { size: 432, scale: 0.48, ...ON_GREEN },
  'monochrome-icon': { size: 432, scale: 0.48, ...SILHOUETTE },
  'notification-icon': { size: 96, scale: 0.92, ...SILHOUETTE },
  splash: { size: 640, scale: 0.8, ...PAINTS.light },
  'splash-dark': { size: 640, scale: 0.8, ...PAINTS.dark },
};

function logoSvg({ scale, leaf, berry, ground = 'none' }: Picture): string {
  const leaflets = LEAFLET_PLACES.map((place) => `<path d="${LEAFLET}" transform="${place}"/>`);
  return `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${ground}">
      <g transform="scale(${scale}) translate(-50 -50)">
        <g fill="${leaf}" transform="${LEAF_PLACE}"><path d="${STEM}"/>${leaflets.join('')}</g>
        <g transform="${DROP_PLACE}">
          <path d="${DROP}" fill="${berry}"/>
          <path d="${DROP_GLINT}" fill="none" stroke="#fffb" stroke-width="2" stroke-linecap="round"/>
        </g>
      </g>
    </svg>`;
}

const browser = await launchBrowser();
for (const [name, picture] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
  await page.setContent(logoSvg(picture));
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: !picture.ground });
}
await browser.close();
