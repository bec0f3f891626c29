import { spawn, type ChildProcess } from 'node:child_process';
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

export interface Running {
  process: ChildProcess;
  /** The address that the command announced. */
  url: string;
  output: () => string;
  /** Gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const ANNOUNCEMENT = /^Ready: (\S+)$|"listening","url":"([^"]+)"/m;

/** Waits until `bookstore start` or `bookstore serve` says where it listens. */
export function untilReady(child: ChildProcess): Promise<Running> {
  let output = '';
  const ended = once(child, 'close');
  const stop: Running['stop'] = async (signal = 'SIGTERM') => {
    child.kill(signal);
    await ended;
    return child.exitCode;
  };
  return new Promise((resolve, reject) => {
    let isReady = false;
    const read = (chunk: Buffer): void => {
      output = (output + chunk).slice(-1e6);
      const match = isReady ? null : ANNOUNCEMENT.exec(output);
      if (!match) return;
      isReady = true;
      resolve({ process: child, url: (match[1] ?? match[2])!, output: () => output, stop });
    };
    child.stdout!.on('data', read);
    child.stderr!.on('data', read);
    ended.then(() => reject(new Error(`It ended before it was ready:\n${output}`)), reject);
  });
}

export const startBookstore = async (args: string[], options?: CommandOptions): Promise<Running> =>
  untilReady(await spawnBookstore(args, options));
