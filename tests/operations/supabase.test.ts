import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeSupabaseProject } from '@bookstore/cli/site/bundle';
import { withClient } from '@bookstore/sandbox/database/client';
import { migrationVersions } from '@bookstore/sandbox/database/migrate';
import { afterAll, expect, test } from 'vitest';

import { runBookstore } from '../support/command';
import { startTestShop } from '../support/test-shop';
import { badSchema, linterRules } from './linter';

const shop = await startTestShop();
afterAll(shop.close);

const query = (url: string, text: string) =>
  withClient(url, async (client) => (await client.query({ text, rowMode: 'array' })).rows?.flat());

/** Another database on the same server, as Auth leaves it before the first migration. */
async function newProject(name: string, setUp = ''): Promise<string> {
  const named = (url: string): string => Object.assign(new URL(url), { pathname: name }).href;
  await query(shop.superuserUrl, `create database ${name} owner postgres`);
  const authFunctions = await query(
    shop.superuserUrl,
    `select pg_get_functiondef(oid) from pg_proc where pronamespace = 'auth'::regnamespace`,
  );
  await query(
    named(shop.superuserUrl),
    `create schema auth;
     create table auth.users (id uuid primary key, email text, raw_user_meta_data jsonb);
     ${authFunctions.join(';')};
     grant usage on schema auth to postgres;
     grant select, delete, references, trigger on auth.users to postgres;
     ${setUp}`,
  );
  return named(shop.databaseUrl);
}

const migrate = (DATABASE_URL: string) => runBookstore(['migrate'], { env: { DATABASE_URL } });

const PRIVILEGES = `
  select concat_ws(' ', kind, name, acl) from (
    select 'table', oid::regclass::text, relacl::text from pg_class where relnamespace in ('shop'::regnamespace, 'public'::regnamespace)
    union all
    select 'function', oid::regprocedure::text, proacl::text from pg_proc where pronamespace in ('shop'::regnamespace, 'public'::regnamespace)
  ) objects (kind, name, acl) order by 1`;

test('the migrations give the same privileges under the old default grants as under the new', async () => {
  const grantEverything = ['tables', 'functions', 'sequences'].map(
    (kind) =>
      `alter default privileges for role postgres in schema public grant all on ${kind} to anon, authenticated, service_role;`,
  );
  const older = await newProject('older', grantEverything.join(''));

  // Two servers that are deployed together both run it.
  const outcomes = await Promise.all([migrate(older), migrate(older)]);
  expect(outcomes.map(({ stderr }) => stderr)).toEqual(['', '']);
  expect(outcomes.flatMap(({ stdout }) => stdout.match(/^Applied/gm) ?? [])).toHaveLength(
    migrationVersions().length,
  );
  expect(await query(older, PRIVILEGES)).toEqual(await query(shop.databaseUrl, PRIVILEGES));
});

test('migrate says so when Auth has not made its tables', async () => {
  const outcome = await migrate(await newProject('bare', 'drop table auth.users'));
  expect(outcome).toMatchObject({
    code: 1,
    stderr: 'The database has no auth.users: start Supabase Auth on it first.\n',
  });
});

test.each(Object.entries(linterRules))('the schema keeps linter rule %s', async (_rule, findings) => {
  expect(await query(shop.databaseUrl, findings)).toEqual([]);
  const whenBroken = await withClient(shop.databaseUrl, async (client) => {
    await client.query(`begin; ${badSchema}`);
    return (await client.query(findings)).rowCount;
  });
  expect(whenBroken).toBeGreaterThan(0);
});

test("the schedule calls the function's jobs with the secret from Vault", async () => {
  await writeSupabaseProject(join(shop.folder, 'bundle'), shop.api.settings);
  const schedule = readFileSync(join(shop.folder, 'bundle', 'schedule.sql'), 'utf8');

  // The embedded Postgres has neither extension. These have their signatures: one runs its job, one shows its call.
  await shop.sql(`
    create schema cron; create schema net; create schema vault;
    create table cron.job_run_details (end_time timestamptz);
    create table vault.decrypted_secrets as select 'bookstore_jobs_secret' as name, 'opensesame' as decrypted_secret;
    create table net.calls (url text, headers jsonb);
    create function cron.schedule(job_name text, schedule text, command text) returns void
      language plpgsql as 'begin execute command; end';
    create function net.http_post(url text, body jsonb = '{}', params jsonb = '{}', headers jsonb = '{}', timeout_milliseconds integer = 5000)
      returns void language sql as 'insert into net.calls values (url, headers)';
    ${schedule.replace(/^create extension .*$/gm, '')}`);

  expect(await shop.sql('select * from net.calls')).toEqual([
    {
      url: `${shop.apiUrl}/jobs/run`,
      headers: expect.objectContaining({ Authorization: 'Bearer opensesame' }),
    },
  ]);
});

// Roles belong to the whole server, so this comes last.
test("on a plain Postgres, migrate makes the roles, sets the catalogue's password and takes in Auth's users", async () => {
  const url = await newProject(
    'plain',
    `grant usage on schema auth to postgres with grant option;
     insert into auth.users values (gen_random_uuid(), 'early@example.com', '{"locale": "ru"}')`,
  );
  for (const role of ['anon', 'authenticated', 'shop_catalogue'])
    await query(shop.superuserUrl, `alter role ${role} rename to former_${role}`);

  const catalogueUrl = Object.assign(new URL(url), {
    username: 'shop_catalogue',
    password: "it's p@ss/word",
  }).href;
  const file = join(shop.folder, 'shop.env');
  writeFileSync(file, `DATABASE_URL="${url}"\nCATALOGUE_DATABASE_URL="${catalogueUrl}"\n`);
  expect(await runBookstore(['--settings', file, 'migrate'])).toMatchObject({ code: 0, stderr: '' });

  expect(await query(url, 'select email, locale from shop.customers')).toEqual(['early@example.com', 'ru']);
  expect(await query(catalogueUrl, 'select title from shop.books')).toEqual([]);
  await expect(query(catalogueUrl, 'select email from shop.customers')).rejects.toThrow('permission denied');
  await expect(
    query(url, 'set role authenticated; select auth.uid(), email from shop.customers'),
  ).resolves.toBeUndefined();
});
