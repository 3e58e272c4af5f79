import { Injectable } from '@nestjs/common';
import { MEDIA_URL, type MediaKind, type Upload } from '@rowan/core/content/media';
import { and, eq } from 'drizzle-orm';
import { Database, type Executor, onlyRow, type Transaction } from '../database/database';
import { inspect, type MediaFile } from './media-file';
import { media, mediaChunks, type MediaRow } from './media.tables';

/** Stored files are cut to this size, so it cannot change without cutting them again. */
const CHUNK_BYTES = 256 * 1024;

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

@Injectable()
export class MediaService {
  constructor(private readonly db: Database) {}

  async upload(kind: MediaKind, bytes: Buffer = Buffer.alloc(0)): Promise<Upload> {
    const file = await inspect(kind, bytes);
    await this.db.transaction((tx) => this.store(tx, file));
    return { url: file.url, seconds: file.seconds };
  }

  async store(tx: Transaction, { bytes, ...row }: MediaFile): Promise<void> {
    const { rowCount } = await tx.insert(media).values(row).onConflictDoNothing();
    if (rowCount === 0) return;

    for (let firstByte = 0; firstByte < bytes.length; firstByte += CHUNK_BYTES) {
      const chunk = bytes.subarray(firstByte, firstByte + CHUNK_BYTES);
      await tx.insert(mediaChunks).values({ url: row.url, firstByte, bytes: chunk });
    }
  }

  async find(url: string, db: Executor = this.db): Promise<MediaRow | undefined> {
    if (!MEDIA_URL.test(url)) return undefined;
    const [row] = await db.select().from(media).where(eq(media.url, url));
    return row;
  }

  /** One query a chunk, so a slow listener holds neither a connection nor the rest of the file. */
  async *read(url: string, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    for (let first = start - (start % CHUNK_BYTES); first <= end; first += CHUNK_BYTES) {
      const { bytes } = await this.db
        .select({ bytes: mediaChunks.bytes })
        .from(mediaChunks)
        .where(and(eq(mediaChunks.url, url), eq(mediaChunks.firstByte, first)))
        .then(onlyRow);
      yield bytes.subarray(Math.max(start - first, 0), end - first + 1);
    }
  }
}
