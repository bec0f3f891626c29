import { fieldColumns, isbnColumn } from '@bookstore/feeds/books/columns';
import type { Column } from '@bookstore/feeds/table/header';
import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { printImportReport } from '../terminal/import-report';
import { readAs } from '../terminal/reading';

const HELP = `
Examples:
  bookstore book set 978-9949-00-000-5 --price 12.95 --old-price 15.95
  bookstore book set 9789949000005 --old-price none --stock 40`;

const asInFile = <Value>(column: Column<Value>) => readAs((text) => column.read(text.trim()));

export function addBookCommands(program: Command): void {
  const group = program.command('book').description('change one book');
  const readOldPrice = asInFile(fieldColumns.oldPriceCents);

  staffCommand(group, 'set', 'set a book’s price, old price or stock, or hide it')
    .argument('<isbn>', 'ISBN-13 or ISBN-10', asInFile(isbnColumn))
    .option('--price <euros>', 'the price, VAT included', asInFile(fieldColumns.priceCents))
    // Commander would turn a bare null into an empty string.
    .option('--old-price <euros|none>', 'the price before the discount', (text) => ({
      cents: readOldPrice(text),
    }))
    .option('--stock <copies>', 'the copies in the warehouse', asInFile(fieldColumns.stockQty))
    .option('--hidden <yes|no>', 'whether customers are kept from seeing it', asInFile(fieldColumns.hidden))
    .option('--force', 'allow a price cut of over 80%')
    .addHelpText('after', HELP)
    .action(async (isbn, options) => {
      const { price: priceCents, oldPrice, stock: stockQty, hidden } = options;
      const fields = { priceCents, oldPriceCents: oldPrice?.cents, stockQty, hidden };
      if (Object.values(fields).every((value) => value === undefined)) {
        throw new Error('Say what to set: --price, --old-price, --stock or --hidden.');
      }
      const { setBook } = await import('@bookstore/staff/catalogue/import');
      printImportReport(options, await withShop(options, ({ db }) => setBook(db, isbn, fields, options)));
    });
}
