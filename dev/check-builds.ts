// Fails if a production build holds anything from dev/. A source map lists what went into a build.
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

const ROOT = join(import.meta.dirname, '..');

const BUILDS = [
  { folder: 'dist/_expo/static/js/ios', entry: 'index.tsx' },
  { folder: 'dist/_expo/static/js/android', entry: 'index.tsx' },
  { folder: 'server/dist', entry: 'server/src/main.ts' },
  { folder: 'console/dist/assets', entry: 'console/src/main.tsx' },
];

/** Metro names a source from the repository's root, with a leading slash, and Vite from the map. */
function fromRoot(folder: string, source: string): string {
  return relative(ROOT, join(ROOT, source.startsWith('/') ? '' : folder, source));
}

async function sourcesOf(folder: string): Promise<string[]> {
  const names = await readdir(join(ROOT, folder));
  const maps = await Promise.all(
    names
      .filter((name) => name.endsWith('.map'))
      .map((name) => readFile(join(ROOT, folder, name), 'utf8')),
  );
  return maps.flatMap((map) => JSON.parse(map).sources).map((source) => fromRoot(folder, source));
}

for (const { folder, entry } of BUILDS) {
  const sources = await sourcesOf(folder);
  if (!sources.includes(entry)) throw new Error(`No source map in ${folder} lists ${entry}`);

  const fromDev = sources.filter((source) => /^dev\/|@rowan\/dev\//.test(source));
  if (fromDev.length > 0) throw new Error(`${folder} holds ${fromDev.join(', ')}`);
  console.log(`${folder}: ${sources.length} sources, none from dev/`);
}
