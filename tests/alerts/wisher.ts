import { randomUUID } from 'node:crypto';

import { listAlerts, registerDevice } from '@bookstore/domain/api/alerts';
import { addWish } from '@bookstore/domain/api/wishlist';

import type { BookRow } from '../support/books';
import type { TestShop } from '../support/test-shop';

export const newPushToken = (): string => `ExponentPushToken[${randomUUID()}]`;

/** A customer with a phone, who has hearted these books. */
export async function addWisher(shop: TestShop, books: BookRow[], locale = 'en') {
  const customer = await shop.signUp({ locale });
  const phone = newPushToken();
  await customer.call(registerDevice, { body: { token: phone } });
  for (const book of books) await customer.call(addWish, { params: { bookId: book.id } });
  return {
    ...customer,
    phone,
    pushes: () => shop.standIns.expoPush.sent.filter((push) => push.to === phone),
    /** Oldest first, each as "kind figure". */
    async inbox() {
      const { items } = await customer.call(listAlerts, { query: {} });
      return items
        .reverse()
        .map((alert) => `${alert.kind} ${alert.priceCents ?? alert.stockQty ?? ''}`.trim());
    },
  };
}

/** What the back office does: one plain statement each. */
export function editorOf(shop: TestShop) {
  return {
    setPrice: (book: BookRow, cents: number) =>
      shop.db.updateTable('books').set({ priceCents: cents }).where('id', '=', book.id).execute(),
    setStock: (book: BookRow, qty: number) =>
      shop.db.updateTable('books').set({ stockQty: qty }).where('id', '=', book.id).execute(),
    async addOffer(books: BookRow[], percent: number, startsIn = '0 seconds') {
      const [offer] = await shop.sql<{ id: string }>(
        `insert into shop.offers (title, percent_off, starts_at, ends_at)
        values ('{"en": "Winter"}', $1, now() + $2::interval, now() + interval '9 days') returning id`,
        [percent, startsIn],
      );
      await shop.sql('insert into shop.offer_books (offer_id, book_id) select $1, unnest($2::uuid[])', [
        offer!.id,
        books.map((book) => book.id),
      ]);
      return offer!.id;
    },
  };
}
