import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Settings } from './settings';

// Shorter than the ten seconds that the phone waits, so that it hears why a code was not sent.
const SMTP_TIMEOUT_MS = 8_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

interface SmtpFailure {
  code?: string;
  responseCode?: number;
}

@Injectable()
export class Mailer {
  private readonly transport: Transporter;

  constructor(settings: Settings) {
    this.transport = createTransport(
      {
        url: settings.smtpUrl,
        // Connections are reused, and there is always room for another, so a code never queues.
        pool: true,
        maxConnections: Infinity,
        maxRequeues: 1,
        idleTimeout: SMTP_TIMEOUT_MS / 2,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: settings.mailFrom },
    );
  }

  async send(email: Email): Promise<void> {
    await this.transport.sendMail(email).catch(({ code, responseCode }: SmtpFailure) => {
      // A mail server's own words quote the address, which must reach neither a log nor the queue.
      throw new Error(`SMTP failed (${code}, ${responseCode ?? 'no reply'})`);
    });
  }

  close(): void {
    this.transport.close();
  }
}
