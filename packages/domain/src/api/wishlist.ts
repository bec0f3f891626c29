import { z } from 'zod';

import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { bookIdParams, cents, id, instant } from './fields';

export const MAX_WISHES = 1000;

const price = cents.max(10_000_000);

export const wishTermsSchema = z.object({
  addedAt: instant,
  addedPriceCents: price,
  alertBelowCents: price.min(1).nullable().describe('When set, only a price below it raises an alert.'),
  wantsRestock: z.boolean().describe('"Notify me" when it is back in stock.'),
});

export type WishTerms = z.infer<typeof wishTermsSchema>;

export const wishSchema = wishTermsSchema.extend({ book: bookSchema }).meta({ id: 'Wish' });

export type Wish = z.infer<typeof wishSchema>;

export const getWishlist = endpoint({
  method: 'GET',
  path: '/wishlist',
  summary: 'My whole wish list, newest first',
  access: 'customer',
  reply: z.object({ items: z.array(wishSchema), giftToken: id.nullable() }),
});

export const addWish = endpoint({
  method: 'PUT',
  path: '/wishlist/{bookId}',
  summary: 'Add a book to my wish list',
  access: 'customer',
  params: bookIdParams,
  problems: ['book_not_found', 'limit_reached'],
});

export const updateWish = endpoint({
  method: 'PATCH',
  path: '/wishlist/{bookId}',
  summary: 'Set a wish’s alerts, or the time and price at which a phone added it',
  access: 'customer',
  params: bookIdParams,
  body: wishTermsSchema
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'Names nothing to change'),
  problems: ['not_found'],
});

export const removeWish = endpoint({
  method: 'DELETE',
  path: '/wishlist/{bookId}',
  summary: 'Remove a book from my wish list',
  access: 'customer',
  params: bookIdParams,
});

export const listWishesOnShelves = endpoint({
  method: 'GET',
  path: '/wishlist/shelves',
  summary: 'Which of my wished books each store has on the shelf',
  access: 'customer',
  reply: z.object({ items: z.array(z.object({ storeId: id, bookIds: z.array(id) })) }),
});

export const createGiftLink = endpoint({
  method: 'PUT',
  path: '/gift-link',
  summary: 'Open my wish list to whoever has its link',
  access: 'customer',
  reply: z.object({ token: id }),
});

export const revokeGiftLink = endpoint({
  method: 'DELETE',
  path: '/gift-link',
  summary: 'Close my gift link. The next one will be different',
  access: 'customer',
});

const giftListSchema = z
  .object({
    displayName: z.string(),
    books: z.array(bookSchema),
    takenIds: z.array(id).describe('The books that friends have bought from it. Empty for its owner.'),
  })
  .meta({ id: 'GiftList' });

export type GiftList = z.infer<typeof giftListSchema>;

export const getGiftList = endpoint({
  method: 'GET',
  path: '/gifts/{token}',
  summary: 'A friend’s wish list',
  access: 'guest',
  params: z.object({ token: id }),
  reply: giftListSchema,
  problems: ['not_found'],
});

export const listPurchases = endpoint({
  method: 'GET',
  path: '/purchases',
  summary: 'The works that I have bought for myself, in any edition, and when I last did',
  access: 'customer',
  reply: z.object({ items: z.array(z.object({ workId: id, boughtAt: instant })) }),
});
