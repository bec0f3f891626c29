#!/usr/bin/env node
import { constants } from 'node:os';

import { Command } from '@commander-js/extra-typings';

import { description, version } from '../../../package.json';
import { addBookkeepingCommands } from './commands/bookkeeping';
import { addCatalogueCommands } from './commands/catalogue';
import { addContentCommands } from './commands/content';
import { addEbookCommands } from './commands/ebooks';
import { addModerationCommands } from './commands/moderation';
import { addOrderCommands } from './commands/orders';
import { addProductionCommands } from './commands/production';
import { addSandboxCommands } from './commands/sandbox';
import { explain } from './terminal/explain';

const program = new Command('bookstore')
  .description(description)
  .version(version)
  .option('--settings <file>', 'read environment variables from this file')
  .on('option:settings', (file: string) => process.loadEnvFile(file)) as Command;

const topics = {
  'Try it': addSandboxCommands,
  Catalogue: addCatalogueCommands,
  'E-books': addEbookCommands,
  Content: addContentCommands,
  Orders: addOrderCommands,
  Bookkeeping: addBookkeepingCommands,
  Moderation: addModerationCommands,
  Production: addProductionCommands,
};
for (const [heading, addCommands] of Object.entries(topics)) {
  addCommands(program.commandsGroup(`${heading}:`));
}

// Ending through `exit` lets a sandbox stop its Postgres. Servers replace this with a graceful stop.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => {
    if (process.listenerCount(signal) === 1) process.exit(128 + constants.signals[signal]);
  });
}
// A reader that has seen enough, such as `head`, is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.BOOKSTORE_DEBUG ? error : explain(error));
  process.exitCode = 1;
}
