import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { packageRoot } from '@bookstore/sandbox/package-root';

import { cachedBuild } from './cache';
import { finishWebBuild } from './finish-web-build';

/** How to run Expo's command in the app's folder, offline and unwatched. */
export function expoCommand(...args: string[]): [string, string[], { cwd: string; env: NodeJS.ProcessEnv }] {
  const cwd = join(packageRoot, 'apps', 'mobile');
  const expo = createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli');
  // A test runner's NODE_ENV would change what Babel makes of the app.
  const { NODE_ENV, ...env } = process.env;
  return [
    process.execPath,
    [expo, ...args],
    { cwd, env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  ];
}

export function buildWebApp(): Promise<string> {
  return cachedBuild({
    name: 'web',
    sources: [
      'apps/mobile',
      'packages/domain',
      'packages/reader',
      'package-lock.json',
      'apps/cli/src/source-tree',
    ],
    async build(folder) {
      const exporting = promisify(execFile)(
        ...expoCommand('export', '--platform', 'web', '--output-dir', folder),
      );
      process.once('exit', () => exporting.child.kill());
      await exporting;
      await finishWebBuild(folder);
    },
  });
}
