import { createHash } from 'node:crypto';
import { MEDIA_PATH, MEDIA_RULES, type MediaKind } from '@rowan/core/content/media';
import { fileTypeFromBuffer } from 'file-type';
import { invalidField } from '../http/api-error';
import type { MediaRow } from './media.tables';

export interface MediaFile extends MediaRow {
  bytes: Buffer;
}

async function secondsOf(bytes: Buffer): Promise<number> {
  // Loaded on first use, as it is large and few processes are ever sent a recording.
  const { parseBuffer } = await import('music-metadata');
  const audio = await parseBuffer(bytes, undefined, { duration: true }).catch(() => null);
  const seconds = Math.ceil(audio?.format.duration ?? 0);
  // A damaged header can claim any length, but no recording lasts a second for each of its bytes.
  if (seconds > 0 && seconds < bytes.length) return seconds;
  throw invalidField('file', 'That recording is empty or damaged.');
}

/** Judges a file by its bytes alone, whatever its name or stated type. */
export async function inspect(kind: MediaKind, bytes: Buffer): Promise<MediaFile> {
  const { types, wording } = MEDIA_RULES[kind];
  const format = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const contentType = format && types[format.ext];
  if (!contentType) throw invalidField('file', `Choose ${wording}.`);

  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  return {
    url: `${MEDIA_PATH}${hash}.${format.ext}`,
    kind,
    contentType,
    size: bytes.length,
    seconds: kind === 'audio' ? await secondsOf(bytes) : null,
    bytes,
  };
}
