import type { DestinationStream } from 'pino';
import type { PushGateway } from '../notifications/push/push-gateway';
import type { Clock } from './clock';

/** What an entry point hands to the server. */
export interface Services {
  clock: Clock;
  push: PushGateway;
  logOutput: DestinationStream;
}
