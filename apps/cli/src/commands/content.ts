import type { Command } from '@commander-js/extra-typings';

import { addListCommands } from './content/lists';
import { addNewsCommands } from './content/news';
import { addOfferCommands } from './content/offers';
import { addStoreCommands } from './content/stores';

export function addContentCommands(program: Command): void {
  addNewsCommands(program.command('news').description('publish articles and editors’ reviews'));
  addListCommands(program.command('lists').description('publish the curated lists of Discover'));
  addOfferCommands(program.command('offers').description('build, preview and end offers'));
  addStoreCommands(program.command('stores').description('keep the stores and their hours'));
}
