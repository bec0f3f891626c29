import { inLocale } from '@bookstore/domain/locales';
import { readArticle } from '@bookstore/feeds/content/document';
import {
  type ArticleSummary,
  listArticles,
  publishArticle,
  removeArticle,
} from '@bookstore/staff/content/news';
import type { Command } from '@commander-js/extra-typings';

import { listCommand, staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { print, table } from '../terminal/output';
import { encodingOption, reading } from '../terminal/reading';
import { publishFiles } from './publish-files';

const EXAMPLE = `
Example:
  bookstore news publish winter.et.md winter.en.md

Files with one name are one article. Only the title is required:
  ---
  title: Six books for dark evenings
  kind: news                    # or review
  publish: 2027-01-10 09:00     # Estonian time; hidden until then
  image: https://example.com/winter.jpg
  books: 9789985317884, 9780141439518
  ---
  The text, in **Markdown**.`;

function describe(articles: ArticleSummary[]): string {
  return table(articles, {
    Name: (article) => article.slug,
    Title: (article) => inLocale(article.title, 'et'),
    Languages: (article) => Object.keys(article.title).join(' '),
    Kind: (article) => article.kind,
    Published: (article) => article.publishedAt + (article.isVisible ? '' : ' (waiting)'),
  });
}

export function addNewsCommands(program: Command): void {
  const group = program.command('news').description('publish articles and editors’ reviews');

  staffCommand(group, 'publish', 'add or rewrite articles from Markdown files')
    .argument('<files...>', 'one for each language, such as winter.et.md')
    .addOption(encodingOption())
    .addHelpText('after', EXAMPLE)
    .action((files, options) =>
      withShop(options, async ({ db }) => {
        const slugs = await publishFiles(
          db,
          files,
          (file) => readArticle(file, reading(options)),
          publishArticle,
        );
        print(options, await listArticles(db, slugs), describe);
      }),
    );

  listCommand(group, 'list the latest 100 articles').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listArticles(db)), describe);
  });

  staffCommand(group, 'remove', 'take an article down')
    .argument('<name>', 'as "news list" shows it')
    .action(async (slug, options) => {
      await withShop(options, ({ db }) => removeArticle(db, slug));
      print(options, { removed: slug }, () => `Removed "${slug}".`);
    });
}
