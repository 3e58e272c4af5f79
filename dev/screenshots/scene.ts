import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import type { Page } from 'playwright-core';
import type { World } from '../harness/world';

/** What a scene works with. Each scene has a server, a database and a browser profile of its own. */
export interface Stage {
  world: World;
  page: Page;
  /** Signs in on the phone through the emailed link, and waits for the first sync. */
  signIn(customer: { email: string }): Promise<void>;
  /** Loads a route afresh, as a cold start does, with the browser's clock set to the server's. */
  open(path: string): Promise<void>;
  /** Presses the visible control that has exactly this text or label. */
  tap(name: string): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  goOffline(): Promise<void>;
}

type Arrange = (stage: Stage) => Promise<unknown>;

/** A file in `scenes/` exports these as `scenes`. Each is photographed as it leaves the page. */
export type Scenes = Record<string, Arrange>;

/** A file of console scenes also exports `device = 'desktop'`. */
type Device = 'phone' | 'desktop';

export interface Scene {
  name: string;
  device: Device;
  arrange: Arrange;
}

const FOLDER = new URL('scenes/', import.meta.url);

async function scenesIn(file: string): Promise<Scene[]> {
  const area: { scenes: Scenes; device?: Device } = await import(new URL(file, FOLDER).href);
  return Object.entries(area.scenes).map(([name, arrange]) => ({
    name: `${basename(file, '.ts')}-${name}`,
    device: area.device ?? 'phone',
    arrange,
  }));
}

/** The scenes whose names hold any of the words, or all of them when there are no words. */
export async function findScenes(words: string[]): Promise<Scene[]> {
  const files = readdirSync(FOLDER).filter((file) => file.endsWith('.ts'));
  const scenes = (await Promise.all(files.map(scenesIn))).flat();
  return scenes.filter(
    ({ name }) => words.length === 0 || words.some((word) => name.includes(word)),
  );
}
