import { sendReceipt } from '@bookstore/domain/api/billing';
import type { AppStore } from '@bookstore/domain/ebooks';
import { InvalidReceipt } from '@bookstore/vendors/store-purchase';
import { VendorError } from '@bookstore/vendors/vendor';

import { Refusal } from '../../http/refusal';
import { routeInSteps } from '../../http/route';
import type { Shop } from '../../shop';
import { watchPlayToken } from './play-tokens';
import { type RecordedPurchase, recordPurchase } from './record';

type Settled = RecordedPurchase | 'pending' | 'cancelled';

async function settle({ db, vendors }: Shop, store: AppStore, receipt: string): Promise<Settled> {
  if (store === 'app_store') return recordPurchase(db, await vendors.appStore.verifyTransaction(receipt));

  const found = await vendors.googlePlay.lookUp(receipt);
  if (found.state !== 'cancelled') await watchPlayToken(db, receipt);
  return found.state === 'paid' ? recordPurchase(db, found.purchase) : found.state;
}

export const receiptRoute = routeInSteps(
  sendReceipt,
  async ({ shop, customerId, body, transact }) => {
    // This only refuses a deleted account. The receipt is then recorded with the owner's rights.
    await transact(() => Promise.resolve());
    const settled = await settle(shop, body.store, body.receipt).catch((cause: unknown) => {
      if (cause instanceof InvalidReceipt) throw new Refusal('invalid_receipt');
      if (!(cause instanceof VendorError)) throw cause;
      shop.log.error('receipt_unverified', cause);
      throw new Refusal('try_later');
    });
    if (typeof settled === 'string') return { status: settled, bookId: null };

    // The book has gone to whoever made the intent, never to whoever sent the receipt.
    const { outcome, givesBook, bookId, isRefunded } = settled;
    // With no buyer, a purchase that gave a book belonged to an account that has since been deleted.
    const isAnothers = settled.customerId === null ? givesBook : settled.customerId !== customerId;
    if (isAnothers) throw new Refusal('receipt_mismatch', { reason: 'other_account' });
    if (isRefunded) return { status: 'cancelled' as const, bookId };
    if (!givesBook) throw new Refusal('receipt_mismatch', { reason: outcome });
    return { status: 'granted' as const, bookId };
  },
  { allowance: { most: 120, perSeconds: 600 } },
);
