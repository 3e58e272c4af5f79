import { once } from 'node:events';

export default async function stopHost() {
  const host = globalThis.serverHost;
  if (!host.connected) return;
  host.disconnect();
  await once(host, 'exit');
}
