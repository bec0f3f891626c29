import { randomUUID } from 'node:crypto';

import { quoteCart, type CartLine } from '@bookstore/domain/api/cart';
import type { Delivery } from '@bookstore/domain/api/delivery';
import { getOrder, placeOrder } from '@bookstore/domain/api/orders';

import type { Caller } from '../support/caller';
import type { TestShop } from '../support/test-shop';

export const recipient = { name: 'Mari Maasikas', phone: '+3725551234' };
export const courier = {
  method: 'courier',
  recipient,
  address: { street: 'Pikk 12-4', postcode: '10123', town: 'Tallinn' },
} as const;

export const copies = (book: { id: string }, qty = 1): CartLine => ({ bookId: book.id, qty });

/** The steps of buying, on a shop whose webhooks wait until `settle` sends them. */
export async function tillOf(shop: TestShop) {
  const { adyen } = shop.standIns;
  const store = await shop.db.selectFrom('stores').select('id').executeTakeFirstOrThrow();
  const pickup: Delivery = { method: 'pickup', storeId: store.id };
  adyen.webhooks.mode = 'held';

  /** The request that the app would send after a quote. */
  async function request(customer: Caller, lines: CartLine[], delivery = pickup as Delivery) {
    const { totalCents } = await customer.call(quoteCart, { body: { lines, delivery } });
    return { body: { key: randomUUID(), lines, delivery, expectedTotalCents: totalCents } };
  }

  async function place(customer: Caller, lines: CartLine[], delivery?: Delivery) {
    const order = await customer.call(placeOrder, await request(customer, lines, delivery));
    return { ...order, paymentUrl: order.paymentUrl! };
  }

  /** Lets webhooks and jobs run until neither has anything left. */
  async function settle() {
    await adyen.webhooks.release();
    await shop.runJobs();
    await adyen.webhooks.release();
    await shop.runJobs();
  }

  const read = (customer: Caller, { id }: { id: string }) => customer.call(getOrder, { params: { id } });

  return {
    pickup,
    request,
    place,
    settle,
    read,
    async buy(customer: Caller, lines: CartLine[], delivery?: Delivery) {
      const order = await place(customer, lines, delivery);
      const pspReference = adyen.pay(order.paymentUrl);
      await adyen.webhooks.release();
      return { ...order, pspReference };
    },
    /** Lets the order's 30 minutes pass. */
    async expire({ id }: { id: string }) {
      await shop.db
        .updateTable('orders')
        .set({ expiresAt: new Date(0) })
        .where('id', '=', id)
        .execute();
      await shop.runJobs();
    },
    async stock({ id }: { id: string }) {
      const [row] = await shop.sql<{ counted: number; held: number; sold: number }>(
        `select stock_qty as counted, coalesce(held_qty, 0) as held, coalesce(sold_qty, 0) as sold
         from shop.books left join shop.stock_claims on book_id = id where id = $1`,
        [id],
      );
      return row;
    },
    /** What Adyen has taken for an order and not given back. */
    kept: ({ id }: { id: string }) =>
      adyen.ledger.payments
        .values()
        .filter((payment) => payment.reference === id)
        .reduce((sum, payment) => sum + payment.amount.value - payment.refundedValue, 0),
    mailTo: ({ email }: { email: string }) => shop.standIns.smtp.sent.filter((mail) => mail.to === email),
  };
}
