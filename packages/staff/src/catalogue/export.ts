import type { Database } from '@bookstore/api/database/database';
import { bookFields } from '@bookstore/feeds/books/columns';
import {
  csvHeader,
  csvRows,
  stockHeader,
  stockRows,
  type StoreStock,
  type WrittenBook,
} from '@bookstore/feeds/books/write';
import type { Dialect } from '@bookstore/feeds/table/write';
import { sql, type Expression } from 'kysely';

/** A larger batch outlives the collector's quick passes, and is slower. */
const BATCH_ROWS = 250;

/** CSV, or a line of JSON a row. */
type Form = Dialect | 'json';

/** A query's rows as they stood at one moment. Postgres reads the next batch while one is written. */
async function* inBatches<Row>(db: Database, query: Expression<Row>): AsyncGenerator<Row[]> {
  const snapshot = await db.startTransaction().execute();
  const fetchBatch = async () =>
    (await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from exported`.execute(snapshot)).rows;
  try {
    await sql`declare exported no scroll cursor for ${query}`.execute(snapshot);
    for (let rows = await fetchBatch(); rows.length > 0;) {
      const next = fetchBatch();
      // Its failure is met below, and must not count as unhandled before that.
      next.catch(() => undefined);
      yield rows;
      rows = await next;
    }
  } finally {
    await snapshot.rollback().execute();
  }
}

const jsonLines = (rows: object[]): string => rows.map((row) => `${JSON.stringify(row)}\n`).join('');

/** The whole catalogue, hidden books included. */
export async function* exportCatalogue(db: Database, form: Form): AsyncGenerator<string> {
  const query = db
    .selectFrom('books')
    .select(['isbn', ...bookFields])
    .orderBy('isbn');
  if (form !== 'json') yield csvHeader(form);
  for await (const books of inBatches<WrittenBook>(db, query)) {
    yield form === 'json' ? jsonLines(books) : csvRows(books, form);
  }
}

/** What each open store has on its shelves. */
export async function* exportStoreStock(db: Database, form: Form): AsyncGenerator<string> {
  const query = db
    .selectFrom('storeStock')
    .innerJoin('books', 'books.id', 'bookId')
    .innerJoin('stores', 'stores.id', 'storeId')
    .select(['isbn', 'code as store', 'qty as stock'])
    .where('stores.hidden', '=', false)
    .orderBy('isbn')
    .orderBy('code');
  if (form !== 'json') yield stockHeader(form);
  for await (const counts of inBatches<StoreStock>(db, query)) {
    yield form === 'json' ? jsonLines(counts) : stockRows(counts, form);
  }
}
