import { Injectable } from '@nestjs/common';
import type { Device } from '@rowan/core/account/account';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { Database } from '../database/database';
import { notFound } from '../http/api-error';
import { sessions } from '../sign-in/sign-in.tables';

@Injectable()
export class DevicesService {
  constructor(private readonly db: Database) {}

  async list(customer: Caller): Promise<Device[]> {
    const rows = await this.db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, customer.id))
      .orderBy(desc(sessions.createdAt));
    return rows.map(({ id, deviceName, createdAt, tokenHash }) => ({
      id,
      name: deviceName,
      signedInAt: createdAt.toISOString(),
      isCurrent: tokenHash.equals(customer.tokenHash),
    }));
  }

  async signOut(userId: string, id: string): Promise<void> {
    const { rowCount } = await this.db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), eq(sessions.id, id)));
    if (!rowCount) throw notFound('device');
  }

  async signOutOthers(customer: Caller): Promise<void> {
    await this.db
      .delete(sessions)
      .where(and(eq(sessions.userId, customer.id), ne(sessions.tokenHash, customer.tokenHash)));
  }
}
