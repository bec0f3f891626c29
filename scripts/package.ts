import { chmodSync, cpSync, rmSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { buildEdgeFunction } from '@bookstore/cli/source-tree/edge-build';
import { buildWebApp } from '@bookstore/cli/source-tree/web-build';
import { packageRoot } from '@bookstore/sandbox/package-root';

import { buildCommand } from './lib/command-build';

// npm runs `prepare` to pack the package or install it from git, but also after a plain install in a checkout.
const { npm_command = '', INIT_CWD = '.' } = process.env;
const isPlainInstall =
  ['install', 'ci'].includes(npm_command) && !relative(packageRoot, INIT_CWD).startsWith('..');

if (!isPlainInstall) {
  console.error('Building the package…');
  const parts = {
    command: dirname(await buildCommand()),
    edge: await buildEdgeFunction(),
    web: await buildWebApp(),
  };
  const dist = join(packageRoot, 'dist');
  rmSync(dist, { recursive: true, force: true });
  for (const [name, folder] of Object.entries(parts)) cpSync(folder, join(dist, name), { recursive: true });
  chmodSync(join(dist, 'command', 'bookstore.mjs'), 0o755);
}
