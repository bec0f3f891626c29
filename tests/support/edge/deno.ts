import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { cachedBuild } from '@bookstore/cli/source-tree/cache';
import { execa } from 'execa';

/** The version under Supabase's edge runtime. */
const VERSION = '2.1.4';
const MEMORY_MB = 256;

/** It stays out of the lock file, which would get only its Linux builds. */
export async function installDeno(): Promise<string> {
  const folder = await cachedBuild({
    name: 'deno',
    sources: [],
    variant: VERSION,
    async build(cwd) {
      writeFileSync(join(cwd, 'package.json'), '{}');
      await execa({
        cwd,
        stdio: 'inherit',
      })`npm install --prefix . --ignore-scripts --silent deno@${VERSION}`;
    },
  });
  const build = [process.platform, process.arch, ...(process.platform === 'linux' ? ['glibc'] : [])].join(
    '-',
  );
  return join(folder, 'node_modules', '@deno', build, 'deno');
}

export interface RunningFunction {
  process: ChildProcess;
  port: number;
}

/** Runs a function's file, choosing its port for it as the edge runtime does. It can reach loopback only. */
export async function runFunction(
  file: string,
  env: Record<string, string | undefined>,
  onErrorLine: (line: string) => void,
): Promise<RunningFunction> {
  const host = `${file}.host.js`;
  writeFileSync(
    host,
    `const { serve } = Deno;
    Deno.serve = (handler) => serve({ hostname: '127.0.0.1', port: 0, onListen: ({ port }) => console.log(port) }, handler);
    await import('${pathToFileURL(file)}');`,
  );
  const flags = [
    '--no-config',
    '--no-remote',
    '--no-prompt',
    '--allow-net=127.0.0.1',
    '--allow-env',
    '--allow-read',
    '--allow-sys',
  ];
  const child = execa(
    await installDeno(),
    ['run', ...flags, `--v8-flags=--max-old-space-size=${MEMORY_MB}`, host],
    {
      env: { ...env, DENO_DIR: `${file}.cache`, DENO_NO_UPDATE_CHECK: '1', NO_COLOR: '1' },
      extendEnv: false,
      buffer: false,
      reject: false,
      killSignal: 'SIGKILL',
    },
  );
  createInterface(child.stderr).on('line', onErrorLine);

  const [port] = await Promise.race([once(createInterface(child.stdout), 'line'), once(child, 'close')]);
  if (child.exitCode !== null) throw new Error('Deno could not start the function.');
  return { process: child, port: Number(port) };
}
