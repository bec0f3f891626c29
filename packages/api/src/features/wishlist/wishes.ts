import { MAX_WISHES, type Wish } from '@bookstore/domain/api/wishlist';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import { Refusal } from '../../http/refusal';
import { cardsOf } from '../catalogue/cards';

export async function wishesOf(db: Database, customerId: string): Promise<Wish[]> {
  const wishes = await db
    .selectFrom('wishItems')
    .select(['bookId', 'addedAt', 'addedPriceCents', 'alertBelowCents', 'wantsRestock'])
    .where('customerId', '=', customerId)
    .orderBy('addedAt', 'desc')
    .orderBy('bookId')
    .execute();
  const cards = await valueOf(db, cardsOf(wishes.map((wish) => wish.bookId)));
  const books = new Map(cards.map((book) => [book.id, book]));

  return wishes.flatMap(({ bookId, addedAt, ...terms }) => {
    const book = books.get(bookId);
    return book ? [{ ...terms, addedAt: addedAt.toISOString(), book }] : [];
  });
}

export async function insertWish(db: Database, customerId: string, bookId: string): Promise<void> {
  const book = await db
    .selectFrom('books')
    .select((eb) =>
      eb
        .selectFrom('wishItems')
        .select(sql<number>`count(*)::integer`.as('count'))
        .where('customerId', '=', customerId)
        .where('bookId', '<>', bookId)
        .as('otherWishes'),
    )
    .where('id', '=', bookId)
    .where('hidden', '=', false)
    .executeTakeFirst();
  if (!book) throw new Refusal('book_not_found');
  if ((book.otherWishes ?? 0) >= MAX_WISHES) throw new Refusal('limit_reached', { limit: MAX_WISHES });

  await sql`
    insert into shop.wish_items (customer_id, book_id) values (${customerId}, ${bookId}) on conflict do nothing
  `.execute(db);
}

export function wishesOnShelves(
  db: Database,
  customerId: string,
): Promise<{ storeId: string; bookIds: string[] }[]> {
  return db
    .selectFrom('wishItems')
    .innerJoin('storeStock', 'storeStock.bookId', 'wishItems.bookId')
    .select(['storeId', sql<string[]>`array_agg(store_stock.book_id)`.as('bookIds')])
    .where('customerId', '=', customerId)
    .where('qty', '>', 0)
    .groupBy('storeId')
    .execute();
}
