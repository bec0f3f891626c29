import type { PurchaseIntent } from '@bookstore/domain/api/billing';
import type { AppStore } from '@bookstore/domain/ebooks';

/** A purchase that the store keeps offering to the app until `finish` is called. */
export interface StoreReceipt {
  store: AppStore;
  receipt: string;
  finish: () => Promise<void>;
}

/** `tier_busy`: the store sells each product once at a time, and an earlier purchase of this one is open. */
export type SheetResult = StoreReceipt | 'cancelled' | 'pending' | 'tier_busy';

export interface Billing {
  isAvailable: () => boolean;
  /** The store's own price text by product id; null where our euro prices are all there is. */
  fetchPrices: ((productIds: string[]) => Promise<Record<string, string>>) | null;
  /** Shows the store's sheet. Only the stand-in uses `label`: a real store names the product itself. */
  purchase: (intent: PurchaseIntent, label: { title: string; price: string }) => Promise<SheetResult>;
  unfinished: () => Promise<StoreReceipt[]>;
  /** Hears of purchases that end outside the sheet, such as one that a parent approves. */
  listen: (listener: (receipt: StoreReceipt) => void) => () => void;
}
