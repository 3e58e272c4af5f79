import { integer, pgTable } from 'drizzle-orm/pg-core';
import { sealed } from '../database/columns';

/** Every key that something in this database may be sealed with. It holds no secret. */
export const keysInUse = pgTable('keys_in_use', {
  id: integer().primaryKey(),
  /** Opens only with this key's own secret. Not named `sealed…`, so that rotation passes it by. */
  proof: sealed<null>().notNull(),
});
