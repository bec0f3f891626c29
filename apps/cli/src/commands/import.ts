import { countedInstant, readCountedAt } from '@bookstore/staff/catalogue/counted-at';
import type { ImportOptions, Phase } from '@bookstore/staff/catalogue/import';
import { InvalidArgumentError, type Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { dryRunOption, limitOption, parseNumber } from '../terminal/arguments';
import { printImportReport } from '../terminal/import-report';
import { print, table } from '../terminal/output';
import { withProgress } from '../terminal/progress';
import { encodingOption, readAs } from '../terminal/reading';

const PHASES: Record<Phase, string> = {
  reading: 'Reading the file',
  waiting: 'Waiting for other changes to the catalogue',
  comparing: 'Comparing with the catalogue',
  writing: 'Writing books, prices and the search index',
};

const HELP = `
Books are matched by isbn, and only the columns in the file change. An empty cell leaves its value alone,
but an empty old_price ends the discount. A new book needs a title and a price. Lists are split by |.
Columns: isbn, title, authors, language, year, genres, format, price, old_price, stock, store, popularity,
publisher, pages, series, series_number, age_band, work, description, quotes, cover_url, hidden.

Examples:
  bookstore import catalogue.xlsx --dry-run
  bookstore import stock.csv --counted-at "2027-01-05 08:30"
  bookstore import laoseis.csv --encoding windows-1257 --skip-invalid
  bookstore import supplier-onix.xml
  bookstore import undo`;

function showingPhases<Result>(work: (onProgress: ImportOptions['onProgress']) => Promise<Result>) {
  return withProgress((progress) => work((phase, share) => progress(PHASES[phase], share)));
}

function parseCountry(text: string): string {
  if (/^[a-z]{2}$/i.test(text)) return text.toUpperCase();
  throw new InvalidArgumentError('Give a country’s two letters, such as FI.');
}

function addUndoCommand(parent: Command): void {
  staffCommand(parent, 'undo', 'put back the values that an import changed, and hide the books it added')
    .argument('[number]', 'its number in "import log" (default: the last file)', parseNumber)
    .addOption(dryRunOption())
    .addHelpText('after', '\nExamples:\n  bookstore import undo --dry-run\n  bookstore import undo 41')
    .action(async (id, _, command) => {
      // `import` has these options too, and takes them first.
      const options = command.optsWithGlobals();
      const { undoImport } = await import('@bookstore/staff/catalogue/undo');
      const report = await withShop(options, ({ db }) =>
        showingPhases((onProgress) => undoImport(db, id, { dryRun: options.dryRun, onProgress })),
      );
      printImportReport(options, report);
    });
}

function addLogCommand(parent: Command): void {
  staffCommand(parent, 'log', 'list the latest imports and edits')
    .addOption(limitOption(20))
    .addHelpText('after', '\nExample:\n  bookstore import log --limit 100')
    .action(async (_, command) => {
      const options = command.optsWithGlobals();
      const { listImports } = await import('@bookstore/staff/catalogue/undo');
      print(options, await withShop(options, ({ db }) => listImports(db, options.limit)), (imports) =>
        table(imports, {
          Import: (entry) => entry.id,
          When: (entry) => entry.appliedAt,
          Source: (entry) => entry.source,
          Added: (entry) => entry.added,
          Changed: (entry) => entry.changed,
          Unchanged: (entry) => entry.unchanged,
          'Left out': (entry) => entry.leftOut,
          Undone: (entry) => entry.undoneAt,
        }),
      );
    });
}

export function addImportCommands(program: Command): void {
  const command = staffCommand(program, 'import', 'load books, prices or stock from CSV, TSV, xlsx or ONIX');
  command
    .argument('<file>', 'a table with a header row, or an ONIX 2.1, 3.0 or 3.1 message')
    .addOption(dryRunOption())
    .option('--skip-invalid', 'take the sound rows of a file that has bad ones')
    .option('--force', 'allow a price cut of over 80%, or zeroing most of the stock')
    .option(
      '--counted-at <time>',
      'when the stock was counted; copies shipped since are taken off',
      readAs(readCountedAt),
    )
    .addOption(encodingOption())
    .option(
      '--market <country>',
      'where ONIX has no euro price for Estonia, take this country’s, such as FI',
      parseCountry,
    )
    .addHelpText('after', HELP)
    .action(async (file, options) => {
      const { importFile } = await import('@bookstore/staff/catalogue/import');
      const report = await withShop(options, async ({ db }) => {
        const countedAt = options.countedAt ? await countedInstant(db, options.countedAt) : undefined;
        return showingPhases((onProgress) => importFile(db, file, { ...options, countedAt, onProgress }));
      });
      printImportReport(options, report);
    });
  addUndoCommand(command);
  addLogCommand(command);
}
