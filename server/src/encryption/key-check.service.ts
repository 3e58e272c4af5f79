import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { Settings } from '../platform/settings';
import { keysInUse } from './encryption.tables';
import { Vault } from './vault';

/** Stops a server from starting with keys that cannot open what its database holds. */
@Injectable()
export class KeyCheck implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly settings: Settings,
  ) {}

  /** In one transaction, so that a server that is refused leaves no key of its own on the list. */
  onModuleInit(): Promise<void> {
    const id = this.vault.sealingKeyId;
    const proof = this.vault.seal(keysInUse.proof, String(id), null);
    return this.db.transaction(async (tx) => {
      await tx.execute(sql`lock table ${keysInUse} in exclusive mode`);
      await tx.insert(keysInUse).values({ id, proof }).onConflictDoNothing();
      for (const key of await tx.select().from(keysInUse)) this.check(key);
    });
  }

  private check({ id, proof }: typeof keysInUse.$inferSelect): void {
    if (!this.settings.encryptionKeys.some((key) => key.id === id)) {
      throw new Error(`ENCRYPTION_KEYS: Key ${id} is missing, and this database still needs it.`);
    }
    try {
      this.vault.open(keysInUse.proof, String(id), proof);
    } catch {
      throw new Error(`ENCRYPTION_KEYS: Key ${id} is not the one that encrypted this database.`);
    }
  }
}
