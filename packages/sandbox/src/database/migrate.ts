import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { newerDatabaseMessage } from '@bookstore/domain/hosting';
import pg from 'pg';

import { packageRoot } from '../package-root';
import { withClient } from './client';

const migrationsFolder = join(packageRoot, 'supabase', 'migrations');

interface Migration {
  file: string;
  version: string;
  name: string;
}

function listMigrations(): Migration[] {
  return readdirSync(migrationsFolder)
    .sort()
    .flatMap((file) => {
      const [, version, name] = /^(\d+)_(.+)\.sql$/.exec(file) ?? [];
      return version && name ? [{ file, version, name }] : [];
    });
}

export const migrationVersions = (): string[] => listMigrations().map(({ version }) => version);

/** Servers that are deployed together take turns. */
const TAKE_TURN = "begin; select pg_advisory_xact_lock(hashtext('bookstore migrate'))";

/** The Supabase CLI keeps the same table, so either tool can carry on where the other stopped. */
const HISTORY = `
  create schema if not exists supabase_migrations;
  create table if not exists supabase_migrations.schema_migrations (
    version text primary key, statements text[], name text
  )`;

/** A hosted project has all of this. A plain Postgres has only what Supabase Auth itself made. */
const PREREQUISITES = `
  do $$
  declare
    wanted name;
  begin
    if current_setting('server_version_num')::integer < 170000 then
      raise exception 'The shop needs Postgres 17 or later, and this is %.', current_setting('server_version');
    elsif to_regclass('auth.users') is null then
      raise exception 'The database has no auth.users: start Supabase Auth on it first.';
    end if;
    foreach wanted in array array['anon', 'authenticated'] loop
      if to_regrole(wanted) is null then
        execute format('create role %I nologin noinherit', wanted);
        execute format('grant %I to current_user', wanted);
        execute format('grant usage on schema auth to %I', wanted);
      end if;
    end loop;
  end
  $$`;

async function pendingMigrations(client: pg.Client): Promise<Migration[]> {
  const { rows } = await client.query<{ version: string }>(
    'select version from supabase_migrations.schema_migrations',
  );
  const applied = rows.map(({ version }) => version);
  const newer = newerDatabaseMessage(applied, migrationVersions());
  if (newer) throw new Error(newer);
  return listMigrations().filter(({ version }) => !applied.includes(version));
}

async function apply(client: pg.Client, { file, version, name }: Migration): Promise<void> {
  const statements = readFileSync(join(migrationsFolder, file), 'utf8');
  await client.query(statements).catch((cause: pg.DatabaseError) => {
    const line = cause.position && `:${statements.slice(0, Number(cause.position)).split('\n').length}`;
    throw new Error(`Migration ${file}${line ?? ''} failed: ${cause.message}`, { cause });
  });
  await client.query(
    'insert into supabase_migrations.schema_migrations (version, name, statements) values ($1, $2, $3)',
    [version, name, [statements]],
  );
}

/**
 * Applies the migrations that a database lacks, each in its own transaction, and gives their file names.
 * A migration cannot hold a secret, so the catalogue role gets its password here.
 */
export async function migrate(
  target: string | pg.ClientConfig,
  cataloguePassword?: string,
): Promise<string[]> {
  return withClient(target, async (client) => {
    const applied: string[] = [];
    await client.query(`${TAKE_TURN}; ${PREREQUISITES}; ${HISTORY}; commit`);
    for (;;) {
      await client.query(TAKE_TURN);
      const [next] = await pendingMigrations(client);
      if (!next) break;
      await apply(client, next);
      await client.query('commit');
      applied.push(next.file);
    }
    if (cataloguePassword) {
      await client.query(`alter role shop_catalogue login password ${pg.escapeLiteral(cataloguePassword)}`);
    }
    await client.query('commit');
    return applied;
  });
}
