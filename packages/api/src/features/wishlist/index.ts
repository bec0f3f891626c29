import {
  addWish,
  createGiftLink,
  getGiftList,
  getWishlist,
  type GiftList,
  listPurchases,
  listWishesOnShelves,
  removeWish,
  revokeGiftLink,
  updateWish,
} from '@bookstore/domain/api/wishlist';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import { liveGiftToken, openGiftLink } from './gift-links';
import { insertWish, wishesOf, wishesOnShelves } from './wishes';

export const wishlist: Feature = {
  routes: [
    route(getWishlist, async ({ db, customerId }) => ({
      items: await wishesOf(db, customerId),
      giftToken: await liveGiftToken(db, customerId),
    })),

    route(addWish, ({ db, customerId, params }) => insertWish(db, customerId, params.bookId)),

    route(updateWish, async ({ db, customerId, params, body }) => {
      const { numUpdatedRows } = await db
        .updateTable('wishItems')
        // From a phone whose clock is ahead, a wish would never show as taken to friends.
        .set({ ...body, addedAt: body.addedAt && sql`least(${body.addedAt}, now())` })
        .where('customerId', '=', customerId)
        .where('bookId', '=', params.bookId)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw new Refusal('not_found');
    }),

    route(removeWish, ({ db, customerId, params }) =>
      db
        .deleteFrom('wishItems')
        .where('customerId', '=', customerId)
        .where('bookId', '=', params.bookId)
        .execute(),
    ),

    route(listWishesOnShelves, async ({ db, customerId }) => ({
      items: await wishesOnShelves(db, customerId),
    })),

    route(createGiftLink, async ({ db, customerId }) => ({ token: await openGiftLink(db, customerId) }), {
      allowance: { most: 30, perSeconds: 3600 },
    }),

    route(revokeGiftLink, ({ db, customerId }) =>
      db.updateTable('giftLinks').set({ isRevoked: true }).where('customerId', '=', customerId).execute(),
    ),

    route(getGiftList, async ({ db, params }) => {
      const list = await valueOf(db, sql<GiftList | null>`shop.gift_list(${params.token})`);
      if (!list) throw new Refusal('not_found');
      return list;
    }),

    route(listPurchases, async ({ db, customerId }) => {
      const { rows } = await sql<{ workId: string; boughtAt: Date }>`
        select work_id, max(at) as bought_at from shop.bought_works where customer_id = ${customerId} group by work_id
      `.execute(db);
      return { items: rows };
    }),
  ],
};
