import { getBook } from '@bookstore/domain/api/catalogue';
import { getHome } from '@bookstore/domain/api/home';
import { getDiscover, getList, listGenre, listNewReleases } from '@bookstore/domain/api/lists';
import { getArticle, listNews } from '@bookstore/domain/api/news';
import { getOffer } from '@bookstore/domain/api/offers';
import { listSale, shakeDeals } from '@bookstore/domain/api/sale';
import { listStores } from '@bookstore/domain/api/stores';
import { afterAll, describe, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { priceDesk } from './prices';

const shop = await startTestShop({ size: 'small' });
afterAll(shop.close);
const { guest } = shop;
const { setPrice, addOffer } = priceDesk(shop);

const idsOf = (items) => items.map((item) => item.id);

async function allPages(endpoint, input, betweenPages = async (_seen) => {}) {
  const seen = [];
  let cursor;
  do {
    const page = await guest.call(endpoint, { ...input, query: { limit: 7, ...input.query, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor ?? undefined;
    await betweenPages(seen);
  } while (cursor);
  return seen;
}

describe('the Sale', () => {
  const discounted = async (where = 'true') =>
    idsOf(await shop.sql(`select id from shop.listed_books where discount_percent > 0 and ${where}`)).sort();

  test('lists every discounted book once, in order', async () => {
    const byDiscount = await allPages(listSale, { query: { sort: 'discount' } });
    const byPrice = await allPages(listSale, { query: { sort: 'price' } });
    expect(byDiscount.length).toBeGreaterThan(50);
    expect(idsOf(byDiscount).sort()).toEqual(await discounted());
    expect(idsOf(byPrice).sort()).toEqual(await discounted());
    expect(byDiscount).toEqual(byDiscount.toSorted((a, b) => b.discountPercent - a.discountPercent));
    expect(byPrice).toEqual(byPrice.toSorted((a, b) => a.priceCents - b.priceCents));
  });

  test('narrows by format and by the languages read', async () => {
    const found = await allPages(listSale, { query: { format: 'ebook', languages: 'et,ru' } });
    expect(found.length).toBeGreaterThan(0);
    expect(idsOf(found).sort()).toEqual(await discounted(`format = 'ebook' and language <> 'en'`));
  });

  test('neither repeats nor skips a book whose price moves while paging', async () => {
    const cheap = await shop.addBook({ priceCents: 1, oldPriceCents: 9000 });
    const dear = await shop.addBook({ priceCents: 8000, oldPriceCents: 9000 });
    const seen = await allPages(listSale, { query: { sort: 'price' } }, async (soFar) => {
      if (soFar.length !== 7) return;
      await setPrice(cheap.id, 8000, 9000);
      await setPrice(dear.id, 1, 9000);
    });
    expect(idsOf(seen).sort()).toEqual(await discounted());
    expect(seen.at(-1)).toMatchObject({ id: dear.id, priceCents: 1 });
  });

  test('refuses a cursor that is forged or from the other order', async () => {
    const { nextCursor } = await guest.call(listSale, { query: { sort: 'price' } });
    for (const cursor of [nextCursor!, 'nonsense', btoa('{"last":[1e99,"x"]}')]) {
      expect(await guest.refusal(listSale, { query: { cursor } })).toMatchObject({ code: 'invalid_request' });
    }
  });
});

test('a shake draws ten discounted books in stock, and each seed draws anew', async () => {
  await shop.sql(`update shop.books set stock_qty = 0 where format = 'print' and isbn like '%5'`);
  const draws = await Promise.all(
    [...'abcdefgh'].map(
      async (seed) => (await guest.call(shakeDeals, { query: { seed, languages: 'et,en' } })).items,
    ),
  );
  for (const draw of draws) {
    expect(new Set(idsOf(draw)).size).toBe(10);
    expect(
      draw.filter((book) => !book.oldPriceCents || book.stockQty === 0 || book.language === 'ru'),
    ).toEqual([]);
  }
  expect(new Set(draws.map((draw) => idsOf(draw).join())).size).toBe(draws.length);
});

test('a shake offers an e-book only once it has its file', async () => {
  const discounted = { format: 'ebook', language: 'fi', priceCents: 500, oldPriceCents: 2000 } as const;
  const [attached] = [await shop.addBook(discounted), await shop.addBook(discounted)];
  await shop.sql(
    `insert into shop.ebook_files
     select (jsonb_populate_record(file, jsonb_build_object('book_id', $1::text))).* from shop.ebook_files file limit 1`,
    [attached.id],
  );
  const { items } = await guest.call(shakeDeals, { query: { seed: 'a', languages: 'fi' } });
  expect(idsOf(items)).toEqual([attached.id]);
});

describe('Home', () => {
  test('has the running offers, new releases and the start of the feed', async () => {
    const home = await guest.call(getHome, { query: { languages: 'ru' } });
    expect(home.offers.map((offer) => offer.title.en)).toEqual([
      'Estonian classics',
      'Crime for long evenings',
    ]);
    expect(home.offers[0]!.books[0]).toMatchObject({ title: 'Tõde ja õigus I', discountPercent: 30 });
    expect(new Set(home.newReleases.map((book) => book.language))).toEqual(new Set(['ru']));

    const rest = await guest.call(listNews, { query: { cursor: home.news.nextCursor! } });
    const articles = await shop.sql('select id from shop.articles order by published_at desc');
    expect(idsOf([...home.news.items, ...rest.items])).toEqual(idsOf(articles));
  });

  test('keeps an article dated in the future to itself', async () => {
    const book = await shop.addBook();
    const [{ id }] = await shop.sql(
      `insert into shop.articles (title, body_md, published_at) values ('{"et": "Homme"}', '{"et": "…"}', now() + '1 day') returning id`,
    );
    await shop.sql('insert into shop.article_books values ($1, $2)', [id, book.id]);
    const appearances = async () => [
      idsOf(await allPages(listNews, {})).includes(id),
      idsOf((await guest.call(getBook, { params: { id: book.id } })).articles).includes(id),
      (await guest.send(getArticle, { params: { id } })).ok,
    ];
    expect(await appearances()).toEqual([false, false, false]);
    await shop.sql('update shop.articles set published_at = now() where id = $1', [id]);
    expect(await appearances()).toEqual([true, true, true]);
  });
});

test('an offer is a secret until it begins, pages in its order, and says when it has ended', async () => {
  const books = idsOf(await shop.sql(`select id from shop.books order by title desc limit 10`));
  const params = { id: await addOffer(books, 10, 1, 2) };
  expect(await guest.refusal(getOffer, { params, query: {} })).toMatchObject({ code: 'not_found' });

  await shop.sql(`update shop.offers set starts_at = now() - interval '1 hour' where id = $1`, [params.id]);
  expect(idsOf(await allPages(getOffer, { params }))).toEqual(books);
  await shop.sql('update shop.offers set ends_at = now() where id = $1', [params.id]);
  expect(await guest.call(getOffer, { params, query: {} })).toMatchObject({ hasEnded: true });
});

test('a list keeps the editor’s order and leaves out a hidden book', async () => {
  const { lists } = await guest.call(getDiscover, { query: {} });
  const params = { id: lists[0]!.id };
  const before = await guest.call(getList, { params });
  expect(before.books.slice(0, 3).map((book) => book.title)).toEqual([
    'Rehepapp',
    'Tõde ja õigus I',
    'Kevade',
  ]);

  const hidden = before.books[0]!.id;
  await shop.sql('update shop.books set hidden = true where id = $1', [hidden]);
  expect(await guest.call(getList, { params })).toMatchObject({ bookCount: 9, books: before.books.slice(1) });
  expect(await guest.refusal(getBook, { params: { id: hidden } })).toMatchObject({ code: 'book_not_found' });
});

test('a genre and the new releases show each work once', async () => {
  const crime = await allPages(listGenre, { params: { genre: 'crime' }, query: { languages: 'et' } });
  const expected = await shop.sql(
    `select id from shop.books where 'crime' = any (genres) and language = 'et' and format = 'print'
     order by popularity desc, id desc`,
  );
  expect(idsOf(crime)).toEqual(idsOf(expected));

  const year = new Date().getFullYear();
  const onlyDigital = await shop.addBook({ format: 'ebook', year, language: 'fi' });
  const printed = await shop.addBook({ title: 'Uusi', year: year - 1, language: 'fi' });
  await shop.addBook({ title: 'UUSI!', year, language: 'fi', format: 'ebook' });
  await shop.addBook({ year: year - 2, language: 'fi' });
  await shop.addBook({ year: year + 1, language: 'fi' });
  expect(idsOf(await allPages(listNewReleases, { query: { languages: 'fi' } }))).toEqual([
    onlyDigital.id,
    printed.id,
  ]);
});

test('a book names the open stores that have it on the shelf', async () => {
  const { items: stores } = await guest.call(listStores);
  const [stocked, bare, closed] = idsOf(stores);
  const book = await shop.addBook();
  await shop.sql('insert into shop.store_stock values ($1, $2, 2), ($1, $3, 0), ($1, $4, 1)', [
    book.id,
    stocked,
    bare,
    closed,
  ]);
  await shop.sql('update shop.stores set hidden = true where id = $1', [closed]);
  const { id, name, town, lat, lng } = stores[0]!;
  expect((await guest.call(getBook, { params: { id: book.id } })).shelves).toEqual([
    { id, name, town, lat, lng },
  ]);
  expect(idsOf((await guest.call(listStores)).items)).not.toContain(closed);
});

test('books with one title, first author and language are one work, unless they have no author', async () => {
  const workOf = async (book) => (await shop.addBook(book)).workId;
  const first = await workOf({ title: 'Öö ja päev', authors: ['Jüri Ööbik'] });
  expect(await workOf({ title: 'ÖÖ JA PÄEV.', authors: ['Juri Oobik', 'Tõlkija'], format: 'ebook' })).toBe(
    first,
  );
  expect(await workOf({ title: 'Öö ja päev', authors: ['Jüri Ööbik'], language: 'en' })).not.toBe(first);
  expect(await workOf({ title: 'Luule', authors: [] })).not.toBe(
    await workOf({ title: 'Luule', authors: [] }),
  );
  expect(await workOf({ title: 'Üks', work: 'W1' })).toBe(await workOf({ title: 'One', work: 'W1' }));
});

test('a public reply carries an ETag that saves sending it again', async () => {
  const first = await guest.fetch('/stores');
  const again = await guest.fetch('/stores', { headers: { 'if-none-match': first.headers.get('etag')! } });
  expect([first.status, again.status]).toEqual([200, 304]);
});

test('no demo ISBN could be a real book’s', async () => {
  expect(await shop.sql(`select isbn from shop.books where isbn !~ '^979[45]'`)).toEqual([]);
});
