import { listAlerts } from '@bookstore/domain/api/alerts';
import { cancelOrder } from '@bookstore/domain/api/orders';
import { getMyReviews, writeReview } from '@bookstore/domain/api/reviews';
import {
  addWish,
  createGiftLink,
  getGiftList,
  getWishlist,
  listPurchases,
  listWishesOnShelves,
  MAX_WISHES,
  removeWish,
  revokeGiftLink,
  updateWish,
} from '@bookstore/domain/api/wishlist';
import { afterAll, expect, test } from 'vitest';

import { addWisher } from '../alerts/wisher';
import { copies, tillOf } from '../checkout/support';
import type { BookRow } from '../support/books';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
const till = await tillOf(shop);
afterAll(shop.close);

const of = (book: BookRow) => ({ params: { bookId: book.id } });

test('a wish remembers its first price, however often it is hearted, and a hidden book drops out', async () => {
  const [book, hidden] = [await shop.addBook({ priceCents: 2000, stockQty: 2 }), await shop.addBook()];
  const mari = await addWisher(shop, [book, hidden]);
  await shop.sql('update shop.books set price_cents = 1500, hidden = (id = $2) where id in ($1, $2)', [
    book.id,
    hidden.id,
  ]);
  await mari.call(addWish, of(book));

  expect(await mari.call(getWishlist)).toMatchObject({
    giftToken: null,
    items: [{ addedPriceCents: 2000, book: { id: book.id, priceCents: 1500, stockQty: 2 } }],
  });
  expect(await mari.refusal(addWish, of(hidden))).toMatchObject({ code: 'book_not_found' });
});

test('a full list refuses a new book, and takes it once there is room', async () => {
  const [first, extra] = [await shop.addBook(), await shop.addBook()];
  const mari = await addWisher(shop, [first]);
  await shop.sql(
    `insert into shop.books (isbn, title, price_cents) select '9793' || lpad(n::text, 9, '0'), 'Filler', 100 from generate_series(2, $1) n`,
    [MAX_WISHES],
  );
  await shop.sql(
    `insert into shop.wish_items (customer_id, book_id) select $1, id from shop.books where title = 'Filler'`,
    [mari.id],
  );

  await mari.call(addWish, of(first));
  expect(await mari.refusal(addWish, of(extra))).toMatchObject({ code: 'limit_reached' });
  await mari.call(removeWish, of(first));
  await mari.call(addWish, of(extra));
  expect((await mari.call(getWishlist)).items).toHaveLength(MAX_WISHES);
});

test('a store’s shelf lists the wished books that it has a copy of', async () => {
  const [there, soldOut, unwished] = [await shop.addBook(), await shop.addBook(), await shop.addBook()];
  const { id: storeId } = await shop.db.selectFrom('stores').select('id').executeTakeFirstOrThrow();
  const stock = [there, soldOut, unwished].map((book) => ({
    storeId,
    bookId: book.id,
    qty: book === soldOut ? 0 : 1,
  }));
  await shop.db.insertInto('storeStock').values(stock).execute();

  const mari = await addWisher(shop, [there, soldOut]);
  expect(await mari.call(listWishesOnShelves)).toEqual({ items: [{ storeId, bookIds: [there.id] }] });
});

test('a gift shows as taken to other friends, never to the owner, and outlives a new link', async () => {
  const [gift, other] = [await shop.addBook(), await shop.addBook()];
  const [mari, friend] = [await addWisher(shop, [gift, other]), await shop.signUp()];
  const { token } = await mari.call(createGiftLink);
  expect(await mari.call(createGiftLink)).toEqual({ token });
  // From a phone whose clock is far ahead.
  await mari.call(updateWish, { ...of(gift), body: { addedAt: '2999-01-01T00:00:00Z' } });
  const taken = async (giftToken: string, viewer = shop.guest) =>
    (await viewer.call(getGiftList, { params: { token: giftToken } })).takenIds;

  await till.place(friend, [{ ...copies(gift), giftToken: token }]);
  expect(await taken(token)).toEqual([]);
  const order = await till.buy(friend, [{ ...copies(gift), giftToken: token }, copies(other)]);
  expect([await taken(token), await taken(token, mari)]).toEqual([[gift.id], []]);
  expect((await friend.call(listPurchases)).items).toMatchObject([{ workId: other.workId }]);

  await mari.call(revokeGiftLink);
  const renewed = await mari.call(createGiftLink);
  expect(await shop.guest.refusal(getGiftList, { params: { token } })).toMatchObject({ code: 'not_found' });
  expect(await taken(renewed.token)).toEqual([gift.id]);

  await friend.call(cancelOrder, { params: { id: order.id } });
  expect(await taken(renewed.token)).toEqual([]);
});

test('"Bought here" and "You bought this" follow a purchase of any edition, and its undoing', async () => {
  const [print, ebook] = [
    await shop.addBook({ work: 'suvi' }),
    await shop.addBook({ work: 'suvi', format: 'ebook' }),
  ];
  const mari = await shop.signUp();
  await mari.call(writeReview, { ...of(ebook), body: { stars: 5, text: 'Better than spring.' } });
  const marks = async () => [
    (await mari.call(getMyReviews)).items[0]!.isBought,
    (await mari.call(listPurchases)).items.length,
  ];
  expect(await marks()).toEqual([false, 0]);

  const order = await till.buy(mari, [copies(print)]);
  expect(await marks()).toEqual([true, 1]);
  await mari.call(cancelOrder, { params: { id: order.id } });
  expect(await marks()).toEqual([false, 0]);
  await shop.db
    .insertInto('entitlements')
    .values({ customerId: mari.id, bookId: ebook.id, isGift: false })
    .execute();
  expect(await marks()).toEqual([true, 1]);
});

test('an order’s step reaches the inbox and the phone, whatever the toggles say', async () => {
  const mari = await addWisher(shop, []);
  await shop.db.updateTable('customers').set({ notifyWishlist: false }).where('id', '=', mari.id).execute();
  const order = await till.buy(mari, [copies(await shop.addBook())]);
  await shop.runJobs();

  expect((await mari.call(listAlerts, { query: {} })).items).toMatchObject([
    { kind: 'order', orderId: order.id },
  ]);
  expect(mari.pushes()).toMatchObject([
    { title: 'Thank you for your order', data: { orderId: order.id }, channelId: 'orders' },
  ]);
});
