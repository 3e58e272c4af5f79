import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { MEDIA_PATH } from '@rowan/core/content/media';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, notFound } from '../http/api-error';
import { type ByteRange, MediaService } from './media.service';

const FOR_A_YEAR = 'public, max-age=31536000, immutable';

/** HTTP lets a server answer with the whole file when a range is malformed, stale or in parts. */
function rangeOf({ headers }: FastifyRequest, size: number, etag: string): ByteRange | null {
  const { range = '', 'if-range': knownEtag = etag } = headers;
  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(range) ?? [];
  if (knownEtag !== etag || (!from && !to)) return null;

  const last = size - 1;
  // "bytes=-100" asks for the final hundred.
  if (!from) return { start: Math.max(size - Number(to), 0), end: last };
  return { start: Number(from), end: Math.min(Number(to || last), last) };
}

@Injectable()
export class MediaSender {
  constructor(private readonly media: MediaService) {}

  async send(name: string, reply: FastifyReply): Promise<FastifyReply> {
    const file = await this.media.find(MEDIA_PATH + name);
    if (!file) throw notFound('file');

    const { request } = reply;
    const etag = `"${name}"`;
    const caching = { etag, 'cache-control': FOR_A_YEAR, 'accept-ranges': 'bytes' };
    if (request.headers['if-none-match']?.includes(etag)) {
      return reply.status(304).headers(caching).send();
    }

    const asked = rangeOf(request, file.size, etag);
    const range = asked ?? { start: 0, end: file.size - 1 };
    if (range.start > range.end) {
      reply.header('content-range', `bytes */${file.size}`);
      throw new ApiError(416, { code: 'bad_range', message: 'The file has no such part.' });
    }
    if (asked) {
      reply.status(206).header('content-range', `bytes ${asked.start}-${asked.end}/${file.size}`);
    }

    // Fastify would read a HEAD reply's stream to its end, only to throw it away.
    const chunks = request.method === 'HEAD' ? [] : this.media.read(file.url, range);
    return reply
      .headers({ ...caching, 'content-length': range.end - range.start + 1 })
      .type(file.contentType)
      .send(Readable.from(chunks, { objectMode: false }));
  }
}
