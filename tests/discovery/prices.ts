import { getBook } from '@bookstore/domain/api/catalogue';

import type { TestShop } from '../support/test-shop';

/** The back office's edits to prices, as plain SQL, and a way to let days go by. */
export function priceDesk(shop: TestShop) {
  return {
    setPrice: (bookId: string, cents: number, oldCents: number | null = null) =>
      shop.sql('update shop.books set price_cents = $2, old_price_cents = $3 where id = $1', [
        bookId,
        cents,
        oldCents,
      ]),

    /** Runs from and to a number of days from now. */
    async addOffer(bookIds: string[], percent: number, fromDay = 0, toDay = 7): Promise<string> {
      const [offer] = await shop.sql<{ id: string }>(
        `insert into shop.offers (title, percent_off, starts_at, ends_at)
         values ('{"en": "Offer"}', $1, now() + $2 * interval '24 hours', now() + $3 * interval '24 hours') returning id`,
        [percent, fromDay, toDay],
      );
      await shop.sql(
        'insert into shop.offer_books select $1, id, position from unnest($2::uuid[]) with ordinality book (id, position)',
        [offer!.id, bookIds],
      );
      return offer!.id;
    },

    /** Moves all stored times back with no trigger firing, so what follows comes from periods written earlier. */
    passDays: (days: number) =>
      shop.sql(`
        alter table shop.offers disable trigger user;
        alter table shop.price_periods disable trigger user;
        update shop.offers
        set starts_at = starts_at - interval '${days * 24} hours', ends_at = ends_at - interval '${days * 24} hours';
        update shop.price_periods
        set starts_at = starts_at - interval '${days * 24} hours', ends_at = ends_at - interval '${days * 24} hours';
        alter table shop.offers enable trigger user;
        alter table shop.price_periods enable trigger user;
      `),

    async shown(id: string) {
      const book = await shop.guest.call(getBook, { params: { id } });
      return [book.priceCents, book.oldPriceCents, book.discountPercent];
    },
  };
}
