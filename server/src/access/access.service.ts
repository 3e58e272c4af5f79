import { Injectable } from '@nestjs/common';
import type { Role } from '@rowan/core/roles';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { partners } from '../partners/partners.tables';
import { Clock } from '../platform/clock';
import { sessions } from '../sign-in/sign-in.tables';
import { staff, staffSessions } from '../staff/staff.tables';
import type { Caller } from './allow';
import { hashOf, type TokenKind } from './tokens';

const BEARER_TOKEN = /^[Bb]earer +((customer|staff|partner)_[\w-]+)$/;

interface CallerQuery {
  execute(values: { tokenHash: Buffer; now: Date }): Promise<{ id: string; role?: Role }[]>;
}

@Injectable()
export class AccessService {
  private readonly queries: Record<TokenKind, CallerQuery>;

  constructor(
    db: Database,
    private readonly clock: Clock,
  ) {
    const tokenHash = sql.placeholder('tokenHash');
    this.queries = {
      customer: db
        .select({ id: sessions.userId })
        .from(sessions)
        .where(eq(sessions.tokenHash, tokenHash))
        .prepare('customer_by_token'),
      staff: db
        .select({ id: staff.id, role: staff.role })
        .from(staffSessions)
        .innerJoin(staff, eq(staff.id, staffSessions.staffId))
        .where(
          and(
            eq(staffSessions.tokenHash, tokenHash),
            gt(staffSessions.expiresAt, sql.placeholder('now')),
            isNull(staff.disabledAt),
          ),
        )
        .prepare('staff_by_token'),
      partner: db
        .select({ id: partners.id, role: partners.role })
        .from(partners)
        .where(and(eq(partners.keyHash, tokenHash), isNull(partners.disabledAt)))
        .prepare('partner_by_key'),
    };
  }

  async admit(request: FastifyRequest): Promise<void> {
    const { allowed = [] } = request.routeOptions.config;
    if (allowed === 'anyone' || request.is404) return;

    const caller = await this.identify(request.headers.authorization);
    if (!caller) throw new ApiError(401, { code: 'signed_out', message: 'Please sign in again.' });
    if (!allowed.includes(caller.role)) {
      throw new ApiError(403, { code: 'forbidden', message: "Your account can't do that." });
    }
    request.caller = caller;
  }

  private async identify(authorization = ''): Promise<Caller | null> {
    const [, token, kind] = BEARER_TOKEN.exec(authorization) ?? [];
    if (!token) return null;

    const tokenHash = hashOf(token);
    const [row] = await this.queries[kind as TokenKind].execute({
      tokenHash,
      now: this.clock.now(),
    });
    return row ? { id: row.id, role: row.role ?? 'customer', tokenHash } : null;
  }
}
