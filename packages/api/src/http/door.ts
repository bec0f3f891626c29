import { VendorError } from '@bookstore/vendors/vendor';
import { compare, validate } from 'compare-versions';
import type { Context, Env } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { isOutage } from '../database/outage';
import type { Shop } from '../shop';
import { Refusal } from './refusal';
import type { Route } from './route';
import { type Importance, shouldShed } from './shedding';

export const MAX_BODY_BYTES = 1024 * 1024;

const REQUEST_ID = /^[\w-]{8,64}$/;
/** Made once: an Error costs a stack trace, and shedding has to be cheap. */
const BUSY = new Refusal('try_later', { retryAfterSeconds: 2 });

/** Any origin may call: a request carries its own token, and no cookie counts. */
const REPLY_HEADERS = Object.entries({
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'etag, retry-after, x-request-id',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
});

function refuseAsTooLarge(): never {
  throw new Refusal('too_large', { detail: `A body may have up to ${MAX_BODY_BYTES} bytes.` });
}

const countStream = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseAsTooLarge });

/** A declared length is judged without opening the body, which is quicker and leaves the connection usable. */
async function limitBody(context: Context): Promise<void> {
  const length = context.req.header('content-length');
  if (length === undefined) await countStream(context as Context<Env, string>, () => Promise.resolve());
  else if (Number(length) > MAX_BODY_BYTES) refuseAsTooLarge();
}

function refuseOldApp(version: string | undefined, minimum: string | undefined): void {
  if (version && minimum && validate(version) && compare(version, minimum, '<')) {
    throw new Refusal('app_too_old', { minimumVersion: minimum });
  }
}

function refusalFor(cause: unknown): Refusal {
  if (cause instanceof Refusal) return cause;
  return cause instanceof VendorError || isOutage(cause) ? BUSY : new Refusal('internal_error');
}

/**
 * What every request passes through, on its way in and out. Logs and metrics name the route's pattern,
 * never the address asked for, which may hold a search or a gift link's token.
 */
export function door(
  shop: Shop,
  route: string,
  importance: Importance,
  respond: Route['respond'],
): (context: Context) => Promise<Response> {
  const { settings, log } = shop;

  async function answer(context: Context, requestId: string): Promise<Response> {
    try {
      if (context.req.method !== 'GET') await limitBody(context);
      if (shouldShed(importance, shop.queues)) return BUSY.toResponse();
      refuseOldApp(context.req.header('x-app-version'), settings.MIN_APP_VERSION);
      return await respond(context, shop);
    } catch (cause) {
      if (!(cause instanceof Refusal)) log.error('request_failed', cause, { requestId, route });
      return refusalFor(cause).toResponse();
    }
  }

  return async (context) => {
    const started = performance.now();
    const given = context.req.header('x-request-id');
    const requestId = given && REQUEST_ID.test(given) ? given : crypto.randomUUID();

    const response = await answer(context, requestId);
    for (const [name, value] of REPLY_HEADERS) response.headers.set(name, value);
    response.headers.set('x-request-id', requestId);

    const { status } = response;
    const ms = performance.now() - started;
    shop.requests.observe({ route, status }, ms / 1000);
    log.info('request', { requestId, route, status, ms: Math.round(ms * 10) / 10 });
    return response;
  };
}
