import { Hono } from 'hono';

import type { StandIn, StandInContext } from '../stand-in';
import { indexingRoutes } from './indexing';
import { type Account, keys } from './records';
import { searchReply } from './search';

export interface KlevuStandIn extends StandIn, Account {
  /** The settings that turn Klevu on. Postgres is the default, so a sandbox uses them only when asked. */
  settingsToUse: Record<string, string>;
  /** The indexing calls taken, such as `PUT /batch`. */
  calls: string[];
  /** Takes this many more indexing calls, then answers 429 until this is called again. */
  throttleAfter: (calls: number) => void;
}

export function startKlevu(context: StandInContext): KlevuStandIn {
  const account: Account = { records: new Map(), attributes: new Map() };
  const calls: string[] = [];
  let mostCalls = Infinity;

  function onCall(call: string) {
    if (calls.length >= mostCalls) return 'refuse';
    calls.push(call);
    return 'take';
  }

  const settingsToUse = {
    KLEVU_SEARCH_URL: `${context.url}/cs/v2/search`,
    KLEVU_INDEXING_URL: `${context.url}/v2`,
    KLEVU_API_KEY: keys.api,
    KLEVU_REST_KEY: keys.rest,
  };

  return {
    ...account,
    settings: process.env.SANDBOX_KLEVU === 'on' ? settingsToUse : {},
    settingsToUse,
    routes: new Hono()
      .post('/cs/v2/search', async (c) => c.json(searchReply(account, await c.req.json())))
      .route('/v2', indexingRoutes(account, onCall)),
    calls,
    throttleAfter: (more) => void (mostCalls = calls.length + more),
  };
}
