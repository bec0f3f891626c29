import { spawnSync } from 'node:child_process';

import { corpusPath } from '../tests/support/corpus';

const env = { ...process.env, CORPUS_DIR: corpusPath() };
const args = ['node_modules/vitest/vitest.mjs', 'run', '--project', 'corpus', ...process.argv.slice(2)];
process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit', env }).status ?? 1;
