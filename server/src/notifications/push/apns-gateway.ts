import { createPrivateKey } from 'node:crypto';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import type { PushDevice } from '@rowan/core/notifications/device';
import { SignJWT } from 'jose';
import type { Clock } from '../../platform/clock';
import { GATEWAY_TIMEOUT_MS, type Push, type PushGateway, type PushOutcome } from './push-gateway';
import { RenewingToken } from './renewing-token';

export interface ApnsKeys {
  /** `https://api.push.apple.com`, or `https://api.sandbox.push.apple.com` for development builds. */
  url: string;
  teamId: string;
  keyId: string;
  /** The text of the `.p8` file. */
  privateKey: string;
  bundleId: string;
}

interface Reply {
  status?: number;
  reason?: string;
}

const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

/** Apple's gateway, over HTTP/2 with token authentication. */
export class ApnsGateway implements PushGateway {
  private readonly providerToken: RenewingToken;
  private session?: ClientHttp2Session;

  constructor(
    private readonly keys: ApnsKeys,
    clock: Clock,
  ) {
    const key = createPrivateKey(keys.privateKey);
    this.providerToken = new RenewingToken(clock, (now) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keys.keyId })
        .setIssuer(keys.teamId)
        .setIssuedAt(now)
        .sign(key),
    );
  }

  async send({ token }: PushDevice, { id, kind, title, body, route }: Push): Promise<PushOutcome> {
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${token}`,
      authorization: `bearer ${await this.providerToken.get()}`,
      'apns-topic': this.keys.bundleId,
      'apns-push-type': 'alert',
      'apns-collapse-id': id,
    };
    const { status, reason = 'no reason' } = await this.request(headers, {
      aps: { alert: { title, body }, sound: 'default', 'thread-id': kind },
      // On iOS, expo-notifications hands the app only what is under this key.
      body: { id, route },
    });
    if (status === 200) return 'done';
    if (DEAD_TOKEN_REASONS.includes(reason)) return 'dead_token';
    throw new Error(`APNs answered ${status ?? 'nothing'} (${reason})`);
  }

  private async request(headers: OutgoingHttpHeaders, payload: object): Promise<Reply> {
    const session = this.openSession();
    try {
      const stream = session.request(headers, { signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
      let status: number | undefined;
      stream.on('response', (reply) => (status = reply[':status']));
      const json = await text(stream.end(JSON.stringify(payload)));
      return { status, reason: json ? (JSON.parse(json) as Reply).reason : undefined };
    } catch (error) {
      // A connection that has gone quiet still looks open, and would fail every later push.
      session.destroy();
      throw error;
    }
  }

  /** Apple asks for one lasting connection, not one a push. */
  private openSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      this.session = connect(this.keys.url);
      // Requests in flight get the same error. With no listener here it would end the process.
      this.session.on('error', () => undefined).unref();
    }
    return this.session;
  }
}
