import { buildWebApp } from '@bookstore/cli/source-tree/web-build';

import { templateFolder } from '../../tests/support/template';

/** Builds the app and the small demo shop once, for all workers. */
export default async function setup(): Promise<void> {
  [process.env.E2E_WEB_FOLDER, process.env.E2E_TEMPLATE] = await Promise.all([
    process.env.E2E_WEB_FOLDER ?? buildWebApp(),
    templateFolder('small'),
  ]);
}
