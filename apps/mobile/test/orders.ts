import { quoteCart } from '@bookstore/domain/api/cart';
import type { Book } from '@bookstore/domain/api/catalogue';
import type { Order } from '@bookstore/domain/api/orders';

import { aBook, anId } from './books';
import { serve } from './fake-api';

const arrival = { earliest: '2027-01-06', latest: '2027-01-07' };
const FEES = { pickup: 0, locker: 299, courier: 499 };

export function anOrder(changes: Partial<Order> = {}): Order {
  const { id: bookId, priceCents: unitCents, ...book } = aBook();
  const now = new Date().toISOString();
  return {
    id: anId(900),
    number: 100001,
    status: 'created',
    isGift: false,
    createdAt: now,
    paidAt: null,
    receiptNumber: null,
    paymentUrl: 'https://pay.example/session',
    expiresAt: now,
    lines: [{ ...book, bookId, unitCents, qty: 1, refundedQty: 0 }],
    booksCents: unitCents,
    deliveryCents: 0,
    totalCents: unitCents,
    vat: [{ percent: 9, cents: 107 }],
    delivery: {
      method: 'pickup',
      placeName: 'Tartu',
      addressLine: 'Rüütli 1',
      postcode: null,
      town: 'Tartu',
      recipientName: null,
      recipientPhone: null,
      trackingCode: null,
    },
    arrival,
    canCancel: true,
    canWithdraw: false,
    withdrawUntil: null,
    refunds: [],
    timeline: [{ kind: 'created', at: now, refundId: null }],
    ...changes,
  };
}

export const aPaidOrder = (changes: Partial<Order> = {}) =>
  anOrder({
    status: 'paid',
    paidAt: new Date().toISOString(),
    receiptNumber: 1,
    paymentUrl: null,
    ...changes,
  });

/** Quotes carts from a shelf, which a test may change as it goes. */
export function serveQuotes(shelf: Book[], pause: { notice: { en: string } } | null = null) {
  return serve(quoteCart, ({ body }) => {
    const lines = body.lines.map(({ bookId, qty: wanted }) => {
      const book = shelf.find(({ id }) => id === bookId) ?? null;
      const availableQty = book?.stockQty ?? 0;
      const qty = Math.min(wanted, availableQty);
      return { bookId, book, qty, availableQty, totalCents: qty * (book?.priceCents ?? 0) };
    });
    const booksCents = lines.reduce((sum, line) => sum + line.totalCents, 0);
    const deliveryCents = FEES[body.delivery!.method];
    const options = (['pickup', 'locker', 'courier'] as const).map((method) => ({
      method,
      arrival,
      feeCents: FEES[method],
      freeFromCents: null,
      toFreeCents: null,
    }));
    return {
      lines,
      booksCents,
      deliveryCents,
      totalCents: booksCents + deliveryCents,
      vatCents: 0,
      options,
      pause,
    };
  });
}
