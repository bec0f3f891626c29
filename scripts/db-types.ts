import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { cachedBuild } from '@bookstore/cli/source-tree/cache';
import { packageRoot } from '@bookstore/sandbox/package-root';

async function describeSchema(folder: string): Promise<void> {
  const [{ startSandbox }, { generate, PostgresDialect }] = await Promise.all([
    import('@bookstore/sandbox/sandbox'),
    import('kysely-codegen'),
  ]);
  const data = mkdtempSync(join(tmpdir(), 'bookstore-types-'));
  try {
    const sandbox = await startSandbox({ folder: data, disposable: true });
    const dialect = new PostgresDialect({ defaultSchemas: ['shop'], domains: true });
    const db = await dialect.introspector.connect({ connectionString: sandbox.databaseUrl, dialect });
    await generate({
      db,
      dialect,
      camelCase: true,
      defaultSchemas: ['shop'],
      includePattern: 'shop.*',
      outFile: join(folder, 'schema.ts'),
    });
    await db.destroy();
    await sandbox.close();
  } finally {
    rmSync(data, { recursive: true, force: true });
  }
}

const types = await cachedBuild({
  name: 'row-types',
  sources: ['supabase/migrations', 'scripts/db-types.ts'],
  build: describeSchema,
});
cpSync(types, join(packageRoot, 'packages/api/src/database/generated'), { recursive: true });
