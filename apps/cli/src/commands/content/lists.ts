import { inLocale } from '@bookstore/domain/locales';
import { readBookList } from '@bookstore/feeds/content/document';
import { listLists, type ListSummary, publishList, removeList } from '@bookstore/staff/content/lists';
import type { Command } from '@commander-js/extra-typings';

import { listCommand, staffCommand, withShop } from '../../staff-command';
import { encodingOption } from '../../terminal/arguments';
import { print, table } from '../../terminal/output';
import { publishFiles } from './publish';

const EXAMPLE = `
Example:
  bookstore lists publish one-evening.et.md one-evening.ru.md

Files with one name are one list. A list with no books is not shown:
  ---
  title: Read in one evening
  sort: 1                       (lower comes first in Discover)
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

export function addListCommands(lists: Command): void {
  staffCommand(lists, 'publish', 'add or rewrite lists from Markdown files')
    .argument('<files...>')
    .addOption(encodingOption())
    .addHelpText('after', EXAMPLE)
    .action((files, options) =>
      withShop(options, async ({ db }) => {
        await publishFiles(db, files, (file) => readBookList(file, options.encoding), publishList);
        print(options, await listLists(db), describe);
      }),
    );

  listCommand(lists, 'list the lists in Discover’s order').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listLists(db)), describe);
  });

  staffCommand(lists, 'remove', 'take a list down')
    .argument('<name>')
    .action(async (slug, options) => {
      await withShop(options, ({ db }) => removeList(db, slug));
      print(options, { removed: slug }, () => `Removed "${slug}".`);
    });
}
