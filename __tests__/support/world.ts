import { World } from '@/dev/harness/world';
import { followClock } from '@/dev/phone/serverClock';

class PhoneWorld extends World {
  /** Moving the server's clock moves the phone's too, even while the phone is offline. */
  override async send(...request: Parameters<World['send']>) {
    const reply = await super.send(...request);
    followClock(reply.headers);
    return reply;
  }
}

/** This test file's own server. */
export const world = new PhoneWorld(globalThis.serverUrl);
