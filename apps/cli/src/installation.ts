import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { packageRoot } from '@bookstore/sandbox/package-root';

/** A checkout builds the app from its sources; the installed package brings it ready in `dist`. */
export const isCheckout = existsSync(join(packageRoot, 'apps', 'mobile'));

export const defaultDataFolder = isCheckout ? join(packageRoot, '.data') : join(homedir(), '.bookstore');

export async function webAppFolder(): Promise<string> {
  if (!isCheckout) return join(packageRoot, 'dist', 'web');
  const { buildWebApp } = await import('./source-tree/web-build');
  return buildWebApp();
}

export async function edgeFunctionFolder(): Promise<string> {
  if (!isCheckout) return join(packageRoot, 'dist', 'edge');
  const { buildEdgeFunction } = await import('./source-tree/edge-build');
  return buildEdgeFunction();
}
