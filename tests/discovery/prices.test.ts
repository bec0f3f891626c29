import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, describe, expect, test } from 'vitest';

import { nextIsbn } from '../support/books';
import { startTestShop } from '../support/test-shop';
import { priceDesk } from './prices';

const shop = await startTestShop();
afterAll(shop.close);
const { setPrice, addOffer, passDays, shown } = priceDesk(shop);

const bookAt = async (priceCents, more = {}) => (await shop.addBook({ priceCents, ...more })).id;

describe('the struck-out price', () => {
  test('of a new book is taken on trust', async () => {
    expect(await shown(await bookAt(1200, { oldPriceCents: 2000 }))).toEqual([1200, 2000, 40]);
    expect(await shown(await bookAt(1200, { oldPriceCents: 1200 }))).toEqual([1200, null, null]);
    expect(await shown(await bookAt(1200, { oldPriceCents: 900 }))).toEqual([1200, null, null]);
  });

  test('is the lowest price of the 30 days before the reduction', async () => {
    const book = await bookAt(2000);
    await setPrice(book, 1500, 2000);
    expect(await shown(book)).toEqual([1500, 2000, 25]);
    await setPrice(book, 2000);
    await passDays(7);
    await setPrice(book, 1200, 2000);
    expect(await shown(book)).toEqual([1200, 1500, 20]);

    await passDays(60);
    expect(await shown(book)).toEqual([1200, 1500, 20]);
  });

  test('forgets a price that ended over 30 days ago', async () => {
    const book = await bookAt(1500);
    await setPrice(book, 2000);
    await passDays(31);
    await setPrice(book, 1200, 2000);
    expect(await shown(book)).toEqual([1200, 2000, 40]);
  });

  test('needs a real reduction', async () => {
    const book = await bookAt(1000);
    await setPrice(book, 1000, 1500);
    expect(await shown(book)).toEqual([1000, null, null]);
    await setPrice(book, 1400, 2500);
    expect(await shown(book)).toEqual([1400, null, null]);
  });

  test('may be given after the drop', async () => {
    const book = await bookAt(2000);
    await setPrice(book, 1500);
    expect(await shown(book)).toEqual([1500, null, null]);
    await setPrice(book, 1500, 2000);
    expect(await shown(book)).toEqual([1500, 2000, 25]);
  });

  test('starts again at each drop, and survives a rise within the sale', async () => {
    const book = await bookAt(2000);
    await setPrice(book, 1600, 2000);
    await setPrice(book, 1200, 2000);
    expect(await shown(book)).toEqual([1200, 1600, 25]);
    await setPrice(book, 1400, 2000);
    expect(await shown(book)).toEqual([1400, 1600, 13]);
  });

  test('shows no percentage that rounds to zero', async () => {
    expect(await shown(await bookAt(9990, { oldPriceCents: 10000 }))).toEqual([9990, 10000, null]);
  });
});

describe('an offer', () => {
  test('rounds half up', async () => {
    const book = await bookAt(1295);
    await addOffer([book], 30);
    expect(await shown(book)).toEqual([907, 1295, 30]);
  });

  test('does not stack, and the earlier reduction resumes when it ends', async () => {
    const book = await bookAt(2000);
    await setPrice(book, 1600, 2000);
    await addOffer([book], 25, 1, 20);
    await addOffer([book], 50, 5, 10);
    const seen = [];
    for (const days of [0, 2, 5, 5, 10]) {
      await passDays(days);
      seen.push(await shown(book));
    }
    expect(seen).toEqual([
      [1600, 2000, 20],
      [1200, 1600, 25],
      [800, 1200, 33],
      [1200, 1600, 25],
      [1600, 2000, 20],
    ]);
  });

  test('counts as a price charged, even once it is deleted', async () => {
    const book = await bookAt(2000);
    const offer = await addOffer([book], 50);
    await shop.sql('delete from shop.offers where id = $1', [offer]);
    expect(await shown(book)).toEqual([2000, null, null]);
    await addOffer([book], 25);
    expect(await shown(book)).toEqual([1500, null, null]);
  });

  test('gains nothing from a price raised just before it', async () => {
    const book = await bookAt(2000);
    await setPrice(book, 3000);
    await addOffer([book], 50);
    expect(await shown(book)).toEqual([1500, 2000, 25]);
  });

  test('gains nothing from a price raised under it, however dear the book was long ago', async () => {
    const [cheapSince, dearBefore] = [await bookAt(4000), await bookAt(2000)];
    await setPrice(cheapSince, 1000);
    await passDays(365);
    await addOffer([cheapSince, dearBefore], 50);
    await setPrice(cheapSince, 3000);
    await setPrice(dearBefore, 3000);
    expect(await shown(cheapSince)).toEqual([1500, null, null]);
    expect(await shown(dearBefore)).toEqual([1500, 2000, 25]);
  });

  test('starts and ends by the clock, with no job', async () => {
    const book = await bookAt(1000);
    const offer = await addOffer([book], 50, 1, 2);
    expect(await shown(book)).toEqual([1000, null, null]);
    await shop.sql(`update shop.offers set starts_at = now() + '0.2 s' where id = $1`, [offer]);
    await sleep(200);
    expect(await shown(book)).toEqual([500, 1000, 50]);
    await shop.sql(`update shop.offers set ends_at = now() + '0.2 s' where id = $1`, [offer]);
    await sleep(200);
    expect(await shown(book)).toEqual([1000, null, null]);
  });
});

