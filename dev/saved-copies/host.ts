// The phone's tests run this as a child process. It serves a saved copy until they disconnect.
import { once } from 'node:events';
import { openCopy } from './copy';

const disconnected = once(process, 'disconnect');
const { world, stop } = await openCopy(String(process.argv[2]));
process.send?.(world.url);
await disconnected;
await stop();
