import { getOffer, type Offer } from '@bookstore/domain/api/offers';
import { sql } from 'kysely';

import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import { placeAfter, type ShelfPage, toBookPage } from '../catalogue/shelf';

export const offers: Feature = {
  routes: [
    route(getOffer, async ({ db, params, query }) => {
      const { rows } = await sql<{ offer: Offer; hasEnded: boolean; page: ShelfPage }>`
        select
          to_json(offer) as offer,
          "endsAt" <= statement_timestamp() as has_ended,
          shop.offer_page(id, ${placeAfter(query.cursor)}, ${query.limit}) as page
        from shop.begun_offers offer where id = ${params.id}
      `.execute(db);
      if (!rows[0]) throw new Refusal('not_found');
      const { page, ...offer } = rows[0];
      return { ...offer, ...toBookPage(page) };
    }),
  ],
};
