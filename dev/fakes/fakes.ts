import { Mailbox } from './mailbox';
import { MovableClock } from './movable-clock';
import { FakePaymentGateway } from './payment-gateway';
import { RecordingPushGateway } from './recording-push-gateway';

/** The server's outside world. Instances that share a database should share one of these. */
export interface Fakes {
  clock: MovableClock;
  mailbox: Mailbox;
  paymentGateway: FakePaymentGateway;
  smtpUrl: string;
  push: RecordingPushGateway;
}

export async function startFakes(): Promise<Fakes> {
  const mailbox = new Mailbox();
  return {
    clock: new MovableClock(),
    mailbox,
    paymentGateway: new FakePaymentGateway(),
    smtpUrl: await mailbox.open(),
    push: new RecordingPushGateway(),
  };
}
