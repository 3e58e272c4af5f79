import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Another address for a database, which a test can take down without troubling anyone else. */
export async function linkTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isDown = false;

  const relay = createServer((socket) => {
    if (isDown) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut() {
      isDown = true;
      sockets.forEach((socket) => socket.resetAndDestroy());
    },
    mend() {
      isDown = false;
    },
  };
}
