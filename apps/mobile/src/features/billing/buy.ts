import { intendPurchase } from '@bookstore/domain/api/billing';
import { getBook } from '@bookstore/domain/api/catalogue';
import { getLibrary } from '@bookstore/domain/api/library';

import { api } from '@/api/client';
import { unlessOffline } from '@/api/connection';
import { ApiError, hasCode } from '@/api/error';
import { invalidate } from '@/api/queries';
import { setWanted } from '@/features/library/copies';
import { currentI18n } from '@/i18n/use-i18n';
import { billing } from '@/platform/billing';
import { toast, toastError } from '@/ui/toast';

import { type Progress, usePurchases } from './progress';
import { resendUnfinished } from './queries';
import { deliver, deliverUnfinished } from './receipts';

interface Order {
  bookId: string;
  productId: string;
  title: string;
  price: string;
}

async function purchase({ bookId, productId, ...label }: Order): Promise<Progress | undefined> {
  const { t } = currentI18n();
  // An earlier payment may be for this very book, or may block its tier.
  await unlessOffline(deliverUnfinished);
  const intent = await api(intendPurchase, { body: { bookId, productId } });
  // Noted before the sheet opens, so that the book downloads even if only the server sees the payment.
  setWanted(bookId, true);

  const result = await billing.purchase(intent, label);
  if (result === 'pending') return result;
  if (result === 'tier_busy') toast(t('billing.tierBusy'));
  // The book stays wanted: an earlier try at it may still be waiting for approval.
  if (typeof result === 'string') return undefined;

  const delivery = await deliver(result).catch(() => 'undelivered' as const);
  if (delivery === 'undelivered') resendUnfinished();
  if (delivery === 'invalid') toast(t('billing.unverified'));
  return delivery === 'pending' || delivery === 'undelivered' ? delivery : undefined;
}

async function explain(error: unknown): Promise<undefined> {
  const { t } = currentI18n();
  if (hasCode(error, 'already_owned')) await invalidate(getLibrary);
  if (hasCode(error, 'price_changed', 'not_for_sale')) await invalidate(getBook);
  if (hasCode(error, 'price_changed')) toast(t('billing.priceChanged'));
  else if (error instanceof ApiError) toastError(error);
  else toast(t('billing.storeFailed'));
}

/** Buys an e-book through the phone's store, which shows one sheet at a time. */
export async function buy(order: Order): Promise<void> {
  if (Object.values(usePurchases.getState()).includes('buying')) return;
  usePurchases.setState({ [order.bookId]: 'buying' });
  usePurchases.setState({ [order.bookId]: await purchase(order).catch(explain) });
}
