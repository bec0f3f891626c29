import type { Database } from '@bookstore/api/database/database';
import { FeedError } from '@bookstore/feeds/problems';

export async function findEbook(db: Database, isbn: string): Promise<{ id: string; title: string }> {
  const book = await db
    .selectFrom('books')
    .select(['id', 'title', 'format'])
    .where('isbn', '=', isbn)
    .executeTakeFirst();
  if (!book) throw new FeedError(`No book has the ISBN ${isbn}. Import the book first.`);
  if (book.format !== 'ebook')
    throw new FeedError(`${isbn} is a printed book. Its e-book has an ISBN of its own.`);
  return book;
}

export async function findCustomer(db: Database, email: string): Promise<string> {
  const customer = await db
    .selectFrom('customers')
    .select('id')
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!customer) throw new Error(`No customer has the address ${email}.`);
  return customer.id;
}
