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

  return async (request) => {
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
  };
}
