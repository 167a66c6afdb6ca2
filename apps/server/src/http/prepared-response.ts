import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

// A CDN answers from its copy for one second; a phone always revalidates.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=1';

/** A JSON document that is serialized and compressed once for any number of requests. */
export interface PreparedResponse {
  etag: string;
  body: Buffer;
  gzipBody: Buffer;
}

export async function prepareResponse(document: object): Promise<PreparedResponse> {
  const body = Buffer.from(JSON.stringify(document));
  const gzipBody = await promisify(gzip)(body);
  // Weak, because both encodings share it.
  return { etag: `W/"${hash('sha1', gzipBody, 'base64url')}"`, body, gzipBody };
}

export function sendPreparedResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { etag, body, gzipBody }: PreparedResponse,
): void {
  reply.headers({ etag, 'cache-control': CACHE_CONTROL, vary: 'Accept-Encoding' });
  if (request.headers['if-none-match']?.includes(etag.slice('W/'.length))) {
    reply.code(304).send();
    return;
  }

  reply.type('application/json; charset=utf-8');
  if (negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) === 'gzip') {
    reply.header('content-encoding', 'gzip').send(gzipBody);
  } else {
    reply.send(body);
  }
}
