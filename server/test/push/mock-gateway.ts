import { once } from 'node:events';
import { onTestFinished } from 'vitest';

export const SAMPLE_PUSH = {
  id: '0b0f3f0e-6a52-4d3c-9a57-0d6b8f6f1c11',
  kind: 'result',
  title: 'Your results are ready',
  body: 'Open Rowan to read them.',
  route: '/results',
};

/** Listens on loopback until the test ends, and gives the address. */
export async function listenForTest(server) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return `http://127.0.0.1:${server.address().port}`;
}

export const toPem = (privateKey) => privateKey.export({ type: 'pkcs8', format: 'pem' });