const addTiers = () =>
  shop.sql(
    `delete from shop.price_tiers; insert into shop.price_tiers values (299, 'a'), (599, 'b'), (999, 'c')`,
  );

test('an e-book goes to the dearest tier not above its price, or to the cheapest', async () => {
  const ebook = (cents, oldPriceCents?) => bookAt(cents, { format: 'ebook', oldPriceCents });
  const [between, cheap, sameTier] = [await ebook(750, 1200), await ebook(100), await ebook(600, 900)];
  await addTiers();
  expect(await shown(between)).toEqual([599, null, null]);
  expect(await shown(cheap)).toEqual([299, null, null]);
  expect(await shown(sameTier)).toEqual([599, null, null]);

  expect(await shown(await ebook(750, 1200))).toEqual([599, 999, 40]);
  const offered = await ebook(999);
  await addOffer([offered], 30);
  expect(await shown(offered)).toEqual([599, 999, 40]);
});

test('a book under an offer follows the tiers only while it is an e-book', async () => {
  await addTiers();
  const book = await bookAt(1200);
  await addOffer([book], 40);
  await shop.sql(`update shop.books set format = 'ebook' where id = $1`, [book]);
  expect(await shown(book)).toEqual([599, null, null]);
  await shop.sql(`update shop.books set format = 'print' where id = $1`, [book]);
  expect((await shown(book))[0]).toBe(720);
});

test('an edit that began before another and ends after it leaves no gap in the history', async () => {
  const book = await bookAt(2000);
  await shop.db.transaction().execute(async (slow) => {
    await slow.selectFrom('books').select('id').execute();
    await setPrice(book, 1500, 2000);
    await slow.updateTable('books').set({ priceCents: 1000 }).where('id', '=', book).execute();
  });
  expect(await shown(book)).toEqual([1000, 1500, 33]);
});

describe('a back office', () => {
  test('that rewrites an offer’s books in one transaction keeps their reduction', async () => {
    const [kept, dropped] = [await bookAt(2000), await bookAt(2000)];
    const offer = await addOffer([kept, dropped], 25);
    await shop.sql(`
      delete from shop.offer_books where offer_id = '${offer}';
      insert into shop.offer_books values ('${offer}', '${kept}');
    `);
    expect([await shown(kept), await shown(dropped)]).toEqual([
      [1500, 2000, 25],
      [2000, null, null],
    ]);
  });

  test('that corrects a price before it commits never charged the wrong one', async () => {
    const book = await bookAt(2000);
    await shop.sql(`
      update shop.books set price_cents = 150 where id = '${book}';
      update shop.books set price_cents = 1500, old_price_cents = 2000 where id = '${book}';
    `);
    expect(await shown(book)).toEqual([1500, 2000, 25]);
  });

  test('may add and change books in one upsert', async () => {
    const [cut, same] = [await shop.addBook({ priceCents: 2000 }), await shop.addBook({ priceCents: 900 })];
    const rows = await shop.sql<{ id: string }>(
      `insert into shop.books (isbn, title, price_cents, old_price_cents)
       values ($1, 'Cut', 1000, 2500), ($2, 'Same', 900, null), ($3, 'New', 1000, 2500)
       on conflict (isbn) do update set price_cents = excluded.price_cents, old_price_cents = excluded.old_price_cents
       returning id`,
      [cut.isbn, same.isbn, nextIsbn()],
    );
    expect(await Promise.all(rows.map(({ id }) => shown(id)))).toEqual([
      [1000, 2000, 50],
      [900, null, null],
      [1000, 2500, 60],
    ]);
  });

  test('that edits prices and offers from several connections at once gets all of them', async () => {
    const books = await Promise.all([1, 2, 3, 4].map(() => bookAt(2000)));
    await Promise.all([
      ...books.map((book) => setPrice(book, 3000)),
      addOffer(books, 50),
      addOffer(books.toReversed(), 10, 1, 2),
    ]);
    for (const book of books) expect(await shown(book)).toEqual([1500, 2000, 25]);
  });

  test('that truncates the offers ends them', async () => {
    const book = await bookAt(2000);
    await addOffer([book], 50);
    await shop.sql('truncate shop.offer_books');
    expect(await shown(book)).toEqual([2000, null, null]);
  });
});
