import { problemStatus } from '@bookstore/domain/api/problems';
import type { Environment } from '@bookstore/vendors/settings';
import { z } from 'zod';

import { type App, createApp } from '../app';
import { checkSchema, SchemaMismatch } from '../database/schema-version';
import { Refusal } from '../http/refusal';
import { consoleLog } from '../log';
import { readServerSettings } from '../settings';
import { openShop, type Shop } from '../shop';
import { edgeJobs } from './edge-jobs';

const DEFAULTS = {
  // Each instance of the function has pools of its own, and all of them share the project's pooler.
  DATABASE_POOL_SIZE: '3',
  // Supabase's functions stand behind Cloudflare, which sets this header itself.
  CLIENT_ADDRESS_HEADER: 'cf-connecting-ip',
};

const OVERSIZED_BODY_WAIT_MS = 250;

/**
 * Deno drops a connection whose request it has not read to the end, and the gateway then loses the reply,
 * such as the 401 that tells the app to renew its token.
 */
async function finishReading(request: Request, response: Response): Promise<void> {
  const isOversized = response.status === problemStatus.too_large;
  if (isOversized) response.headers.set('connection', 'close');
  if (request.bodyUsed) return;
  const signal = isOversized ? AbortSignal.timeout(OVERSIZED_BODY_WAIT_MS) : undefined;
  // The reply stands, whether the caller hung up or the wait ran out.
  await request.body?.pipeTo(new WritableStream(), { signal }).catch(() => undefined);
}

/** The API as a Supabase Edge Function named `api`. Until it can work, it says why in its log and answers 503. */
export function edgeFunction(
  env: Environment,
  migrations: string[],
): (request: Request) => Promise<Response> {
  let shop: Shop | undefined;
  let starting: Promise<App> | undefined;

  async function start(): Promise<App> {
    shop ??= openShop(
      readServerSettings(
        { ...DEFAULTS, ...env },
        { also: z.object({ JOBS_SECRET: z.string() }), allowSandbox: env.SANDBOX === 'true' },
      ),
    );
    await checkSchema(shop.db, migrations);
    return createApp(shop, { prefix: '/api', extra: [edgeJobs] });
  }

  async function answer(request: Request): Promise<Response> {
    try {
      const app = await (starting ??= start());
      return await app.fetch(request);
    } catch (cause) {
      starting = undefined;
      consoleLog.error('start_failed', cause);
      return new Refusal(
        'try_later',
        cause instanceof SchemaMismatch ? { detail: cause.message } : {},
      ).toResponse();
    }
  }

  return async (request) => {
    const response = await answer(request);
    await finishReading(request, response);
    return response;
  };
}
