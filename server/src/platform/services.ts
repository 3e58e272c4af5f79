import type { DestinationStream } from 'pino';
import type { PaymentGateway } from '../billing/payment-gateway';
import type { PushGateway } from '../notifications/push/push-gateway';
import type { Clock } from './clock';

/** What an entry point hands to the server. */
export interface Services {
  clock: Clock;
  paymentGateway: PaymentGateway;
  push: PushGateway;
  logOutput: DestinationStream;
}
