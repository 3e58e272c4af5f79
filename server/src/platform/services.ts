import type { DestinationStream } from 'pino';
import type { Clock } from './clock';

/** What an entry point hands to the server. */
export interface Services {
  clock: Clock;
  logOutput: DestinationStream;
}
