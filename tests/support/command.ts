import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { buildCommand } from '../../scripts/lib/command-build';

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface CommandOptions {
  env?: Record<string, string | undefined>;
  cwd?: string;
}

let command: Promise<string> | undefined;

/** Starts the real `bookstore` command, with none of this machine's own settings. */
export async function spawnBookstore(args: string[], { env, cwd }: CommandOptions = {}) {
  const { PATH, HOME, SystemRoot } = process.env;
  command ??= buildCommand();
  return spawn(process.execPath, [await command, ...args], { cwd, env: { PATH, HOME, SystemRoot, ...env } });
}

export async function runBookstore(args: string[], options?: CommandOptions): Promise<Outcome> {
  const child = await spawnBookstore(args, options);
  child.stdin.end();
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code: child.exitCode, stdout, stderr };
}
