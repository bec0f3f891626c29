import pg from 'pg';

import { withClient } from './client';

/** The roles of a hosted Supabase project. As there, `postgres` owns the shop and is no superuser. */
export async function createPlatformRoles(superuserUrl: string, password: string): Promise<void> {
  await withClient(superuserUrl, (client) =>
    client.query(`
      create role anon nologin noinherit;
      create role authenticated nologin noinherit;
      create role service_role nologin noinherit bypassrls;
      create role postgres login createdb createrole bypassrls password ${pg.escapeLiteral(password)};
      grant anon, authenticated, service_role to postgres with admin option;
      grant pg_monitor, pg_signal_backend to postgres;
      grant set on parameter session_replication_role to postgres;
      alter database postgres owner to postgres;

      create schema extensions authorization postgres;
      grant usage on schema extensions to anon, authenticated, service_role;
    `),
  );
}

/** What a hosted project lets its roles do with Auth's schema, once Auth has made it. */
export async function grantAuthSchema(superuserUrl: string): Promise<void> {
  await withClient(superuserUrl, (client) =>
    client.query(`
      grant usage on schema auth to postgres, anon, authenticated, service_role;
      grant select, insert, update, delete, references, trigger on all tables in schema auth to postgres;
      alter schema supabase_migrations owner to postgres;
      alter table supabase_migrations.schema_migrations owner to postgres;
    `),
  );
}
