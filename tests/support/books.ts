import type { Database } from '@bookstore/api/database/database';
import type { Books } from '@bookstore/api/database/generated/schema';
import { withCheckDigit } from '@bookstore/domain/isbn';
import type { Insertable, Selectable } from 'kysely';

export type NewBook = Partial<Insertable<Books>>;
export type BookRow = Selectable<Books>;

let serial = 0;

export function restartIsbns(): void {
  serial = 0;
}

/** A valid ISBN that no other book of this test file, and no demo book, has. */
export function nextIsbn(): string {
  serial += 1;
  return withCheckDigit(`9794${String(serial).padStart(8, '0')}`);
}

/** Inserts a book as the back office would. Unless told otherwise it is printed, costs €10 and has 10 copies. */
export function addBook(db: Database, book: NewBook = {}): Promise<BookRow> {
  const isbn = nextIsbn();
  const defaults = {
    isbn,
    title: `Raamat ${serial}`,
    authors: ['Mari Maasikas'],
    language: 'et',
    priceCents: 1000,
    stockQty: book.format === 'ebook' ? null : 10,
  };
  return db
    .insertInto('books')
    .values({ ...defaults, ...book } as Insertable<Books>)
    .returningAll()
    .executeTakeFirstOrThrow();
}
