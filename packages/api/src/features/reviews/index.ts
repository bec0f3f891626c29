import {
  blockAuthor,
  deleteReview,
  getMyReviews,
  listReviews,
  reportReview,
  unblockAuthor,
  writeReview,
} from '@bookstore/domain/api/reviews';

import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route, routeInSteps } from '../../http/route';
import { hiddenFrom, ownReviews, saveReview } from './own-reviews';
import { publishedReview, publishedReviews } from './published-reviews';

const allowance = { most: 60, perSeconds: 3600 };

export const reviews: Feature = {
  routes: [
    route(listReviews, ({ db, params, query }) => publishedReviews(db, params.bookId, query)),

    route(getMyReviews, async ({ db, customerId }) => ({
      items: await ownReviews(db, customerId),
      ...(await hiddenFrom(db, customerId)),
    })),

    route(
      writeReview,
      ({ db, customerId, params, body }) => saveReview(db, customerId, params.bookId, body),
      { allowance },
    ),

    route(deleteReview, async ({ db, customerId, params }) => {
      const { numDeletedRows } = await db
        .deleteFrom('reviews')
        .where('id', '=', params.id)
        .where('customerId', '=', customerId)
        .executeTakeFirstOrThrow();
      if (numDeletedRows === 0n) throw new Refusal('not_found');
    }),

    // A customer's own role sees no one else's review, so these two look it up as the public does.
    routeInSteps(
      reportReview,
      async ({ shop, transact, customerId, params, body }) => {
        const review = await publishedReview(shop.catalogue, params.id);
        await transact(async (db) => {
          if (!review) throw new Refusal('not_found');
          await db
            .insertInto('reviewReports')
            .values({ customerId, reviewId: params.id, reason: body.reason })
            .onConflict((again) => again.doNothing())
            .execute();
        });
      },
      { allowance },
    ),

    routeInSteps(
      blockAuthor,
      async ({ shop, transact, customerId, params }) => {
        const review = await publishedReview(shop.catalogue, params.id);
        await transact(async (db) => {
          if (!review?.authorKey) throw new Refusal('not_found');
          await db
            .insertInto('authorBlocks')
            .values({ customerId, authorKey: review.authorKey, authorName: review.authorName })
            .onConflict((again) => again.doNothing())
            .execute();
        });
      },
      { allowance },
    ),

    route(unblockAuthor, ({ db, customerId, params }) =>
      db
        .deleteFrom('authorBlocks')
        .where('customerId', '=', customerId)
        .where('authorKey', '=', params.authorKey)
        .execute(),
    ),
  ],
};
