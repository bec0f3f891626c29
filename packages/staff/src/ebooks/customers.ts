import { type Database, valueOf } from '@bookstore/api/database/database';
import type { AppStore, PurchaseOutcome } from '@bookstore/api/database/generated/schema';
import { sql } from 'kysely';

import { findCustomer, findEbook } from './find';

/** Gives a customer an e-book, and returns its title. */
export async function grantBook(db: Database, isbn: string, email: string): Promise<string> {
  const { id: bookId, title } = await findEbook(db, isbn);
  const customerId = await findCustomer(db, email);
  const file = await db
    .selectFrom('ebookFiles')
    .select('bookId')
    .where('bookId', '=', bookId)
    .executeTakeFirst();
  if (!file) throw new Error(`"${title}" has no EPUB yet. Attach one first.`);
  await db
    .insertInto('entitlements')
    .values({ customerId, bookId })
    .onConflict((conflict) =>
      conflict.columns(['customerId', 'bookId']).doUpdateSet({ isGift: true, revokedAt: null }),
    )
    .execute();
  return title;
}

/** Takes back what `grantBook` gave. A book that was paid for goes only with the store's refund. */
export async function revokeGift(db: Database, isbn: string, email: string): Promise<string> {
  const { id: bookId, title } = await findEbook(db, isbn);
  const customerId = await findCustomer(db, email);
  await db.transaction().execute(async (transaction) => {
    const gift = await transaction
      .updateTable('entitlements')
      .set({ isGift: false })
      .where('customerId', '=', customerId)
      .where('bookId', '=', bookId)
      .where('isGift', '=', true)
      .returning('bookId')
      .executeTakeFirst();
    if (await valueOf(transaction, sql<boolean>`shop.follow_purchases(${customerId}, ${bookId})`)) {
      throw new Error(`${email} has paid for "${title}", and keeps it unless the store refunds it.`);
    }
    if (!gift) throw new Error(`${email} does not have "${title}".`);
  });
  return title;
}

export async function setTester(db: Database, email: string, isTester: boolean): Promise<void> {
  const customerId = await findCustomer(db, email);
  await (isTester
    ? db
        .insertInto('billingTesters')
        .values({ customerId })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    : db.deleteFrom('billingTesters').where('customerId', '=', customerId).execute());
}

export interface UnmatchedPurchase {
  store: AppStore;
  orderId: string | null;
  outcome: PurchaseOutcome;
  productId: string | null;
  purchasedAt: Date;
  email: string | null;
  isbn: string | null;
}

/** Money that has not been refunded, and gave its payer no new book or one at a price long gone. */
export function unmatchedPurchases(db: Database): Promise<UnmatchedPurchase[]> {
  return db
    .selectFrom('ebookPurchases')
    .leftJoin('customers', 'customers.id', 'ebookPurchases.customerId')
    .leftJoin('books', 'books.id', 'ebookPurchases.bookId')
    .select(['store', 'orderId', 'outcome', 'productId', 'purchasedAt', 'email', 'isbn'])
    .where('outcome', '<>', 'granted')
    .where('isTest', '=', false)
    .where('refundedAt', 'is', null)
    .orderBy('purchasedAt', 'desc')
    .execute();
}
