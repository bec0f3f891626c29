import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { cachedBuild } from '@bookstore/cli/source-tree/cache';
import { packageRoot } from '@bookstore/sandbox/package-root';

async function describeSchema(folder: string): Promise<void> {
  const [{ startSandbox }, { Kysely, PostgresDialect }, codegen] = await Promise.all([
    import('@bookstore/sandbox/sandbox'),
    import('kysely'),
    import('kysely-codegen'),
  ]);
  const data = mkdtempSync(join(tmpdir(), 'bookstore-types-'));
  try {
    const sandbox = await startSandbox({ folder: data, disposable: true });
    await codegen
      .generate({
        db: new Kysely({ dialect: new PostgresDialect({ pool: sandbox.pool }) }),
        dialect: new codegen.PostgresDialect({ defaultSchemas: ['shop'], domains: true }),
        camelCase: true,
        defaultSchemas: ['shop'],
        includePattern: 'shop.*',
        outFile: join(folder, 'schema.ts'),
      })
      .finally(sandbox.close);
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
