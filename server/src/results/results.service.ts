import { Injectable } from '@nestjs/common';
import { outstandingResults } from '@rowan/core/results/outstanding';
import { EMPTY_REPORT, type ResultSet } from '@rowan/core/results/result-set';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database';
import { Vault } from '../encryption/vault';
import { notFound } from '../http/api-error';
import { type PlanGuidance, releasedGuidance } from '../reviews/reviews.tables';
import { type ResultSetRow, resultSets } from './results.tables';

const NEWEST_FIRST = [desc(resultSets.sampledAt), desc(resultSets.receivedAt), desc(resultSets.id)];

/** A ready result, with the actions that it allows and those that it blocks. */
export type GuidedResult = ResultSet & PlanGuidance;

/**
 * The release gate: whatever shows a customer a result, or acts on one, reads it here. It opens
 * only what a GP's release wrote, and never the lab's drafts.
 */
@Injectable()
export class ResultsService {
  private readonly ownSet;

  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
  ) {
    this.ownSet = db
      .select()
      .from(resultSets)
      .where(
        and(
          eq(resultSets.id, sql.placeholder('id')),
          eq(resultSets.userId, sql.placeholder('userId')),
        ),
      )
      .prepare('own_result_set');
  }

  async list(userId: string, db: Executor = this.db): Promise<ResultSet[]> {
    const rows = await db
      .select()
      .from(resultSets)
      .where(eq(resultSets.userId, userId))
      .orderBy(...NEWEST_FIRST);
    return rows.map((row) => this.open(row));
  }

  async get(userId: string, id: string): Promise<ResultSet> {
    const [row] = await this.ownSet.execute({ id, userId });
    if (!row) throw notFound('result');
    return this.open(row);
  }

  async latest(userId: string): Promise<ResultSet> {
    const row = await this.newestReadyRow(this.db, userId);
    if (!row) throw notFound('result');
    return this.open(row.set);
  }

  async outstanding(userId: string): Promise<ResultSet[]> {
    return outstandingResults(await this.list(userId));
  }

  /** The customer's newest ready result. */
  findLatestGuided(userId: string, db: Executor = this.db): Promise<GuidedResult | null> {
    return this.guided(db, userId);
  }

  /** Null unless the result is the customer's own, and ready. */
  findGuided(userId: string, id: string, db: Executor = this.db): Promise<GuidedResult | null> {
    return this.guided(db, userId, eq(resultSets.id, id));
  }

  private async guided(db: Executor, userId: string, filter?: SQL): Promise<GuidedResult | null> {
    const row = await this.newestReadyRow(db, userId, filter);
    if (!row) return null;
    const { set, sealedGuidance } = row;
    const guidance = this.vault.open(releasedGuidance.sealedGuidance, set.id, sealedGuidance);
    return { ...this.open(set), ...guidance };
  }

  private async newestReadyRow(db: Executor, userId: string, filter?: SQL) {
    const [row] = await db
      .select({ set: resultSets, sealedGuidance: releasedGuidance.sealedGuidance })
      .from(resultSets)
      .innerJoin(releasedGuidance, eq(releasedGuidance.resultSetId, resultSets.id))
      .where(and(eq(resultSets.userId, userId), eq(resultSets.status, 'ready'), filter))
      .orderBy(...NEWEST_FIRST)
      .limit(1);
    return row;
  }

  private open(row: ResultSetRow): ResultSet {
    const { id, sealedReport } = row;
    return {
      id,
      kitId: row.kitId,
      userId: row.userId,
      status: row.status,
      collection: row.collection,
      sampledAt: row.sampledAt.toISOString(),
      receivedAt: row.receivedAt.toISOString(),
      releasedAt: row.releasedAt?.toISOString() ?? null,
      ...(sealedReport ? this.vault.open(resultSets.sealedReport, id, sealedReport) : EMPTY_REPORT),
    };
  }
}
