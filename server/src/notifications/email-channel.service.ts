import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { users } from '../account/account.tables';
import { Database, type Executor } from '../database/database';
import { type Job, Jobs } from '../jobs/jobs';
import { Mailer } from '../platform/mailer';
import { notifications } from './notifications.tables';

const SIGN_OFF =
  'This message is also in your inbox in the Rowan app. To choose which emails you get, go to Account, then Notifications.';

@Injectable()
export class EmailChannelService {
  private readonly job: Job;

  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
    jobs: Jobs,
  ) {
    this.job = jobs.define('send_email', (notificationId) => this.send(notificationId));
  }

  queue(tx: Executor, notificationId: string): Promise<void> {
    return this.job.add(tx, [notificationId]);
  }

  private async send(notificationId: string): Promise<void> {
    const [found] = await this.db
      .select({ to: users.email, message: notifications })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(eq(notifications.id, notificationId));
    if (!found) return;

    const { kind, title, body } = found.message;
    const text = kind === 'account' ? body : `${body}\n\n${SIGN_OFF}`;
    await this.mailer.send({ to: found.to, subject: title, text });
  }
}
