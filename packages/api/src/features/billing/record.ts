import { id } from '@bookstore/domain/api/fields';
import type { StorePurchase } from '@bookstore/vendors/store-purchase';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import type { PurchaseOutcome } from '../../database/generated/schema';

export interface RecordedPurchase {
  outcome: PurchaseOutcome;
  givesBook: boolean;
  customerId: string | null;
  bookId: string | null;
  isRefunded: boolean;
}

/** Grants or revokes the book that a verified purchase is for. Safe to repeat. */
export function recordPurchase(db: Database, purchase: StorePurchase): Promise<RecordedPurchase> {
  const { store, key, orderId, productId, isTest, purchasedAt, refundedAt, statedAt } = purchase;
  // The phone chose this value, and Google signs any text.
  const intentId = id.safeParse(purchase.intentId).data ?? null;
  return valueOf(
    db,
    sql<RecordedPurchase>`(
      select json_build_object(
        'outcome', outcome, 'givesBook', gives_book, 'customerId', customer_id, 'bookId', book_id,
        'isRefunded', refunded_at is not null
      )
      from shop.record_ebook_purchase(
        ${store}, ${key}, ${orderId}, ${intentId}, ${productId}, ${isTest},
        ${purchasedAt}, ${refundedAt}, ${statedAt}
      )
    )`,
  );
}
