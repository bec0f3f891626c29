import { inLocale } from '@bookstore/domain/locales';
import { readArticle } from '@bookstore/feeds/content/document';
import {
  type ArticleSummary,
  listArticles,
  publishArticle,
  removeArticle,
} from '@bookstore/staff/content/news';
import type { Command } from '@commander-js/extra-typings';

import { listCommand, staffCommand, withShop } from '../../staff-command';
import { encodingOption } from '../../terminal/arguments';
import { print, table } from '../../terminal/output';
import { publishFiles } from './publish';

const EXAMPLE = `
Example:
  bookstore news publish winter.et.md winter.en.md

Files with one name are one article. Only the title is required:
  ---
  title: Six books for dark evenings
  kind: news                    (or review)
  publish: 2027-01-10 09:00     (Estonian time; hidden until then)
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

export function addNewsCommands(news: Command): void {
  staffCommand(news, 'publish', 'add or rewrite articles from Markdown files')
    .argument('<files...>')
    .addOption(encodingOption())
    .addHelpText('after', EXAMPLE)
    .action((files, options) =>
      withShop(options, async ({ db }) => {
        const slugs = await publishFiles(
          db,
          files,
          (file) => readArticle(file, options.encoding),
          publishArticle,
        );
        print(options, await listArticles(db, slugs), describe);
      }),
    );

  listCommand(news, 'list the latest 100 articles').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listArticles(db)), describe);
  });

  staffCommand(news, 'remove', 'take an article down')
    .argument('<name>')
    .action(async (slug, options) => {
      await withShop(options, ({ db }) => removeArticle(db, slug));
      print(options, { removed: slug }, () => `Removed "${slug}".`);
    });
}
