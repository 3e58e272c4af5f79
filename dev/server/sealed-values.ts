import type { Database } from '@rowan/server/database/database';
import { SEALED_PLACES } from '@rowan/server/encryption/sealed-places';
import type { Sealed, Vault } from '@rowan/server/encryption/vault';
import { isNotNull, sql } from 'drizzle-orm';

/** Every sealed value in the database, by column. Throws if one does not open. */
export async function openEverySealedValue(
  db: Database,
  vault: Vault,
): Promise<Record<string, unknown[]>> {
  const values: Record<string, unknown[]> = {};
  for (const { name, table, primaryKey, column } of SEALED_PLACES) {
    const rows = await db
      .select({ id: sql`${primaryKey}`.mapWith(String), sealed: sql<Sealed<unknown>>`${column}` })
      .from(table)
      .where(isNotNull(column))
      .orderBy(primaryKey);
    values[name] = rows.map(({ id, sealed }) => vault.open(column, id, sealed));
  }
  return values;
}
