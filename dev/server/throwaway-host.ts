// The phone's tests run this as a child process, so the server's code is loaded once for them all.
// Each connection is told the address of a new throwaway server, which lasts until it hangs up.
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { buildConsole } from '../console/build';
import { startThrowawayServer } from './throwaway-server';

const loans = new Map<Socket, Promise<void>>();

async function lendServer(borrower: Socket): Promise<void> {
  const hungUp = finished(borrower.resume()).catch(() => undefined);
  const { world, stop } = await startThrowawayServer();
  borrower.write(world.url);
  await hungUp;
  await stop();
}

const host = createServer((borrower) => {
  const loan = lendServer(borrower).catch((error) => {
    console.error(error);
    borrower.resetAndDestroy();
  });
  loans.set(borrower, loan);
});
await buildConsole();
await once(host.listen(0, '127.0.0.1'), 'listening');
process.send?.((host.address() as AddressInfo).port);

// However the tests end, every database is dropped before this process does.
await Promise.race(['disconnect', 'SIGINT', 'SIGTERM'].map((event) => once(process, event)));
for (const borrower of loans.keys()) borrower.destroy();
await Promise.all(loans.values());
process.exit();
