import { execa } from 'execa';

/** Builds into console/dist, where the server looks. */
export async function buildConsole(): Promise<void> {
  // Vitest sets NODE_ENV to "test", which would give React's development build.
  const env = { NODE_ENV: 'production' };
  await execa({ cwd: new URL('../../console', import.meta.url), env })`npm run build`;
}
