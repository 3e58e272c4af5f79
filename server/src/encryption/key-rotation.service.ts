import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import { connectionName, Database, type Executor } from '../database/database';
import { keysInUse } from './encryption.tables';
import { SEALED_PLACES, type SealedPlace } from './sealed-places';
import { type Sealed, Vault } from './vault';

const BATCH_SIZE = 200;
const PAUSE_BETWEEN_PASSES_MS = 200;

export interface RotatedBatch {
  column: string;
  count: number;
}

/** Keeps no record of its progress: each value names its key, so a new run finds what is left. */
@Injectable()
export class KeyRotation {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
  ) {}

  /** Yields each batch as it commits, and ends once the database needs no other key. */
  async *rotate(): AsyncGenerator<RotatedBatch> {
    await this.refuseIfAnotherKeySeals(this.db);
    while (true) {
      for (const place of SEALED_PLACES) yield* this.passOver(place);
      if (await this.retireOtherKeys()) return;
      await sleep(PAUSE_BETWEEN_PASSES_MS);
    }
  }

  private async *passOver(place: SealedPlace): AsyncGenerator<RotatedBatch> {
    let rowIds = await this.resealBatch(place);
    while (rowIds.length > 0) {
      yield { column: place.name, count: rowIds.length };
      rowIds = await this.resealBatch(place, rowIds.at(-1));
    }
  }

  /**
   * Rows stay locked from read to write, so nobody's change is overwritten. A row that someone
   * else holds is left for the next pass, so a batch never waits and cannot deadlock.
   */
  private resealBatch(place: SealedPlace, afterRowId?: string): Promise<string[]> {
    const { table, primaryKey, column } = place;
    return this.db.transaction(async (tx) => {
      const rows = await tx
        .select({ id: sql`${primaryKey}`.mapWith(String), sealed: sql<Sealed<unknown>>`${column}` })
        .from(table)
        .where(and(this.isStale(place), afterRowId ? gt(primaryKey, afterRowId) : undefined))
        .orderBy(primaryKey)
        .limit(BATCH_SIZE)
        .for('no key update', { skipLocked: true });

      const ids = rows.map(({ id }) => id);
      const values = rows.map(({ id, sealed }) => this.reseal(place, id, sealed));
      const idArray = sql`${sql.param(ids)}::${sql.raw(primaryKey.getSQLType())}[]`;
      await tx
        .update(table)
        .set({ [column.name]: sql`fresh.value` })
        .from(sql`unnest(${idArray}, ${sql.param(values)}::bytea[]) as fresh(id, value)`)
        .where(eq(primaryKey, sql`fresh.id`));
      return ids;
    });
  }

  private reseal({ name, column }: SealedPlace, id: string, sealed: Sealed<unknown>): Buffer {
    try {
      return this.vault.seal(column, id, this.vault.open(column, id, sealed));
    } catch (cause) {
      throw new Error(`${name} is damaged in row ${id}. Restore it, then run this again.`, {
        cause,
      });
    }
  }

  /** Gives false while a value is left. No server starts between that check and its answer. */
  private retireOtherKeys(): Promise<boolean> {
    return this.db.transaction(async (tx) => {
      await tx.execute(sql`lock table ${keysInUse} in exclusive mode`);
      await this.refuseIfAnotherKeySeals(tx);
      for (const place of SEALED_PLACES) {
        if ((await tx.$count(place.table, this.isStale(place))) > 0) return false;
      }
      await tx.delete(keysInUse).where(ne(keysInUse.id, this.vault.sealingKeyId));
      return true;
    });
  }

  /** Such a server would go on writing under the old key, and might not have the new one at all. */
  private async refuseIfAnotherKeySeals(db: Executor): Promise<void> {
    const keyId = this.vault.sealingKeyId;
    const { rowCount } = await db.execute(sql`
      select from pg_stat_activity
      where datname = current_database()
        and application_name like ${connectionName('%')}
        and application_name <> ${connectionName(keyId)}`);
    if (rowCount === 0) return;
    throw new Error(
      `A running server encrypts with another key. Restart every server with key ${keyId} first in ENCRYPTION_KEYS, then run this again.`,
    );
  }

  private isStale({ column }: SealedPlace): SQL {
    return sql`get_byte(${column}, 0) <> ${this.vault.sealingKeyId}`;
  }
}
