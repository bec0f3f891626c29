import { newerDatabaseMessage } from '@bookstore/domain/hosting';
import { sql } from 'kysely';

import type { Database } from './database';

export class SchemaMismatch extends Error {}

/** Throws unless the database has exactly the migrations that this program was built with. */
export async function checkSchema(db: Database, known: string[]): Promise<void> {
  const { rows } = await sql<{
    version: string;
  }>`select version from supabase_migrations.schema_migrations`.execute(db);
  const applied = rows.map(({ version }) => version);

  const newer = newerDatabaseMessage(applied, known);
  if (newer) throw new SchemaMismatch(newer);
  const missing = known.find((version) => !applied.includes(version));
  if (missing) throw new SchemaMismatch(`The database lacks migration ${missing}; run "bookstore migrate".`);
}
