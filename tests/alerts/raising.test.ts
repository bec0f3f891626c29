import { updateProfile } from '@bookstore/domain/api/account';
import { listAlerts, markAlertsRead } from '@bookstore/domain/api/alerts';
import { addWish, updateWish } from '@bookstore/domain/api/wishlist';
import { withClient } from '@bookstore/sandbox/database/client';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import type { BookRow } from '../support/books';
import { startTestShop } from '../support/test-shop';
import { addWisher, editorOf } from './wisher';

const shop = await startTestShop();
const { setPrice, setStock, addOffer } = editorOf(shop);
afterAll(shop.close);
afterEach(() => expect(shop.errors).toEqual([]));

const setClaims = (book: BookRow, held: number, sold: number) =>
  shop.sql(
    `insert into shop.stock_claims (book_id, held_qty, sold_qty) values ($1, $2, $3)
    on conflict (book_id) do update set held_qty = $2, sold_qty = $3`,
    [book.id, held, sold],
  );

/** Makes the changes with the jobs running after each, or only after the last where they share a list. */
async function alertsAfter(book: BookRow, change: typeof setPrice, steps: (number | number[])[]) {
  const wisher = await addWisher(shop, [book]);
  for (const step of steps) {
    for (const value of [step].flat()) await change(book, value);
    await shop.runJobs();
  }
  return wisher.inbox();
}

describe('discount', () => {
  test.each([
    ['each drop alerts once', [1500, 1500, 1200], ['discount 1500', 'discount 1200']],
    ['a rise is silent, and a drop from it is news', [2500, 2200], ['discount 2200']],
    ['a rise counts even when the job saw only the drop after it', [[2500, 2200]], ['discount 2200']],
    ['a drop undone before its turn is dropped', [[1500, 2000]], []],
    ['two quick drops are one alert, at the last price', [[1500, 1200]], ['discount 1200']],
  ])('%s', async (_, steps, expected) => {
    expect(await alertsAfter(await shop.addBook({ priceCents: 2000 }), setPrice, steps)).toEqual(expected);
  });

  test('a drop from before the heart is no news', async () => {
    const book = await shop.addBook({ priceCents: 2000 });
    await addWisher(shop, [book]);
    await setPrice(book, 3000);
    await setPrice(book, 1500);
    const latecomer = await addWisher(shop, [book]);
    await shop.runJobs();
    expect(await latecomer.inbox()).toEqual([]);
  });

  test('"alert me below" waits for a price under the limit', async () => {
    const book = await shop.addBook({ priceCents: 2000 });
    const wisher = await addWisher(shop, [book]);
    await wisher.call(updateWish, { params: { bookId: book.id }, body: { alertBelowCents: 1500 } });
    for (const cents of [1800, 1500, 1499]) {
      await setPrice(book, cents);
      await shop.runJobs();
    }
    expect(await wisher.inbox()).toEqual(['discount 1499']);
  });

  test('the toggle silences it, and switching it back on brings no old news', async () => {
    const book = await shop.addBook({ priceCents: 2000, stockQty: 5 });
    const wisher = await addWisher(shop, [book]);
    await wisher.call(updateProfile, { body: { notifyWishlist: false } });
    await setPrice(book, 1500);
    await setStock(book, 2);
    await shop.runJobs();
    await wisher.call(updateProfile, { body: { notifyWishlist: true } });
    await setPrice(book, 1600);
    await shop.runJobs();
    expect(await wisher.inbox()).toEqual([]);
  });

  test('a hidden book raises nothing', async () => {
    const book = await shop.addBook({ priceCents: 2000 });
    const wisher = await addWisher(shop, [book]);
    await shop.sql('update shop.books set price_cents = 100, stock_qty = 1, hidden = true where id = $1', [
      book.id,
    ]);
    await shop.runJobs();
    expect(await wisher.inbox()).toEqual([]);
  });
});

