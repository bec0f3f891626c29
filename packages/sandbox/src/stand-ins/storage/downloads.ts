import { hash, verify } from 'node:crypto';

import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import parseRange from 'range-parser';

import type { ServiceAccountStandIn } from '../google/service-account';
import { buckets, type ObjectMetadata, type ObjectStore } from './objects';

const STATUSES = {
  AccessDenied: 403,
  ExpiredToken: 400,
  InvalidRange: 416,
  NoSuchKey: 404,
  SignatureDoesNotMatch: 403,
} as const;

export type DownloadError = keyof typeof STATUSES;

function refuse(c: Context, code: DownloadError): Response {
  const body = `<?xml version='1.0' encoding='UTF-8'?><Error><Code>${code}</Code></Error>`;
  return c.body(body, STATUSES[code], { 'content-type': 'application/xml; charset=UTF-8' });
}

function signatureError(url: URL, account: ServiceAccountStandIn): DownloadError | undefined {
  const parameter = (name: string) => url.searchParams.get(`X-Goog-${name}`) ?? '';
  if (!parameter('Signature')) return 'AccessDenied';

  const [email, ...scope] = parameter('Credential').split('/');
  const pairs = url.search.slice(1).split('&');
  const query = pairs.filter((pair) => !pair.startsWith('X-Goog-Signature=')).sort();
  const request = `GET\n${url.pathname}\n${query.join('&')}\nhost:${url.hostname}\n\nhost\nUNSIGNED-PAYLOAD`;
  const digest = hash('sha256', request);
  const signed = Buffer.from(`GOOG4-RSA-SHA256\n${parameter('Date')}\n${scope.join('/')}\n${digest}`);
  const signature = Buffer.from(parameter('Signature'), 'hex');
  if (email !== account.email || !verify('sha256', signed, account.publicKey, signature)) {
    return 'SignatureDoesNotMatch';
  }

  const signedAt = Date.parse(parameter('Date').replace(/^(....)(..)(..T..)(..)/, '$1-$2-$3:$4:'));
  return Date.now() < signedAt + Number(parameter('Expires')) * 1000 ? undefined : 'ExpiredToken';
}

function send(c: Context, store: ObjectStore, object: ObjectMetadata): Response {
  const size = Number(object.size);
  c.header('content-type', object.contentType);
  c.header('cache-control', object.cacheControl ?? 'private, max-age=0');
  c.header('etag', `"${Buffer.from(object.md5Hash, 'base64').toString('hex')}"`);
  c.header('accept-ranges', 'bytes');

  const ranges = parseRange(size, c.req.header('range') ?? '');
  if (ranges === -1) return refuse(c, 'InvalidRange');
  if (ranges === -2 || !ranges[0]) return c.body(store.read(object), 200, { 'content-length': object.size });

  const { start, end } = ranges[0];
  return c.body(store.read(object, { start, end }), 206, {
    'content-length': String(end - start + 1),
    'content-range': `bytes ${start}-${end}/${size}`,
  });
}

/** The XML API's reads: open for the public bucket, by signed URL for the private one. */
export function downloadRoutes(
  store: ObjectStore,
  account: ServiceAccountStandIn,
  forcedErrors: DownloadError[],
): Hono {
  return new Hono()
    .use(cors({ allowMethods: ['GET', 'HEAD'], exposeHeaders: ['Content-Length', 'Content-Range', 'ETag'] }))
    .get('/:bucket/:name{.+}', (c) => {
      const { bucket, name } = c.req.param();
      if (bucket !== buckets.public) {
        const error = forcedErrors.shift() ?? signatureError(new URL(c.req.url), account);
        if (error) return refuse(c, error);
      }
      const object = store.describe(bucket, name);
      return object ? send(c, store, object) : refuse(c, 'NoSuchKey');
    });
}
