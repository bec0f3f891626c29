import { searchBooks } from '@bookstore/domain/api/search';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';

const shop = await startTestShop({ settings: (sandbox) => sandbox.standIns.klevu.settingsToUse });
afterAll(shop.close);

const { klevu } = shop.standIns;
const search = (query: object) => shop.guest.call(searchBooks, { query });
const titles = async (query: object) => (await search(query)).items.map(({ title }) => title);

// Klevu's stand-in puts short titles first and Postgres popular ones, which shows who answered.
const famous = await shop.addBook({ title: 'Mere ääres elades', popularity: 9000, priceCents: 2000 });
const plain = await shop.addBook({ title: 'Mere ääres', popularity: 0, priceCents: 1000, language: 'fi' });
const BY_KLEVU = [plain.title, famous.title];
const BY_POSTGRES = [famous.title, plain.title];
await shop.sql(`
  insert into shop.books (isbn, title, price_cents, stock_qty)
  select '9793' || lpad(n::text, 9, '0'), 'Täide ' || n, 500, 1 from generate_series(1, 598) as n
`);

test('a feed that is cut short goes on where it stopped, and Postgres answers until it is whole', async () => {
  klevu.throttleAfter(2);
  await shop.runJobs('klevu-feed');
  expect(klevu.records.size).toBe(250);
  expect(await titles({ q: 'mere' })).toEqual(BY_POSTGRES);

  klevu.throttleAfter(Infinity);
  await shop.runJobs('klevu-feed');
  expect(klevu.records.size).toBe(600);
  expect(klevu.calls).toEqual(['PUT /attributes', 'PUT /batch', 'PUT /batch', 'PUT /batch']);
  expect(await titles({ q: 'mere' })).toEqual(BY_KLEVU);
});

test('the feed runs again only after the next night', async () => {
  klevu.calls.length = 0;
  await shop.runJobs('klevu-feed', 'klevu-changes');
  expect(klevu.calls).toEqual([]);

  klevu.records.clear();
  await shop.sql(`update shop.klevu_passes set finished_at = now() - interval '25 hours'`);
  await shop.runJobs('klevu-feed');
  expect(klevu.records.size).toBe(600);
});

test('filters, sorting, paging and suggestions go through Klevu', async () => {
  expect(await titles({ q: 'mere', language: 'fi' })).toEqual([plain.title]);
  expect(await titles({ q: 'mere', minPriceCents: 1500, limit: 1 })).toEqual([famous.title]);
  expect(await titles({ q: 'mere', sort: 'price_desc' })).toEqual([famous.title, plain.title]);

  const first = await search({ q: 'mere', limit: 1 });
  expect(first.suggestions).toContainEqual({ kind: 'title', text: 'mere ääres' });
  expect(await search({ q: 'mere', limit: 1, cursor: first.nextCursor })).toMatchObject({
    items: [{ id: famous.id }],
    nextCursor: null,
  });
});

test('what Klevu cannot find is asked of Postgres', async () => {
  expect(await titles({ q: 'mere aares eladse' })).toEqual([famous.title]);
});

test('price and stock come from Postgres at once, and reach Klevu with the next changes', async () => {
  await shop.db
    .updateTable('books')
    .set({ priceCents: 750, stockQty: 0 })
    .where('id', '=', plain.id)
    .execute();
  expect((await search({ q: 'mere' })).items[0]).toMatchObject({
    id: plain.id,
    priceCents: 750,
    stockQty: 0,
  });
  expect(await titles({ q: 'mere', inStock: 'true' })).toEqual([famous.title]);

  klevu.calls.length = 0;
  await shop.runJobs('klevu-changes');
  expect(klevu.calls).toEqual(['PATCH /batch']);
  expect(klevu.records.get(plain.id)?.attributes).toMatchObject({
    inStock: false,
    price: { EUR: { salePrice: 7.5 } },
  });
});

test('a new book is sent and a hidden one removed', async () => {
  const book = await shop.addBook({ title: 'Mere' });
  await shop.runJobs('klevu-changes');
  expect(await titles({ q: 'mere' })).toEqual(['Mere', ...BY_KLEVU]);

  await shop.db.updateTable('books').set({ hidden: true }).where('id', '=', book.id).execute();
  expect(await titles({ q: 'mere' })).toEqual(BY_KLEVU);
  await shop.runJobs('klevu-changes');
  expect(klevu.records.has(book.id)).toBe(false);
});

test('when Klevu is slow, down or talks nonsense the customer gets results, and then Klevu is left alone', async () => {
  shop.errors.length = 0;
  for (const fault of [{ kind: 'slow', delayMs: 60_000 }, { kind: 'down' }, { kind: 'nonsense' }] as const) {
    shop.faults.klevu = fault;
    expect(await titles({ q: 'mere' })).toEqual(BY_POSTGRES);
  }
  shop.faults.klevu = null;
  expect(await titles({ q: 'mere' })).toEqual(BY_POSTGRES);
  expect(shop.errors.map(({ event }) => event)).toEqual(Array(3).fill('klevu_search_failed'));
});
