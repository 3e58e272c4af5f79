import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { PushDevice } from '@rowan/core/notifications/device';
import { addHours } from 'date-fns/addHours';
import { SignJWT } from 'jose';
import type { Clock } from '../../platform/clock';
import { GATEWAY_TIMEOUT_MS, type Push, type PushGateway, type PushOutcome } from './push-gateway';
import { RenewingToken } from './renewing-token';

export interface FcmKeys {
  /** `https://fcm.googleapis.com` */
  url: string;
  /** The service account's key file, as Google issues it. */
  serviceAccount: Record<'project_id' | 'client_email' | 'private_key' | 'token_uri', string>;
}

interface Refusal {
  error?: { details?: { errorCode?: string }[] };
}

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

// The token is the only argument that we do not write ourselves.
const DEAD_TOKEN_CODES = ['UNREGISTERED', 'INVALID_ARGUMENT'];

/** Google's gateway: the FCM HTTP v1 API, called as a service account. */
export class FcmGateway implements PushGateway {
  private readonly accessToken: RenewingToken;

  constructor(
    private readonly keys: FcmKeys,
    clock: Clock,
  ) {
    const key = createPrivateKey(keys.serviceAccount.private_key);
    this.accessToken = new RenewingToken(clock, (now) => this.fetchAccessToken(key, now));
  }

  async send({ token }: PushDevice, { id, kind, title, body, route }: Push): Promise<PushOutcome> {
    const reply = await this.post({
      token,
      notification: { title, body },
      data: { id, route },
      android: { priority: 'HIGH', notification: { channel_id: kind, tag: id } },
    });
    // In an outage the body can be a web page.
    const { error } = (await reply.json().catch(() => ({}))) as Refusal;
    if (reply.ok) return 'done';

    const code = error?.details?.find((detail) => detail.errorCode)?.errorCode ?? 'no code';
    if (DEAD_TOKEN_CODES.includes(code)) return 'dead_token';
    if (reply.status === 401) this.accessToken.forget();
    throw new Error(`FCM answered ${reply.status} (${code})`);
  }

  private async post(message: object): Promise<Response> {
    const { url, serviceAccount } = this.keys;
    return fetch(`${url}/v1/projects/${serviceAccount.project_id}/messages:send`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await this.accessToken.get()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
  }

  private async fetchAccessToken(key: KeyObject, now: Date): Promise<string> {
    const { client_email: issuer, token_uri: tokenUrl } = this.keys.serviceAccount;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(issuer)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(addHours(now, 1))
      .sign(key);
    const reply = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    if (!reply.ok) throw new Error(`Google answered ${reply.status} to the service account`);
    return ((await reply.json()) as { access_token: string }).access_token;
  }
}
