import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Names and shell commands. */
export type Steps = Record<string, string>;

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs steps `atOnce` at a time and gives the names of those that failed. Output is held while steps overlap. */
export async function runSteps(steps: Steps, atOnce = 1): Promise<string[]> {
  const waiting = Object.entries(steps);
  const failed: string[] = [];

  async function work(): Promise<void> {
    for (let step = waiting.shift(); step; step = waiting.shift()) {
      const [name, command] = step;
      const started = Date.now();
      const child = spawn(`${command} 2>&1`, {
        shell: true,
        env,
        stdio: ['ignore', atOnce > 1 ? 'pipe' : 'inherit', 'inherit'],
      });
      const [output] = await Promise.all([child.stdout && text(child.stdout), once(child, 'close')]);
      if (child.exitCode !== 0) failed.push(name);
      const seconds = Math.round((Date.now() - started) / 1000);
      console.log(`${output ?? ''}${child.exitCode === 0 ? 'ok' : 'FAILED'}: ${name} (${seconds} s)`);
    }
  }

  await Promise.all(Array.from({ length: atOnce }, work));
  return failed;
}
