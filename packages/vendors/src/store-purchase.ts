import type { AppStore } from '@bookstore/domain/ebooks';

/** What an app store has vouched for about one paid purchase. */
export interface StorePurchase {
  store: AppStore;
  /** Unique within the store. */
  key: string;
  orderId: string | null;
  /** Null in a bare refund notice. */
  productId: string | null;
  intentId: string | null;
  isTest: boolean;
  purchasedAt: Date;
  refundedAt: Date | null;
  /** When the store said so. Of two statements about one purchase, the later holds. */
  statedAt: Date;
}

export interface ChangesQuery {
  from: Date;
  to: Date;
  pageToken: string | null;
}

export interface Changes {
  purchases: StorePurchase[];
  nextPageToken: string | null;
}

/** A receipt that its store did not issue for this app. */
export class InvalidReceipt extends Error {
  override name = 'InvalidReceipt';
}

/** Reads the last minute's changes, which needs the store's address and keys to be right. */
export async function probeChanges(client: {
  changes(query: ChangesQuery): Promise<Changes>;
}): Promise<void> {
  await client.changes({ from: new Date(Date.now() - 60_000), to: new Date(), pageToken: null });
}
