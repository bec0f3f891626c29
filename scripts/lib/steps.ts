import { execa } from 'execa';
import pMap from 'p-map';

/** Names and shell commands. */
export type Steps = Record<string, string>;

const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs steps `atOnce` at a time and gives the names of those that failed. Output is held while steps overlap. */
export async function runSteps(steps: Steps, atOnce = 1): Promise<string[]> {
  const output = atOnce > 1 ? 'pipe' : 'inherit';
  const run = execa({ shell: true, env, reject: false, all: true, stdio: ['ignore', output, output] });

  async function failuresOf([name, command]: [string, string]): Promise<string[]> {
    const { all, failed, durationMs } = await run(command);
    if (all) console.log(all);
    console.log(`${failed ? 'FAILED' : 'ok'}: ${name} (${Math.round(durationMs / 1000)} s)`);
    return failed ? [name] : [];
  }
  return (await pMap(Object.entries(steps), failuresOf, { concurrency: atOnce })).flat();
}
