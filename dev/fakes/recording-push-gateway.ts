import type { PushDevice } from '@rowan/core/notifications/device';
import type { Push, PushGateway, PushOutcome } from '@rowan/server/notifications/push/push-gateway';

/** Keeps each push and passes nothing on. */
export class RecordingPushGateway implements PushGateway {
  /** Pushes for these platforms fail, as in an outage. */
  readonly outages = new Set<PushDevice['platform']>();
  /** The tokens of phones that the app has been removed from. */
  readonly deadTokens = new Set<string>();
  private readonly pushes = new Map<string, Push[]>();

  async send({ platform, token }: PushDevice, push: Push): Promise<PushOutcome> {
    if (this.outages.has(platform)) throw new Error('The push gateway is down');
    if (this.deadTokens.has(token)) return 'dead_token';
    this.pushes.set(token, [push, ...this.sentTo(token)]);
    return 'done';
  }

  /** Newest first. */
  sentTo(token: string): Push[] {
    return this.pushes.get(token) ?? [];
  }
}
