import type { PushDevice } from '@rowan/core/notifications/device';
import type { Message } from '@rowan/core/notifications/notification';

export interface Push extends Message {
  /** The inbox item's id. The phone shows one notification for it, however often it is sent. */
  id: string;
}

export type PushOutcome = 'done' | 'dead_token';

export abstract class PushGateway {
  /** Throws when the push should be tried again later. */
  abstract send(device: PushDevice, push: Push): Promise<PushOutcome>;
}

export const GATEWAY_TIMEOUT_MS = 10_000;
