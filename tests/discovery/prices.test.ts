import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, describe, expect, test } from 'vitest';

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

test('an e-book goes to the dearest tier not above its price, or to the cheapest', async () => {
  const ebook = (cents, oldPriceCents?) => bookAt(cents, { format: 'ebook', oldPriceCents });
  const [between, cheap, sameTier] = [await ebook(750, 1200), await ebook(100), await ebook(600, 900)];
  await shop.sql(`insert into shop.price_tiers values (299, 'a'), (599, 'b'), (999, 'c')`);
  expect(await shown(between)).toEqual([599, null, null]);
  expect(await shown(cheap)).toEqual([299, null, null]);
  expect(await shown(sameTier)).toEqual([599, null, null]);

  expect(await shown(await ebook(750, 1200))).toEqual([599, 999, 40]);
  const offered = await ebook(999);
  await addOffer([offered], 30);
  expect(await shown(offered)).toEqual([599, 999, 40]);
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
