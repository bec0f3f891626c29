import type { Database } from '@bookstore/api/database/database';
import { sql } from 'kysely';

const MOST_ISBNS_LISTED = 20;

/** The books' ids in the order given, each once. Throws if the catalogue lacks any. */
export async function bookIdsOf(db: Database, isbns: string[]): Promise<string[]> {
  const wanted = [...new Set(isbns)];
  const books = await db
    .selectFrom('books')
    .select(['id', 'isbn'])
    .where('isbn', '=', sql<string>`any(${wanted})`)
    .execute();
  const ids = new Map(books.map((book) => [book.isbn, book.id]));

  const unknown = wanted.filter((isbn) => !ids.has(isbn));
  if (unknown.length > 0) {
    const more = unknown.length > MOST_ISBNS_LISTED ? ` and ${unknown.length - MOST_ISBNS_LISTED} more` : '';
    throw new Error(
      `Not in the catalogue: ${unknown.slice(0, MOST_ISBNS_LISTED).join(', ')}${more}. Import them first.`,
    );
  }
  return wanted.flatMap((isbn) => ids.get(isbn) ?? []);
}

/** Makes these, in this order, the books of an article, a list or an offer. */
export async function linkBooks(
  db: Database,
  kind: 'article' | 'list' | 'offer',
  id: string,
  bookIds: string[],
): Promise<void> {
  const table = sql.id('shop', `${kind}_books`);
  const owner = sql.id(`${kind}_id`);
  await sql`delete from ${table} where ${owner} = ${id}`.execute(db);
  await sql`
    insert into ${table} (${owner}, book_id, position)
    select ${id}, book_id, position from unnest(${bookIds}::uuid[]) with ordinality as linked (book_id, position)
  `.execute(db);
}
