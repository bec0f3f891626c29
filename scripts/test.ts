import { availableParallelism } from 'node:os';

import { runSteps, type Steps } from './lib/steps';

const generated: Steps = {
  'row types': 'npm run -s db:types',
  'reader page': 'npm run -s build -w @bookstore/reader',
};

/** Each of these keeps about one core busy. The slowest come first, so that the cores finish together. */
const checks: Steps = {
  components: 'cd apps/mobile && jest --runInBand',
  server: 'vitest run --project unit --project shop',
  lint: 'eslint . --max-warnings 0',
  types: 'tsc -p . && tsc -p apps/mobile && tsc -p packages/reader',
  format: 'prettier --check --log-level warn .',
  imports: 'depcruise apps packages supabase',
  unused: 'knip',
};

/** This uses all the cores itself. */
const suites: Steps = { browser: 'playwright test' };

const wanted = process.argv.slice(2);
const unknown = wanted.find((name) => !(name in checks || name in suites));
if (unknown) {
  console.error(
    `There is no step "${unknown}". The steps are: ${Object.keys({ ...checks, ...suites }).join(', ')}.`,
  );
  process.exit(2);
}
const chosen = (steps: Steps): Steps =>
  Object.fromEntries(Object.entries(steps).filter(([name]) => wanted.length === 0 || wanted.includes(name)));

const failed = [
  ...(await runSteps(generated)),
  ...(await runSteps(chosen(checks), Math.min(availableParallelism(), 4))),
  ...(await runSteps(chosen(suites))),
];
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}.` : '\nEvery step passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
