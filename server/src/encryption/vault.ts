import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  type KeyObject,
  randomBytes,
} from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

export interface EncryptionKey {
  /** From 1 to 255. It is stored with each value that the key seals. */
  id: number;
  secret: Buffer;
}

declare const holds: unique symbol;

/** Key id (1 byte), nonce (12), tag (16), then the value's JSON under AES-256-GCM. */
export type Sealed<Value> = Buffer & { [holds]: Value };

export type SealedColumn<Value> = AnyPgColumn<{ data: Sealed<Value> }>;

const CIPHER = 'aes-256-gcm';
const NONCE_START = 1;
const TAG_START = 13;
const TEXT_START = 29;

/** A value opens only in the cell that it was sealed for, so it cannot be moved to another row. */
function cellOf(column: AnyPgColumn, primaryKey: string): Buffer {
  return Buffer.from(`${getTableName(column.table)}.${column.name}:${primaryKey}`);
}

export class Vault {
  readonly sealingKeyId: number;
  private readonly keys: Map<number, KeyObject>;

  constructor(keys: [EncryptionKey, ...EncryptionKey[]]) {
    this.sealingKeyId = keys[0].id;
    this.keys = new Map(keys.map(({ id, secret }) => [id, createSecretKey(secret)]));
  }

  seal<Value>(
    column: SealedColumn<Value>,
    primaryKey: string,
    value: NoInfer<Value>,
  ): Sealed<Value> {
    const nonce = randomBytes(TAG_START - NONCE_START);
    const cipher = createCipheriv(CIPHER, this.key(this.sealingKeyId), nonce);
    cipher.setAAD(cellOf(column, primaryKey));
    const text = [cipher.update(JSON.stringify(value)), cipher.final()];
    return Buffer.concat([
      Buffer.of(this.sealingKeyId),
      nonce,
      cipher.getAuthTag(),
      ...text,
    ]) as Sealed<Value>;
  }

  open<Value>(column: SealedColumn<Value>, primaryKey: string, sealed: Sealed<Value>): Value {
    const nonce = sealed.subarray(NONCE_START, TAG_START);
    const decipher = createDecipheriv(CIPHER, this.key(sealed.readUInt8(0)), nonce, {
      authTagLength: TEXT_START - TAG_START,
    });
    decipher.setAAD(cellOf(column, primaryKey));
    decipher.setAuthTag(sealed.subarray(TAG_START, TEXT_START));
    const json = decipher.update(sealed.subarray(TEXT_START));
    decipher.final();
    return JSON.parse(json.toString()) as Value;
  }

  private key(id: number): KeyObject {
    const key = this.keys.get(id);
    if (!key) throw new Error(`Encryption key ${id} is missing from ENCRYPTION_KEYS`);
    return key;
  }
}