describe('stock', () => {
  test.each([
    ['once, however far it falls', [2, 1], ['lowstock 2']],
    ['again after stock has passed 3', [3, 4, 3], ['lowstock 3', 'lowstock 3']],
    ['again even when the job never saw it pass 3', [2, [9, 1]], ['lowstock 2', 'lowstock 1']],
    ['not again after a rise that stays low', [1, 3, 2], ['lowstock 1']],
    ['not at 4, and not at none', [4, 0], []],
    ['not when it was refilled before its turn', [[2, 8]], []],
  ])('low stock alerts %s', async (_, steps, expected) => {
    expect(await alertsAfter(await shop.addBook({ stockQty: 5 }), setStock, steps)).toEqual(expected);
  });

  test('a discount in between does not let a second low-stock alert through', async () => {
    const book = await shop.addBook({ stockQty: 5 });
    const wisher = await addWisher(shop, [book]);
    for (const change of [() => setStock(book, 2), () => setPrice(book, 500), () => setStock(book, 1)]) {
      await change();
      await shop.runJobs();
    }
    expect(await wisher.inbox()).toEqual(['lowstock 2', 'discount 500']);
  });

  test('sales count, holds do not, and shipping changes nothing', async () => {
    const book = await shop.addBook({ stockQty: 5 });
    const wisher = await addWisher(shop, [book]);
    await setClaims(book, 3, 0);
    await shop.runJobs();
    expect(await wisher.inbox()).toEqual([]);

    await setClaims(book, 0, 2);
    await shop.runJobs();
    await shop.sql(`update shop.stock_claims set sold_qty = 0 where book_id = '${book.id}';
      update shop.books set stock_qty = 3 where id = '${book.id}'`);
    await shop.runJobs();
    await setStock(book, 2);
    await shop.runJobs();
    expect(await wisher.inbox()).toEqual(['lowstock 3']);
  });

  test('"Notify me" is answered once, and only for those who asked', async () => {
    const book = await shop.addBook({ stockQty: 0 });
    const [asker, other] = [await addWisher(shop, [book]), await addWisher(shop, [book])];
    await asker.call(updateWish, { params: { bookId: book.id }, body: { wantsRestock: true } });
    for (const qty of [10, 0, 10]) {
      await setStock(book, qty);
      await shop.runJobs();
    }
    expect([await asker.inbox(), await other.inbox()]).toEqual([['restock 10'], []]);
  });

  test('a restock of two copies is one alert, not two', async () => {
    const book = await shop.addBook({ stockQty: 0 });
    const wisher = await addWisher(shop, [book]);
    await wisher.call(updateWish, { params: { bookId: book.id }, body: { wantsRestock: true } });
    for (const qty of [2, 1]) {
      await setStock(book, qty);
      await shop.runJobs();
    }
    expect(await wisher.inbox()).toEqual(['restock 2']);
  });
});

describe('offers', () => {
  test('wishers hear of the price; only those who opted in hear of the offer, and once', async () => {
    const [book, later] = [await shop.addBook({ priceCents: 2000 }), await shop.addBook()];
    const [wisher, subscriber] = [await addWisher(shop, [book]), await addWisher(shop, [])];
    await subscriber.call(updateProfile, { body: { notifyOffers: true } });

    const offerId = await addOffer([book], 25);
    await shop.runJobs();
    await shop.db.insertInto('offerBooks').values({ offerId, bookId: later.id }).execute();
    await shop.runJobs();

    expect([await wisher.inbox(), await subscriber.inbox()]).toEqual([['discount 1500'], ['offer']]);
    expect(subscriber.pushes()).toMatchObject([
      { title: 'New offer: 25% off', body: 'Winter', data: { kind: 'offer', offerId }, channelId: 'offers' },
    ]);
  });

  test('a planned offer alerts when it begins, also for a heart made in between', async () => {
    const [book, calledOff] = [await shop.addBook({ priceCents: 2000 }), await shop.addBook()];
    const wisher = await addWisher(shop, [calledOff]);
    const offerId = await addOffer([book, calledOff], 50, '1 day');
    await wisher.call(addWish, { params: { bookId: book.id } });
    await shop.sql('delete from shop.offer_books where offer_id = $1 and book_id = $2', [
      offerId,
      calledOff.id,
    ]);

    await shop.runJobs();
    expect(await wisher.inbox()).toEqual([]);

    // A day passes for these two books.
    const ids = [[book.id, calledOff.id]];
    await shop.sql(
      `update shop.price_periods set starts_at = starts_at - interval '1 day', ends_at = ends_at - interval '1 day' where book_id = any ($1)`,
      ids,
    );
    await shop.sql(
      `update shop.alert_events set due_at = due_at - interval '1 day' where subject_id = any ($1)`,
      ids,
    );
    await shop.runJobs();
    expect(await wisher.inbox()).toEqual(['discount 1000']);
  });
});

