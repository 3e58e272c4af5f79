import { Injectable } from '@nestjs/common';
import { SYNC_AREAS, type SyncArea, type SyncVersions } from '@rowan/core/sync';
import { type SQL, sql } from 'drizzle-orm';
import { Database, onlyRow } from '../database/database';
import { SYNC_SOURCES } from './sync-sources';

/**
 * PostgreSQL stamps each row with `xmin`, the transaction that last wrote it. A digest of the
 * stamps changes with any insert, update or delete, so no writer has a version to remember.
 */
function versionOf(area: SyncArea): SQL<string> {
  const stamps = SYNC_SOURCES[area].map(
    (rows) => sql`(select count(*) || ':' || sum(xmin::text::bigint) from ${rows})`,
  );
  return sql`left(md5(array[${sql.join(stamps, sql`, `)}]::text[]::text), 12)`;
}

@Injectable()
export class SyncService {
  private readonly query: { execute(values: { userId: string }): Promise<SyncVersions[]> };

  constructor(db: Database) {
    const versions = Object.fromEntries(SYNC_AREAS.map((area) => [area, versionOf(area)]));
    this.query = db
      .select(versions as Record<SyncArea, SQL<string>>)
      .from(sql`(select) as once`)
      .prepare('sync_versions');
  }

  versions(userId: string): Promise<SyncVersions> {
    return this.query.execute({ userId }).then(onlyRow);
  }
}
