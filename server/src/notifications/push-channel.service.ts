import { Injectable } from '@nestjs/common';
import type { PushDevice } from '@rowan/core/notifications/device';
import { and, eq, lte } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { hashOf } from '../access/tokens';
import { Database, type Executor } from '../database/database';
import { Vault } from '../encryption/vault';
import { type Job, Jobs } from '../jobs/jobs';
import { Clock } from '../platform/clock';
import { sessions } from '../sign-in/sign-in.tables';
import { notifications, pushDevices } from './notifications.tables';
import { PushGateway } from './push/push-gateway';

@Injectable()
export class PushChannelService {
  private readonly job: Job;

  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly gateway: PushGateway,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    this.job = jobs.define('send_push', (delivery) => this.send(delivery));
    jobs.everyMinute('release_held_pushes', () => db.transaction((tx) => this.releaseHeld(tx)));
  }

  /** A session has one device and a device one session: the latest to sign in on it. */
  async register(customer: Caller, device: PushDevice): Promise<void> {
    await this.db.transaction(async (tx) => {
      const [session] = await tx
        .select()
        .from(sessions)
        .where(eq(sessions.tokenHash, customer.tokenHash))
        .for('no key update');
      if (!session) return;

      const row = {
        sessionId: session.id,
        userId: customer.id,
        tokenHash: hashOf(device.token),
        sealedDevice: this.vault.seal(pushDevices.sealedDevice, session.id, device),
      };
      await tx.delete(pushDevices).where(eq(pushDevices.sessionId, session.id));
      await tx
        .insert(pushDevices)
        .values(row)
        .onConflictDoUpdate({ target: pushDevices.tokenHash, set: row });
    });
  }

  /** One job a device, so that one gateway's outage repeats nothing through the other. */
  async queue(tx: Executor, userId: string, notificationId: string): Promise<void> {
    const devices = await tx
      .select({ sessionId: pushDevices.sessionId })
      .from(pushDevices)
      .where(eq(pushDevices.userId, userId));
    const deliveries = devices.map(({ sessionId }) => `${notificationId}/${sessionId}`);
    if (deliveries.length > 0) await this.job.add(tx, deliveries);
  }

  private async releaseHeld(tx: Executor): Promise<void> {
    const due = await tx
      .update(notifications)
      .set({ pushHeldUntil: null })
      .where(lte(notifications.pushHeldUntil, this.clock.now()))
      .returning();
    for (const { id, userId, readAt } of due) {
      if (!readAt) await this.queue(tx, userId, id);
    }
  }

  private async send(delivery: string): Promise<void> {
    const [id = '', sessionId = ''] = delivery.split('/');
    const [found] = await this.db
      .select({ message: notifications, device: pushDevices })
      .from(notifications)
      .innerJoin(pushDevices, eq(pushDevices.userId, notifications.userId))
      .where(and(eq(notifications.id, id), eq(pushDevices.sessionId, sessionId)));
    if (!found) return;

    const { kind, title, body, route } = found.message;
    const device = this.vault.open(pushDevices.sealedDevice, sessionId, found.device.sealedDevice);
    const outcome = await this.gateway.send(device, { id, kind, title, body, route });
    if (outcome === 'dead_token') {
      await this.db.delete(pushDevices).where(eq(pushDevices.tokenHash, found.device.tokenHash));
    }
  }
}
