import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from '@/dev/harness/client';
import { followClock } from '@/dev/phone/serverClock';

export const VERSIONS_FOLDER = 'dev/saved-copies/versions';

let host: ChildProcess;

export const readSaved = (version, name) =>
  JSON.parse(readFileSync(path.join(VERSIONS_FOLDER, version, name), 'utf8'));

/** Serves a version's saved database until the test ends, and gives its customer. */
export async function savedCustomer(version) {
  const execArgv = ['--import', '@swc-node/register/esm-register'];
  host = fork('saved-copies/host.ts', [version], { cwd: 'dev', execArgv });
  const [url] = await Promise.race([once(host, 'message'), once(host, 'disconnect')]);
  if (!url) throw new Error('The saved database did not open. Its error is above.');
  const customer = new Client(url, readSaved(version, 'answers.json').token);
  followClock((await customer.send('GET', '/health/live')).headers);
  return customer;
}

afterEach(async () => {
  if (!host.connected) return;
  host.disconnect();
  await once(host, 'exit');
});
