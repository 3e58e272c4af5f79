import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server on loopback that keeps what it is sent and passes nothing on. */
export class Mailbox {
  /** While true, every message is turned away, as in an outage. */
  isDown = false;
  /** Mail to these addresses is turned away. */
  readonly refused = new Set<string>();
  private readonly mail: Mail[] = [];
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, done) =>
      done(this.isDown ? new Error('The mailbox is down') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(this.refused.has(address) ? new Error(`No mailbox for ${address}`) : null),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        this.mail.unshift(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
        );
        done();
      }, done);
    },
  });

  /** Gives the address to send to. */
  async open(): Promise<string> {
    // A sender that is killed resets its connection, which is no reason to stop.
    this.smtp.on('error', () => undefined);
    const server = this.smtp.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(() => resolve()));
  }

  /** Newest first. */
  read(to?: string): Mail[] {
    return this.mail.filter((mail) => !to || mail.to === to.trim().toLowerCase());
  }
}
