import { connectVendors, type Vendors } from '@bookstore/vendors/vendors';

import { type Database, openDatabase } from './database/database';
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
  vendors: Vendors;
  readToken: TokenReader;
  log: Log;
  close(): Promise<void>;
}

export function openShop(settings: Settings, log: Log = consoleLog): Shop {
  const options = { poolSize: settings.DATABASE_POOL_SIZE, log };
  const db = openDatabase(settings.DATABASE_URL, options);
  const catalogue = openDatabase(settings.CATALOGUE_DATABASE_URL, options);
  let readToken: TokenReader | undefined;
  return {
    settings,
    db,
    catalogue,
    vendors: connectVendors(settings.env),
    readToken: (token) => (readToken ??= createTokenReader(settings))(token),
    log,
    async close() {
      await Promise.all([db.destroy(), catalogue.destroy()]);
    },
  };
}
