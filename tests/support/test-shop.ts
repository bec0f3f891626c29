import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database } from '@bookstore/api/database/database';
import { runDueJobs } from '@bookstore/api/jobs/run';
import { messageOf, type Log } from '@bookstore/api/log';
import { startLocalShop, type LocalShop, type LocalShopOptions } from '@bookstore/cli/host/local-shop';
import { withClient } from '@bookstore/sandbox/database/client';
import type { DemoSize } from '@bookstore/sandbox/demo/demo';
import { API_PATH } from '@bookstore/domain/hosting';

import { addBook, type BookRow, type NewBook } from './books';
import { createCaller, type Caller, type Sql } from './caller';
import { runBookstore, type Outcome } from './command';
import type { EdgeHost } from './edge/edge-host';
import { templateFolder } from './template';

export interface Customer extends Caller {
  id: string;
  email: string;
  password: string;
  token: string;
}

export interface TestShop extends LocalShop {
  apiUrl: string;
  /** The data folder. A test may keep its own files here too; `close` removes it. */
  folder: string;
  /** The owner's connection, as the back office has. */
  db: Database;
  sql: Sql;
  guest: Caller;
  edge?: EdgeHost;
  /** What the API has logged as an error. */
  errors: { event: string; error: string }[];
  signUp: (form?: SignUpForm) => Promise<Customer>;
  addBook: (book?: NewBook) => Promise<BookRow>;
  /** Runs the due jobs until none has more to do. Periodic jobs that are named run now, due or not. */
  runJobs: (...periodic: string[]) => Promise<void>;
  /** Runs `bookstore ...args --data FOLDER`. */
  bookstore: (...args: string[]) => Promise<Outcome>;
}

interface SignUpForm {
  email?: string;
  displayName?: string;
  locale?: string;
}

export interface TestShopOptions extends Partial<
  Pick<LocalShopOptions, 'settings' | 'jobTimer' | 'confirmEmails' | 'port' | 'disposable'>
> {
  /** `empty` has the stores, delivery prices and e-book tiers, and no books. */
  size?: DemoSize;
  /** Where the API runs. `npm run test:edge` makes `edge` the default. */
  host?: 'node' | 'edge';
  /** A stopped shop's folder to start from a copy of, in place of `size`. */
  template?: string;
}

async function signUp(shop: LocalShop, form: SignUpForm = {}): Promise<Customer> {
  const { email = `${randomUUID()}@example.com`, ...data } = form;
  const password = 'correct horse battery';
  const response = await fetch(`${shop.url}/auth/v1/signup`, {
    method: 'POST',
    headers: { apikey: shop.api.settings.SUPABASE_PUBLISHABLE_KEY, 'content-type': 'application/json' },
    body: JSON.stringify({ email, password, data }),
  });
  if (!response.ok) throw new Error(`Sign-up answered ${response.status}: ${await response.text()}`);
  const { user, access_token: token } = await response.json();
  const session = { id: user.id as string, token: token as string };
  return { ...session, email, password, ...createCaller(shop.url + API_PATH, shop.databaseUrl, session) };
}

// A runner ends its workers with SIGTERM. Going through `exit` stops the servers of a shop that was left open.
process.once('SIGTERM', () => process.exit(1));

/** A real shop of the test's own: Postgres, Auth, the API and the stand-ins, all over HTTP on loopback. */
export async function startTestShop({
  size = 'empty',
  host = process.env.API_HOST === 'edge' ? 'edge' : 'node',
  template,
  ...options
}: TestShopOptions = {}): Promise<TestShop> {
  template ??= await templateFolder(size);
  const folder = mkdtempSync(join(tmpdir(), 'bookstore-test-'));
  cpSync(template, folder, { recursive: true });

  const errors: TestShop['errors'] = [];
  const log: Log = {
    info: () => undefined,
    error(event, cause, fields) {
      errors.push({ event, error: messageOf(cause), ...fields });
      console.error(event, fields ?? '', messageOf(cause));
    },
  };
  const shop = await startLocalShop({ folder, disposable: true, jobTimer: false, log, ...options });
  const edge =
    host === 'edge' ? await (await import('./edge/edge-host')).moveToEdge(shop, folder, log) : undefined;
  const { db } = shop.api;
  const apiUrl = shop.url + API_PATH;
  const sql: Sql = (text, values) =>
    withClient(shop.databaseUrl, async (client) => (await client.query(text, values)).rows);

  return {
    ...shop,
    apiUrl,
    folder,
    db,
    sql,
    errors,
    edge,
    guest: createCaller(apiUrl, shop.databaseUrl),
    signUp: (form) => signUp(shop, form),
    addBook: (book) => addBook(db, book),
    bookstore: (...args) => runBookstore([...args, '--data', folder]),
    async runJobs(...periodic) {
      if (periodic.length > 0) await db.deleteFrom('jobSchedule').where('name', 'in', periodic).execute();
      while (await (edge ? edge.wakeJobs() : runDueJobs(shop.api)));
    },
    async close() {
      await edge?.close();
      await shop.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
