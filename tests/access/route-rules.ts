import { randomUUID } from 'node:crypto';

import { newPushToken } from '../alerts/wisher';
import type { RawInput } from '../support/caller';
import type { Belongings } from './owner';

type Answer = 'ok' | number;

/** What a guest, the owner and another customer each get for the same request. */
export const answers = {
  /** Nothing personal is in the reply, even for the owner. */
  public: { guest: 'ok', owner: 'ok', other: 'ok' },
  /** Open to guests, and a customer is recognised. */
  anyone: { guest: 'ok', owner: 'ok', other: 'ok' },
  /** Each customer reaches their own rows. */
  own: { guest: 401, owner: 'ok', other: 'ok' },
  /** Names a thing of the owner's, which for others does not exist. */
  hidden: { guest: 401, owner: 'ok', other: 404 },
  /** Needs what only the owner has: the book, or the password. */
  forbidden: { guest: 401, owner: 'ok', other: 403 },
  /** Names a purchase that is already the owner's. */
  claimed: { guest: 401, owner: 'ok', other: 409 },
  /** For a vendor or an operator. A customer's token is no signature. */
  signed: { guest: 401, owner: 401, other: 401 },
} satisfies Record<string, Record<'guest' | 'owner' | 'other', Answer>>;

export type Rule = [who: keyof typeof answers, input?: RawInput];

/** The owner's requests are made in this order, so those that remove things come last. */
export function routeRules(has: Belongings): Record<string, Rule> {
  const book = { params: { bookId: has.book.id } };
  const byId = (id: string) => ({ params: { id } });
  const lines = [{ bookId: has.book.id, qty: 1 }];

  return {
    'GET /health': ['public'],
    'GET /home': ['public'],
    'GET /news': ['public'],
    'GET /news/{id}': ['public', byId(has.articleId)],
    'GET /offers/{id}': ['public', byId(has.offerId)],
    'GET /discover': ['public'],
    'GET /lists/{id}': ['public', byId(has.listId)],
    'GET /bestsellers': ['public'],
    'GET /new-releases': ['public'],
    'GET /genres/{genre}': ['public', { params: { genre: 'crime' } }],
    'GET /sale': ['public'],
    'GET /shake': ['public', { query: { seed: 1 } }],
    'GET /search': ['public', { query: { q: 'kevade' } }],
    'GET /author': ['public', { query: { name: 'Oskar Luts' } }],
    'GET /series': ['public', { query: { name: 'Tõde ja õigus' } }],
    'GET /books/{id}': ['public', byId(has.book.id)],
    'GET /books/{bookId}/reviews': ['public', book],
    'GET /stores': ['public'],
    'GET /lockers': ['public'],
    'GET /tiers': ['public'],

    'GET /isbn/{code}': ['anyone', { params: { code: has.book.isbn } }],
    'GET /recommendations': ['anyone'],
    'GET /gifts/{token}': ['anyone', { params: { token: has.giftToken } }],
    'POST /cart/quote': ['anyone', { body: { lines, delivery: has.pickup } }],
    'POST /samples/{bookId}/download': ['anyone', { params: { bookId: has.ebook.id } }],
    'POST /feedback': ['anyone', { body: { topic: 'app', text: 'Hello there' } }],
    'POST /devices/forget': ['anyone', { body: { token: newPushToken() } }],

    'POST /webhooks/adyen': ['signed', { body: { live: 'false', notificationItems: [] } }],
    'POST /webhooks/app-store': ['signed', { body: { signedPayload: 'a.b.c' } }],
    'GET /metrics': ['signed'],
    ...(process.env.API_HOST === 'edge' && { 'POST /jobs/run': ['signed'], 'POST /jobs/turn': ['signed'] }),

    'GET /account': ['own'],
    'GET /account/data': ['own'],
    'GET /account/reviews': ['own'],
    'GET /alerts': ['own'],
    'GET /wishlist': ['own'],
    'GET /wishlist/shelves': ['own'],
    'GET /purchases': ['own'],
    'GET /library': ['own'],
    'GET /orders': ['own'],
    'GET /delivery/last': ['own'],
    'GET /orders/{id}': ['hidden', byId(has.orderId)],
    'POST /library/{bookId}/download': ['forbidden', { params: { bookId: has.ebook.id } }],
    'POST /receipts': ['claimed', { body: { store: 'google_play', receipt: has.receipt } }],
    'POST /reading/sync': ['own', { body: { since: 0, positions: [], marks: [] } }],
    'POST /purchase-intents': ['own', { body: { bookId: has.unownedEbook.id, productId: has.productId } }],
    'POST /orders': [
      'own',
      { body: { key: randomUUID(), lines, delivery: has.pickup, expectedTotalCents: has.book.priceCents } },
    ],
    'PATCH /account': ['own', { body: { notifyOffers: true } }],
    'POST /alerts/read': ['own', { body: { upToId: '999999999' } }],
    'PUT /devices': ['own', { body: { token: newPushToken() } }],
    'PATCH /wishlist/{bookId}': ['hidden', { ...book, body: { alertBelowCents: 500 } }],
    'PUT /wishlist/{bookId}': ['own', book],
    'PUT /gift-link': ['own'],
    'PUT /books/{bookId}/review': ['own', { ...book, body: { stars: 1, text: 'A second opinion' } }],
    'PUT /reviews/{id}/report': ['own', { ...byId(has.othersReviewId), body: { reason: 'other' } }],
    'PUT /reviews/{id}/block': ['own', byId(has.othersReviewId)],

    'POST /orders/{id}/withdraw': ['hidden', byId(has.deliveredOrderId)],
    'POST /orders/{id}/cancel': ['hidden', byId(has.orderId)],
    'DELETE /reviews/{id}': ['hidden', byId(has.reviewId)],
    'DELETE /blocked-authors/{authorKey}': ['own', { params: { authorKey: has.blockedKey } }],
    'DELETE /wishlist/{bookId}': ['own', book],
    'DELETE /gift-link': ['own'],
    'POST /account/deletion': ['forbidden', { body: { password: has.owner.password } }],
  };
}
