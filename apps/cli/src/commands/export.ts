import { pipeline } from 'node:stream/promises';

import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { excelOption } from '../terminal/arguments';

const HELP = `
Examples:
  bookstore export > catalogue.csv
  bookstore export --excel > catalogue.csv
  bookstore export --stores > shelves.csv`;

export function addExportCommand(program: Command): void {
  staffCommand(program, 'export', 'write the catalogue to standard output, as CSV that import reads')
    .addOption(excelOption())
    .option('--stores', 'write each store’s stock instead: isbn, store, stock')
    .addHelpText('after', HELP)
    .action(async (options) => {
      const { exportCatalogue, exportStoreStock } = await import('@bookstore/staff/catalogue/export');
      const form = options.json ? 'json' : options.excel ? 'excel' : 'standard';
      const write = options.stores ? exportStoreStock : exportCatalogue;
      await withShop(options, ({ db }) => pipeline(write(db, form), process.stdout, { end: false }));
    });
}
