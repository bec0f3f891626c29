import { pipeline } from 'node:stream/promises';

import { fieldColumns, isbnColumn } from '@bookstore/feeds/books/columns';
import type { Column } from '@bookstore/feeds/table/header';
import { Option, type Command } from '@commander-js/extra-typings';

import { staffCommand, withShop } from '../staff-command';
import { printImportReport } from '../terminal/import-report';
import { readAs } from '../terminal/read-as';
import { addCoverCommands } from './covers';
import { addGenreCommands } from './genres';
import { addImportCommands } from './import';

const EXPORT_HELP = `
Examples:
  bookstore export > catalogue.csv
  bookstore export --excel > catalogue.csv
  bookstore export --stores > shelves.csv`;

const SET_HELP = `
Examples:
  bookstore book set 978-9949-00-000-5 --price 12.95 --old-price 15.95
  bookstore book set 9789949000005 --old-price none --stock 40`;

const asInFile = <Value>(column: Column<Value>) => readAs((text) => column.read(text.trim()));

function addExportCommand(program: Command): void {
  staffCommand(program, 'export', 'write the catalogue to standard output, as CSV that import reads')
    .addOption(
      new Option('--excel', 'for Excel in Estonian or Russian: semicolons, decimal commas').conflicts('json'),
    )
    .option('--stores', 'write each store’s stock instead: isbn, store, stock')
    .addHelpText('after', EXPORT_HELP)
    .action(async (options) => {
      const { exportCatalogue, exportStoreStock } = await import('@bookstore/staff/catalogue/export');
      const form = options.json ? 'json' : options.excel ? 'excel' : 'standard';
      const write = options.stores ? exportStoreStock : exportCatalogue;
      await withShop(options, ({ db }) => pipeline(write(db, form), process.stdout, { end: false }));
    });
}

function addBookCommands(program: Command): void {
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
    .addHelpText('after', SET_HELP)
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

export function addCatalogueCommands(program: Command): void {
  addImportCommands(program);
  addExportCommand(program);
  addBookCommands(program);
  addGenreCommands(program);
  addCoverCommands(program);
}
