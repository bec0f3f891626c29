import { CamelCasePlugin, Kysely, PostgresDialect, type RawBuilder, sql } from 'kysely';
import pg from 'pg';

import { consoleLog, type Log } from '../log';
import type { DB } from './generated/schema';
import type { PoolQueue } from './pool-queue';

/** A pool or a transaction. Tables are in the schema `shop`, and columns are named in camelCase. */
export type Database = Kysely<DB>;

const CONNECT_DEADLINE_MS = 10_000;

interface PoolOptions {
  poolSize?: number;
  ca?: string;
  log?: Log;
  queue?: PoolQueue;
}

export function openDatabase(
  url: string,
  { poolSize = 4, ca, log = consoleLog, queue }: PoolOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    ssl: ca ? { ca } : undefined,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_DEADLINE_MS,
  });
  // With no listener, a connection lost in a Postgres restart would end the process.
  pool.on('error', (cause) => pool.ending || log.error('database_connection_lost', cause));
  pool.on('connect', (client) => client.on('error', () => undefined));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: queue?.watch(pool) ?? pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  }).withSchema('shop');
}

/** The value of one SQL expression, typically a call to one of our functions. */
export async function valueOf<Value>(db: Database, expression: RawBuilder<Value>): Promise<Value> {
  const { rows } = await sql<{ value: Value }>`select ${expression} as value`.execute(db);
  return rows[0]?.value as Value;
}
