import { getTableName, is } from 'drizzle-orm';
import { type AnyPgColumn, getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../database/schema';
import type { SealedColumn } from './vault';

export interface SealedPlace {
  name: string;
  table: PgTable;
  primaryKey: AnyPgColumn;
  column: SealedColumn<unknown>;
}

function sealedPlacesIn(table: PgTable): SealedPlace[] {
  const { columns } = getTableConfig(table);
  const primaryKey = columns.find(({ primary }) => primary);
  return columns
    .filter(({ name }) => name.startsWith('sealed'))
    .map((column) => {
      const name = `${getTableName(table)}.${column.name}`;
      if (!primaryKey) throw new Error(`${name} needs a one-column primary key to be bound to`);
      return { name, table, primaryKey, column: column as SealedColumn<unknown> };
    });
}

/** Read from the schema, so that a new column is rotated without anyone listing it. */
export const SEALED_PLACES: SealedPlace[] = Object.values<unknown>(schema)
  .filter((exported) => is(exported, PgTable))
  .flatMap(sealedPlacesIn)
  .sort((one, other) => one.name.localeCompare(other.name));
