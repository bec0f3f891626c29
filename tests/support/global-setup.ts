import { buildEdgeFunction } from '@bookstore/cli/source-tree/edge-build';

import { installDeno } from './edge/deno';
import { templateFolder } from './template';

/** Builds once what the test files would otherwise each build. */
export default async function setup(): Promise<void> {
  await templateFolder('empty');
  if (process.env.API_HOST === 'edge') await Promise.all([installDeno(), buildEdgeFunction()]);
}
