import { genres } from '@bookstore/domain/genres';
import { inLocale } from '@bookstore/domain/locales';
import { toDecimal } from '@bookstore/domain/money';
import { isbnColumn } from '@bookstore/feeds/books/columns';
import { readMoment } from '@bookstore/feeds/values/time';
import { readTable } from '@bookstore/feeds/table/read';
import { createOffer, endOffer, listOffers, type OfferedBook } from '@bookstore/staff/content/offers';
import { type Command, Option } from '@commander-js/extra-typings';

import { listCommand, staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { dryRunOption, givenText, wholeNumber } from '../terminal/arguments';
import { print, table } from '../terminal/output';
import { encodingOption, readAs, reading } from '../terminal/reading';

const BOOKS_SHOWN = 15;

const EXAMPLES = `
Examples:
  bookstore offers create crime-week --percent 25 --until 2027-01-31 --genre crime \\
    --et "Kriminädal" --en "Crime week" --ru "Неделя детективов" --dry-run
  bookstore offers create spring --percent 30 --from "2027-03-01 09:00" --until 2027-03-07 \\
    --file spring.xlsx --et "Kevadmüük"

Times are Estonian. A date alone runs to the end of that day.`;

/** The percentage shown can be under the offer's: it is counted from the lowest price of the last 30 days. */
function describeBooks(books: OfferedBook[]): string {
  const shown = (percent: number | null): string => (percent === null ? 'no discount' : `−${percent}%`);
  const counts = new Map<number | null, number>();
  for (const { discountPercent } of books)
    counts.set(discountPercent, (counts.get(discountPercent) ?? 0) + 1);

  const spread = table(
    [...counts].sort(([a], [b]) => (b ?? 0) - (a ?? 0)),
    { 'Customers see': ([percent]) => shown(percent), Books: ([, count]) => count },
  );
  const weakest = books
    .toSorted((a, b) => (a.discountPercent ?? 0) - (b.discountPercent ?? 0))
    .slice(0, BOOKS_SHOWN);
  const details = table(weakest, {
    ISBN: (book) => book.isbn,
    Title: (book) => book.title.slice(0, 50),
    Price: (book) => toDecimal(book.priceCents),
    'Struck out': (book) => book.oldPriceCents && toDecimal(book.oldPriceCents),
    'Customers see': (book) => shown(book.discountPercent),
  });
  const heading = books.length > BOOKS_SHOWN ? 'The smallest discounts (--json lists every book):\n' : '';
  return `${spread}\n${heading}${details}`;
}

export function addOfferCommands(program: Command): void {
  const group = program.command('offers').description('build, preview and end offers');

  staffCommand(group, 'create', 'make an offer on a file of ISBNs, a publisher or a genre')
    .argument('<name>', 'for staff to know it by')
    .requiredOption('--percent <number>', 'off the plain price, 1 to 90', wholeNumber(1, 90))
    .option('--from <time>', 'when it starts (default: now)', readAs(readMoment))
    .requiredOption(
      '--until <time>',
      'when it ends',
      readAs((text) => readMoment(text, '24:00')),
    )
    .option('--et <title>', 'its title in Estonian')
    .option('--en <title>', 'its title in English')
    .option('--ru <title>', 'its title in Russian')
    .option('--file <file>', 'a CSV or xlsx file with an ISBN column')
    .addOption(encodingOption())
    .option('--publisher <name>', 'this publisher’s books')
    .addOption(new Option('--genre <genre>', 'this genre’s books').choices(genres))
    .option('--no-app-only', 'leave it off Home, with no "Only in the app" badge')
    .addOption(dryRunOption())
    .addHelpText('after', EXAMPLES)
    .action(async (slug, options) => {
      const { file, publisher, genre, percent, from, until, appOnly, dryRun } = options;
      const title = givenText(options);
      if (!title) throw new Error('Give the offer a title with --et, --en or --ru.');
      if (!file && !publisher && !genre)
        throw new Error('Choose its books with --file, --publisher or --genre.');

      const rows = file ? await readTable(file, { isbn: isbnColumn }, reading(options)) : undefined;
      const isbns = rows?.map((row) => row.isbn);
      const plan = { slug, title, percentOff: percent, from, until, appOnly, isbns, publisher, genre };
      const books = await withShop(options, ({ db }) => createOffer(db, plan, { dryRun }));
      const outcome = dryRun ? 'Dry run, nothing was written.' : `Made "${slug}".`;
      print(options, books, () => `${describeBooks(books)}\n${outcome}`);
    });

  listCommand(group, 'list the running and coming offers').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listOffers(db)), (rows) =>
      table(rows, {
        Name: (offer) => offer.slug,
        Title: (offer) => inLocale(offer.title, 'et'),
        Off: (offer) => `${offer.percentOff}%`,
        From: (offer) => offer.from,
        Until: (offer) => offer.until,
        Books: (offer) => offer.books,
      }),
    );
  });

  staffCommand(group, 'end', 'end an offer at once')
    .argument('<name>', 'as "offers list" shows it')
    .action(async (slug, options) => {
      await withShop(options, ({ db }) => endOffer(db, slug));
      print(options, { ended: slug }, () => `Ended "${slug}".`);
    });
}
