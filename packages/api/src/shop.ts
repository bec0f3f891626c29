import { connectVendors, type Vendors } from '@bookstore/vendors/vendors';
import { Histogram, Registry } from 'prom-client';

import { type Database, openDatabase } from './database/database';
import { PoolQueue } from './database/pool-queue';
import type { Queues } from './http/shedding';
import { createTokenReader, type TokenReader } from './http/tokens';
import { consoleLog, type Log } from './log';
import type { Settings } from './settings';

/** All that a request or a job can reach. It holds connections and clients, never data that must last. */
export interface Shop {
  settings: Settings;
  /** The owner's pool, which row security does not bind: for webhooks, jobs and staff. */
  db: Database;
  /** The read-only pool for public reads. It may be a replica, a moment behind. */
  catalogue: Database;
  queues: Queues;
  vendors: Vendors;
  readToken: TokenReader;
  log: Log;
  metrics: Registry;
  requests: Histogram<'route' | 'status'>;
  close: () => Promise<void>;
}

export function openShop(settings: Settings, log: Log = consoleLog): Shop {
  const options = { poolSize: settings.DATABASE_POOL_SIZE, ca: settings.DATABASE_CA, log };
  const queues = { db: new PoolQueue(), catalogue: new PoolQueue() };
  const db = openDatabase(settings.DATABASE_URL, { ...options, queue: queues.db });
  const catalogue = openDatabase(settings.CATALOGUE_DATABASE_URL, { ...options, queue: queues.catalogue });
  const metrics = new Registry();
  let readToken: TokenReader | undefined;

  return {
    settings,
    db,
    catalogue,
    queues,
    vendors: connectVendors(settings.env),
    readToken: (token) => (readToken ??= createTokenReader(settings))(token),
    log,
    metrics,
    requests: new Histogram({
      name: 'bookstore_request_seconds',
      help: 'Time to answer a request.',
      labelNames: ['route', 'status'],
      buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
      registers: [metrics],
    }),
    async close() {
      await Promise.all([db.destroy(), catalogue.destroy()]);
    },
  };
}
