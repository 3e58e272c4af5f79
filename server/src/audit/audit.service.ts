import { Injectable } from '@nestjs/common';
import type { AuditAction } from '@rowan/core/audit';
import type { Caller } from '../access/allow';
import type { Executor } from '../database/database';
import { Clock } from '../platform/clock';
import { auditEvents } from './audit.tables';

@Injectable()
export class AuditService {
  constructor(private readonly clock: Clock) {}

  async record(
    db: Executor,
    member: Pick<Caller, 'id' | 'role'>,
    action: AuditAction,
    about: { userId: string } | { subject: string },
  ): Promise<void> {
    await db
      .insert(auditEvents)
      .values({ at: this.clock.now(), staffId: member.id, role: member.role, action, ...about });
  }
}
