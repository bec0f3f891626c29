import { readOnix, type OnixOptions } from '../onix/read';
import { FeedError } from '../problems';
import { openSource, type ReadOptions } from '../source';
import { openTable, type Table } from '../table/read';
import { bookFields, columnName, fieldColumns, isbnColumn, storeColumn } from './columns';
import type { BookFeed, FeedRecord } from './record';

const columns = { isbn: isbnColumn, store: storeColumn, ...fieldColumns };

async function* recordsOf({ rows }: Table<typeof columns>): AsyncGenerator<FeedRecord> {
  for await (const row of rows) {
    if ('problems' in row) yield row;
    else {
      const { isbn, store, ...fields } = row.values;
      yield { line: row.line, isbn, store, fields };
    }
  }
}

/** Opens a CSV, TSV, xlsx or ONIX file of books as a stream of records. */
export async function openBookFeed(path: string, options: ReadOptions & OnixOptions): Promise<BookFeed> {
  const source = await openSource(path, options);
  if (source.kind === 'xml') return { kind: 'onix', notes: [], records: readOnix(source, options) };

  const table = await openTable(source, columns);
  if (!bookFields.some((field) => table.columns.includes(field))) {
    const known = `The columns that can be imported are: ${bookFields.map(columnName).join(', ')}.`;
    throw new FeedError(['The file has ISBNs and nothing to change.', ...table.notes, known].join(' '));
  }
  return { kind: 'table', notes: table.notes, records: recordsOf(table) };
}
