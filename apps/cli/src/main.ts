#!/usr/bin/env node
import { constants } from 'node:os';

import { Command } from '@commander-js/extra-typings';

import { version } from '../../../package.json';
import { addBookCommands } from './commands/book';
import { addBookkeepingCommands } from './commands/bookkeeping';
import { addCheckoutCommands } from './commands/checkout';
import { addCoverCommands } from './commands/covers';
import { addEbookCommands } from './commands/ebooks';
import { addExportCommand } from './commands/export';
import { addFeedbackCommand } from './commands/feedback';
import { addGenreCommands } from './commands/genres';
import { addImportCommands } from './commands/import';
import { addListCommands } from './commands/lists';
import { addNewsCommands } from './commands/news';
import { addOfferCommands } from './commands/offers';
import { addOrderCommands } from './commands/orders';
import { addProductionCommands } from './commands/production';
import { addReviewCommands } from './commands/reviews';
import { addSandboxCommands } from './commands/sandbox';
import { addStoreCommands } from './commands/stores';
import { addTiersCommand } from './commands/tiers';
import { explain } from './terminal/explain';

const program = new Command('bookstore')
  .description('Run the bookshop: its catalogue, content, orders and servers.')
  .version(version)
  .option('--settings <file>', 'read environment variables from this file')
  .on('option:settings', (file: string) => process.loadEnvFile(file)) as Command;

const topics = {
  'Try it': [addSandboxCommands],
  Catalogue: [addImportCommands, addExportCommand, addBookCommands, addGenreCommands, addCoverCommands],
  'E-books': [addEbookCommands, addTiersCommand],
  Content: [addNewsCommands, addListCommands, addOfferCommands, addStoreCommands],
  Orders: [addOrderCommands, addCheckoutCommands, addBookkeepingCommands],
  Moderation: [addReviewCommands, addFeedbackCommand],
  Production: [addProductionCommands],
};
for (const [heading, commands] of Object.entries(topics)) {
  program.commandsGroup(`${heading}:`);
  for (const addTo of commands) addTo(program);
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
