import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { packageRoot } from '@bookstore/sandbox/package-root';
import type { Plugin } from 'esbuild';

import { cachedBuild } from './cache';

/** What libraries written for Node expect to find, and Deno 2.1 does not give them. */
const NODE_GLOBALS = `
import { Buffer as NodeBuffer } from 'node:buffer';
import { createRequire as requireFrom } from 'node:module';
import { clearImmediate as nodeClearImmediate, setImmediate as nodeSetImmediate } from 'node:timers';
const require = requireFrom(import.meta.url);
Object.assign(globalThis, {
  Buffer: NodeBuffer, global: globalThis, setImmediate: nodeSetImmediate, clearImmediate: nodeClearImmediate,
});`;

/** Deno knows Node's modules only by their `node:` names. */
const prefixBuiltins: Plugin = {
  name: 'prefix-builtins',
  setup: (build) =>
    build.onResolve({ filter: /^[a-z_/]+$/ }, ({ path }) =>
      isBuiltin(path) ? { path: `node:${path}`, external: true } : null,
    ),
};

/** A folder whose `index.js` is the whole API in one file. */
export function buildEdgeFunction(): Promise<string> {
  return cachedBuild({
    name: 'edge',
    sources: [
      'supabase/functions',
      'packages/api',
      'packages/vendors',
      'packages/domain',
      'package-lock.json',
      'apps/cli/src/source-tree',
    ],
    async build(outdir) {
      const { build } = await import('esbuild');
      await build({
        absWorkingDir: packageRoot,
        entryPoints: [join('supabase', 'functions', 'api', 'index.ts')],
        outdir,
        bundle: true,
        format: 'esm',
        platform: 'node',
        target: 'es2023',
        minifyWhitespace: true,
        external: ['pg-native'],
        plugins: [prefixBuiltins],
        banner: { js: NODE_GLOBALS },
      });
    },
  });
}
