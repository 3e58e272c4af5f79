import { fork } from 'node:child_process';
import path from 'node:path';

export default async function startHost({ rootDir }) {
  const host = fork('server/throwaway-host.ts', {
    cwd: path.join(rootDir, 'dev'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  globalThis.serverHost = host;
  process.env.SERVER_HOST_PORT = await new Promise((resolve, reject) => {
    host.once('message', resolve);
    host.once('exit', () => reject(new Error('The server did not load. Its error is above.')));
  });
}
