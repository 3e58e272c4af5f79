import type { Database } from '../src/database/database';

/** Each table that points at `users`, directly or through others, as PostgreSQL has them. */
export async function customerTables(db: Database): Promise<string[]> {
  const { rows } = await db.$client.query(`
    with recursive owned(id) as (
      select 'users'::regclass::oid
      union select attrelid from pg_attribute join pg_class on oid = attrelid
        where attname = 'user_id' and relkind = 'r'
      union select conrelid from pg_constraint join owned on confrelid = owned.id
    ) select id::regclass::text as name from owned order by name`);
  return rows.map(({ name }) => name);
}

// Bytes are read as text, so that a value which is merely stored as bytes is still found.
const asText = (cell: unknown) =>
  Buffer.isBuffer(cell) ? cell.toString('latin1') : JSON.stringify(cell);

/** Every row of every table, Rowan's and the job queue's, as someone without the keys sees it. */
export async function dumpDatabase(db: Database): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.$client.query(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.$client.query(`select * from ${name}`);
    dump[name] = rows.map((row) => Object.values(row).map(asText).join(' '));
  }
  return dump;
}
