import { sendReceipt } from '@bookstore/domain/api/billing';
import { getLibrary } from '@bookstore/domain/api/library';
import { listPurchases } from '@bookstore/domain/api/wishlist';

import { api } from '@/api/client';
import { hasCode } from '@/api/error';
import { invalidate } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { setWanted } from '@/features/library/copies';
import { currentI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { billing } from '@/platform/billing';
import type { StoreReceipt } from '@/platform/billing-contract';
import { toast } from '@/ui/toast';

import { usePurchases } from './progress';

type Delivery = 'granted' | 'pending' | 'cancelled' | 'mismatched' | 'invalid';

function explainMismatch(reason: unknown): void {
  const { t } = currentI18n();
  if (reason === 'other_account') toast(t('billing.otherAccount'));
  else if (reason === 'unlisted_tester') toast(t('billing.testPurchase'));
  else
    toast(t('billing.unmatched'), {
      action: { label: t('billing.writeToUs'), onPress: () => open('Feedback') },
    });
}

async function verify({ store, receipt }: StoreReceipt): Promise<Delivery> {
  try {
    const { status, bookId } = await api(sendReceipt, { body: { store, receipt } });
    if (status === 'granted' && bookId) {
      setWanted(bookId, true);
      if (usePurchases.getState()[bookId] !== 'buying') usePurchases.setState({ [bookId]: undefined });
    }
    return status;
  } catch (error) {
    if (hasCode(error, 'invalid_receipt', 'invalid_request')) return 'invalid';
    if (!hasCode(error, 'receipt_mismatch')) throw error;
    explainMismatch(error.problem?.reason);
    return 'mismatched';
  }
}

async function verifyAndFinish(purchase: StoreReceipt): Promise<Delivery> {
  const delivery = await verify(purchase);
  if (delivery === 'pending' || delivery === 'invalid') return delivery;

  // This fails when the server has consumed the purchase first. Otherwise the store offers it again.
  await purchase.finish().catch(() => undefined);
  if (delivery === 'granted') {
    void invalidate(listPurchases);
    await invalidate(getLibrary);
    toast(currentI18n().t('billing.granted'));
  }
  return delivery;
}

/**
 * Takes a purchase to the server, and finishes it only once the server has it on record.
 * If this throws, or the app dies on the way, the store still holds the purchase.
 */
export function deliver(purchase: StoreReceipt): Promise<Delivery> {
  // The sheet, the listener and the launch can each bring the same purchase, and then share one delivery.
  return queryClient.fetchQuery({
    queryKey: ['delivery', purchase.receipt],
    queryFn: () => verifyAndFinish(purchase),
    staleTime: 0,
  });
}

export async function deliverUnfinished(): Promise<Delivery[]> {
  return billing.isAvailable() ? Promise.all((await billing.unfinished()).map(deliver)) : [];
}
