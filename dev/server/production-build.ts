import { execa, type ResultPromise } from 'execa';

const cwd = new URL('../../server', import.meta.url);

export async function buildServer(): Promise<void> {
  await execa({ cwd })`npm run build`;
}

/** Runs a command of the production build. It resolves however the process ends. */
export function runBuiltServer(args: string[], env: Record<string, string>): ResultPromise {
  return execa({ cwd, env, reject: false, forceKillAfterDelay: false })`node dist/main.js ${args}`;
}
