import { statSync } from 'node:fs';

import { messageOf } from '@bookstore/api/log';
import { readIsbn } from '@bookstore/feeds/values/isbn';
import {
  allowSample,
  type Attached,
  attachEpub,
  attachFolder,
  ebooksWithoutFile,
} from '@bookstore/staff/ebooks/attach';
import { grantBook, revokeGift, setTester, unmatchedPurchases } from '@bookstore/staff/ebooks/customers';
import { checkTiers } from '@bookstore/staff/ebooks/tiers';
import { isbnInName } from '@bookstore/staff/uploads/folder';
import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { stateArgument } from '../terminal/arguments';
import { printFolderReport } from '../terminal/folder-report';
import { print, table, warn } from '../terminal/output';
import { withProgress } from '../terminal/progress';
import { readAs } from '../terminal/reading';

const HELP = `
Examples:
  bookstore ebooks attach ./new-ebooks
  bookstore ebooks attach kevade.epub --isbn 9789949000005
  bookstore ebooks sample 9789949000005 off
  bookstore ebooks grant 9789949000005 mari@example.com`;

const parseIsbn = readAs(readIsbn);

function describeAttached({ title, outcome, sampleShare }: Attached): string {
  if (outcome === 'unchanged') return `"${title}" already has this file.`;
  return sampleShare === null
    ? `Attached to "${title}". It is too short for a sample.`
    : `Attached to "${title}", with ${Math.round(sampleShare * 100)}% of it as the sample.`;
}

function addFileCommands(group: Command): void {
  staffCommand(group, 'attach', 'check an EPUB, or a folder of them, cut the sample and put it on sale')
    .argument('<path>', 'a file or a folder; the ISBN in a file’s name says which book it is')
    .option('--isbn <isbn>', 'the book, for one file whose name has no ISBN', parseIsbn)
    .action((path, options) =>
      withShop(options, async (shop) => {
        if (!options.isbn && statSync(path).isDirectory()) {
          const report = await withProgress((progress) =>
            attachFolder(shop, path, (done, total) => progress('Attaching', done / total)),
          );
          printFolderReport(options, report);
        } else {
          const isbn = options.isbn ?? isbnInName(path);
          if (!isbn)
            throw new Error(`${path} is not a folder, and its name has no ISBN. Give one with --isbn.`);
          print(options, await attachEpub(shop, isbn, path), describeAttached);
        }
        await checkTiers(shop.db).catch((fault) => warn(messageOf(fault)));
      }),
    );

  staffCommand(group, 'sample', 'turn a title’s free sample on or off')
    .argument('<isbn>', 'the e-book', parseIsbn)
    .addArgument(stateArgument())
    .action(async (isbn, state, options) => {
      const title = await withShop(options, ({ db }) => allowSample(db, isbn, state === 'on'));
      print(options, { title, state }, () => `The sample of "${title}" is ${state}.`);
    });

  staffCommand(group, 'missing', 'list the e-books that cannot be bought for want of an EPUB').action(
    async (options) => {
      const books = await withShop(options, ({ db }) => ebooksWithoutFile(db));
      print(options, books, () => table(books, { ISBN: (book) => book.isbn, Title: (book) => book.title }));
    },
  );
}

function addCustomerCommands(group: Command): void {
  staffCommand(group, 'grant', 'give a customer an e-book')
    .argument('<isbn>', 'the e-book', parseIsbn)
    .argument('<email>', 'the customer')
    .action(async (isbn, email, options) => {
      const title = await withShop(options, ({ db }) => grantBook(db, isbn, email));
      print(options, { title, email }, () => `${email} now has "${title}".`);
    });

  staffCommand(group, 'revoke', 'take back an e-book that was given')
    .argument('<isbn>', 'the e-book', parseIsbn)
    .argument('<email>', 'the customer')
    .action(async (isbn, email, options) => {
      const title = await withShop(options, ({ db }) => revokeGift(db, isbn, email));
      print(options, { title, email }, () => `Took back the gift of "${title}" from ${email}.`);
    });

  staffCommand(group, 'tester', 'say whether an account’s free test purchases count, as app review needs')
    .argument('<email>', 'the customer')
    .addArgument(stateArgument())
    .action(async (email, state, options) => {
      await withShop(options, ({ db }) => setTester(db, email, state === 'on'));
      print(
        options,
        { email, state },
        () => `Test purchases by ${email} ${state === 'on' ? 'now' : 'no longer'} count.`,
      );
    });

  staffCommand(group, 'unmatched', 'list store payments that gave no new book, or paid an old price').action(
    async (options) => {
      const purchases = await withShop(options, ({ db }) => unmatchedPurchases(db));
      print(options, purchases, () =>
        table(purchases, {
          Paid: (purchase) => purchase.purchasedAt,
          Store: (purchase) => purchase.store,
          Order: (purchase) => purchase.orderId,
          Product: (purchase) => purchase.productId,
          Why: (purchase) => purchase.outcome.replace('_', ' '),
          Customer: (purchase) => purchase.email,
          ISBN: (purchase) => purchase.isbn,
        }),
      );
    },
  );
}

export function addEbookCommands(program: Command): void {
  const group = program
    .command('ebooks')
    .description('attach EPUBs, and look after e-book purchases')
    .addHelpText('afterAll', HELP);
  addFileCommands(group);
  addCustomerCommands(group);
}