test('a worker that dies midway loses and doubles nothing', async () => {
  const book = await shop.addBook({ priceCents: 2000 });
  await shop.sql(
    `insert into auth.users (id, email) select gen_random_uuid(), n || '@crowd.example' from generate_series(1, 60) n`,
  );
  await shop.sql(
    `insert into shop.wish_items (customer_id, book_id) select id, $1 from shop.customers where email like '%@crowd.example'`,
    [book.id],
  );
  await setPrice(book, 1000);
  const told = async () =>
    shop.sql(
      'select count(*)::int as alerts, count(distinct customer_id)::int as customers from shop.alerts where book_id = $1',
      [book.id],
    );

  await shop.sql('select shop.fan_out_alerts(25)');
  await withClient(shop.databaseUrl, async (dying) => {
    await dying.query('begin; select shop.fan_out_alerts(25)');
    expect(await shop.sql('select shop.fan_out_alerts(25) as found')).toEqual([{ found: false }]);
  });
  expect(await told()).toEqual([{ alerts: 25, customers: 25 }]);

  await expect.poll(() => shop.runJobs().then(told)).toEqual([{ alerts: 60, customers: 60 }]);
});

test('the inbox pages newest first, and counts what is unread', async () => {
  const book = await shop.addBook({ priceCents: 2000 });
  const wisher = await addWisher(shop, [book]);
  for (const cents of [1900, 1800, 1700]) {
    await setPrice(book, cents);
    await shop.runJobs();
  }
  const first = await wisher.call(listAlerts, { query: { limit: 2 } });
  expect(first).toMatchObject({
    unreadCount: 3,
    items: [{ priceCents: 1700, bookId: book.id }, { priceCents: 1800 }],
  });

  await wisher.call(markAlertsRead, { body: { upToId: first.items[1]!.id } });
  expect(await wisher.call(listAlerts, { query: { cursor: first.nextCursor! } })).toMatchObject({
    unreadCount: 1,
    nextCursor: null,
    items: [{ priceCents: 1900, isRead: true, book: { priceCents: 1700 } }],
  });
});

describe('a book that could not be bought for a while', () => {
  async function waitingFor(book: BookRow) {
    const wisher = await addWisher(shop, [book]);
    await wisher.call(updateWish, { params: { bookId: book.id }, body: { wantsRestock: true } });
    return wisher;
  }

  test.each([
    ['is back in stock when the hold on its last copy lapses', 0, ['restock 1']],
    ['is not when the held copy is paid for', 1, []],
  ])('%s', async (_, sold, expected) => {
    const book = await shop.addBook({ stockQty: 1 });
    await setClaims(book, 1, 0);
    const [waiting, other] = [await waitingFor(book), await addWisher(shop, [book])];
    await setClaims(book, 0, sold);
    await shop.runJobs();
    expect([await waiting.inbox(), await other.inbox()]).toEqual([expected, []]);
  });

  test('tells what changed while it was hidden once it is shown, and only once', async () => {
    const book = await shop.addBook({ stockQty: 0, priceCents: 2000 });
    const wisher = await waitingFor(book);
    const edit = async (change: string) => {
      await shop.sql(`update shop.books set ${change} where id = $1`, [book.id]);
      await shop.runJobs();
    };
    await edit('hidden = true');
    await edit('stock_qty = 8, price_cents = 1500');
    expect(await wisher.inbox()).toEqual([]);

    for (const hidden of [false, true, false]) await edit(`hidden = ${hidden}`);
    expect((await wisher.inbox()).sort()).toEqual(['discount 1500', 'restock 8']);
  });
});
