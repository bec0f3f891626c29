import { readOnix, type OnixOptions } from '../onix/read';
import { FeedError } from '../problems';
import { openSource, type ReadOptions } from '../source';
import { openTable, type Table } from '../table/read';
import { bookFields, columnName, fieldColumns, isbnColumn, storeColumn } from './columns';
import type { BookFeed, FeedRecord } from './record';

const columns = { isbn: isbnColumn, store: storeColumn, ...fieldColumns };

async function* recordsOf(table: Table<typeof columns>, notes: string[]): AsyncGenerator<FeedRecord> {
  let countsWithoutStore = 0;
  for await (const row of table.rows) {
    if ('problems' in row) yield row;
    else {
      const { isbn, store, ...fields } = row.values;
      if (!store && fields.stockQty !== undefined) countsWithoutStore += 1;
      yield { line: row.line, isbn, store, fields };
    }
  }
  // A report that names each store only on its first row would otherwise overwrite the warehouse unseen.
  if (table.columns.includes('store') && countsWithoutStore > 0) {
    notes.push(`Rows with no store, whose stock is taken as the warehouse’s: ${countsWithoutStore}.`);
  }
}

/** Opens a CSV, TSV, xlsx or ONIX file of books as a stream of records. */
export async function openBookFeed(
  path: string,
  options: Omit<ReadOptions, 'onNote'> & OnixOptions,
): Promise<BookFeed> {
  const notes: string[] = [];
  const source = await openSource(path, { ...options, onNote: (note) => notes.push(note) });
  if (source.kind === 'xml') return { kind: 'onix', notes, records: readOnix(source, options) };

  const table = await openTable(source, columns);
  if (!bookFields.some((field) => table.columns.includes(field))) {
    const known = `The columns that can be imported are: ${bookFields.map(columnName).join(', ')}.`;
    throw new FeedError(['The file has ISBNs and nothing to change.', ...notes, known].join(' '));
  }
  return { kind: 'table', notes, records: recordsOf(table, notes) };
}
