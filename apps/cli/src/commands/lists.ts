import { inLocale } from '@bookstore/domain/locales';
import { readBookList } from '@bookstore/feeds/content/document';
import { listLists, type ListSummary, publishList, removeList } from '@bookstore/staff/content/lists';
import type { Command } from '@commander-js/extra-typings';

import { listCommand, staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { print, table } from '../terminal/output';
import { encodingOption, reading } from '../terminal/reading';
import { publishFiles } from './publish-files';

const EXAMPLE = `
Example:
  bookstore lists publish one-evening.et.md one-evening.ru.md

Files with one name are one list. A list with no books is not shown:
  ---
  title: Read in one evening
  sort: 1                       # lower comes first in Discover
  books:
    - 9789985317884
    - 9780141439518
  ---
  A sentence or two about the list.`;

function describe(lists: ListSummary[]): string {
  return table(lists, {
    Name: (list) => list.slug,
    Title: (list) => inLocale(list.title, 'et'),
    Languages: (list) => Object.keys(list.title).join(' '),
    Books: (list) => list.books,
    Sort: (list) => list.sort,
  });
}

export function addListCommands(program: Command): void {
  const group = program.command('lists').description('publish the curated lists of Discover');

  staffCommand(group, 'publish', 'add or rewrite lists from Markdown files')
    .argument('<files...>', 'one for each language, such as winter.et.md')
    .addOption(encodingOption())
    .addHelpText('after', EXAMPLE)
    .action((files, options) =>
      withShop(options, async ({ db }) => {
        await publishFiles(db, files, (file) => readBookList(file, reading(options)), publishList);
        print(options, await listLists(db), describe);
      }),
    );

  listCommand(group, 'list the lists in Discover’s order').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listLists(db)), describe);
  });

  staffCommand(group, 'remove', 'take a list down')
    .argument('<name>', 'as "lists list" shows it')
    .action(async (slug, options) => {
      await withShop(options, ({ db }) => removeList(db, slug));
      print(options, { removed: slug }, () => `Removed "${slug}".`);
    });
}
