import { cachedBuild } from '@bookstore/cli/source-tree/cache';
import type { DemoSize } from '@bookstore/sandbox/demo/demo';
import { startSandbox } from '@bookstore/sandbox/sandbox';

/** A stopped shop's data folder, for each test shop to start from a copy of. */
export function templateFolder(size: DemoSize): Promise<string> {
  return cachedBuild({
    name: `shop-${size}`,
    sources: ['supabase/migrations', 'packages/sandbox', 'packages/domain'],
    // The demo's offers and orders are dated from the moment it is made.
    variant: new Date().toISOString().slice(0, 13),
    async build(folder) {
      const sandbox = await startSandbox({ folder, disposable: true, demo: { size } });
      await sandbox.close();
    },
  });
}
