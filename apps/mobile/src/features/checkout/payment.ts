import { quoteCart } from '@bookstore/domain/api/cart';
import { getOrder, listOrders, placeOrder, type Order } from '@bookstore/domain/api/orders';
import { listPurchases } from '@bookstore/domain/api/wishlist';
import { hashKey, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { api } from '@/api/client';
import { invalidate, useApiQuery } from '@/api/queries';
import { removeBought } from '@/features/cart/cart';
import { open } from '@/navigation/navigate';
import { goToPaymentPage, RETURN_TO } from '@/platform/payment-page';
import { stored } from '@/storage/stored';

import { forgetGift } from './delivery-choice';
import { useHasWaited } from './use-has-waited';

export type Purchase = Omit<z.input<typeof placeOrder.body>, 'key'>;

const POLL_FOR_MS = 10 * 60_000;
const SLOW_POLL_MS = 15_000;
const FORGET_AFTER_MS = 24 * 3_600_000;

/** The latest try at paying. It is saved before the request goes, so a killed app orders nothing twice. */
export const attempt = stored({
  scope: 'account',
  key: 'payment',
  schema: z.object({ key: z.string(), purchase: z.string(), orderId: z.string().nullable() }).nullable(),
  initial: null,
});

export function continuePayment({ id, paymentUrl }: Pick<Order, 'id' | 'paymentUrl'>): void {
  if (paymentUrl) goToPaymentPage(paymentUrl, () => open('Payment', { id }));
  else open('Confirmation', { id });
}

/** Orders the purchase, or finds the order already made for it, and opens its payment page. */
export async function startPayment(purchase: Purchase): Promise<void> {
  const last = attempt.get();
  const isRepeat = last?.purchase === hashKey([purchase]);
  const current = isRepeat ? last : { key: randomUUID(), purchase: hashKey([purchase]), orderId: null };
  // Until there is a new order, the earlier one may still be paid.
  attempt.set({ ...current, orderId: last?.orderId ?? null });

  const order = await api(placeOrder, { body: { ...purchase, key: current.key, returnTo: RETURN_TO } });
  const hasLapsed =
    !order.paymentUrl && ['created', 'failed', 'cancelled', 'refunded'].includes(order.status);
  if (hasLapsed && isRepeat) {
    attempt.set(null);
    return startPayment(purchase);
  }
  attempt.set({ ...current, orderId: order.id });
  void invalidate(listOrders);
  continuePayment(order);
}

function isAwaitingPayment(order: Order): boolean {
  return order.status === 'created' || order.status === 'failed';
}

/** Closes the attempt once its order is paid, or never will be. Only a paid one changes the cart. */
export function finishAttempt(order: Order): void {
  const isForgotten = Date.now() - Date.parse(order.expiresAt) > FORGET_AFTER_MS;
  if (attempt.get()?.orderId !== order.id || (isAwaitingPayment(order) && !isForgotten)) return;
  attempt.set(null);
  if (order.paidAt) {
    removeBought(order.lines);
    forgetGift();
  }
  for (const endpoint of [listOrders, listPurchases, quoteCart]) void invalidate(endpoint);
}

/**
 * Asks after an unpaid order: often for ten minutes, then slowly until ten minutes after its page has closed.
 * Only our own order knows: the payment page's word is not proof.
 */
export function useWatchedOrder(
  id: string,
  everyMs: number,
): { query: UseQueryResult<Order>; isOverdue: boolean } {
  const isOverdue = useHasWaited(POLL_FOR_MS);

  function nextPollMs(order: Order | undefined): number | false {
    if (order && !isAwaitingPayment(order)) return false;
    if (!isOverdue) return everyMs;
    return !!order && Date.now() < Date.parse(order.expiresAt) + POLL_FOR_MS && SLOW_POLL_MS;
  }

  const query = useApiQuery(
    getOrder,
    { params: { id } },
    { staleTime: 0, refetchInterval: ({ state }) => nextPollMs(state.data) },
  );
  return { query, isOverdue };
}
