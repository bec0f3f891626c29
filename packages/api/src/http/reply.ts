import { createHash } from 'node:crypto';

import type { Context } from 'hono';

const JSON_TYPE = 'application/json';
/** A CDN may answer for a few seconds; phones and browsers ask each time, with the ETag. */
const SHARED_CACHE = 'public, max-age=0, s-maxage=5';

/** Serialises a value once, for any number of requests. */
export function publicReplies(value: unknown): (request: Context['req']) => Response {
  const body = JSON.stringify(value);
  // Hono's etag middleware re-reads the body as a stream, which costs more than most of our queries.
  const etag = `"${createHash('sha1').update(body).digest('base64url')}"`;
  const headers = { etag, 'cache-control': SHARED_CACHE };
  return (request) =>
    request.header('if-none-match')?.includes(etag)
      ? new Response(null, { status: 304, headers })
      : new Response(body, { headers: { ...headers, 'content-type': JSON_TYPE } });
}

export function publicReply(value: unknown, request: Context['req']): Response {
  return publicReplies(value)(request);
}

export function privateReply(value: unknown): Response {
  const headers = { 'cache-control': 'no-store' };
  if (value === undefined) return new Response(null, { status: 204, headers });
  return new Response(JSON.stringify(value), { headers: { ...headers, 'content-type': JSON_TYPE } });
}
