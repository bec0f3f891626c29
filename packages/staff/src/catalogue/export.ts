import type { Database } from '@bookstore/api/database/database';
import { bookFields } from '@bookstore/feeds/books/columns';
import { csvHeader, csvRows, type Dialect, type WrittenBook } from '@bookstore/feeds/books/write';

const BATCH_BOOKS = 2000;

async function* booksInBatches(db: Database): AsyncGenerator<WrittenBook[]> {
  const snapshot = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  const all = snapshot
    .selectFrom('books')
    .select(['isbn', ...bookFields])
    .orderBy('isbn');
  try {
    let after: string | undefined = '';
    while (after !== undefined) {
      const books: WrittenBook[] = await all.where('isbn', '>', after).limit(BATCH_BOOKS).execute();
      yield books;
      after = books[BATCH_BOOKS - 1]?.isbn;
    }
  } finally {
    await snapshot.rollback().execute();
  }
}

/** The whole catalogue as it stood at one moment, hidden books included: CSV, or a line of JSON a book. */
export async function* exportCatalogue(db: Database, form: Dialect | 'json'): AsyncGenerator<string> {
  if (form !== 'json') yield csvHeader(form);
  for await (const books of booksInBatches(db)) {
    yield form === 'json' ? books.map((book) => `${JSON.stringify(book)}\n`).join('') : csvRows(books, form);
  }
}
