import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBook } from '@bookstore/domain/api/catalogue';
import { getHome } from '@bookstore/domain/api/home';
import { getDiscover } from '@bookstore/domain/api/lists';
import { getArticle, listNews } from '@bookstore/domain/api/news';
import { listStores } from '@bookstore/domain/api/stores';
import { afterAll, expect, test } from 'vitest';

import { nextIsbn } from '../support/books';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);
const { guest } = shop;

function file(name, text) {
  writeFileSync(join(shop.folder, name), text);
  return join(shop.folder, name);
}

async function json(...args) {
  const { code, stdout, stderr } = await shop.bookstore(...args, '--json');
  expect(code, stderr).toBe(0);
  return JSON.parse(stdout);
}

test('files with one name become one article, and a bad file stops them all', async () => {
  const [first, second] = [await shop.addBook(), await shop.addBook()];
  const estonian = file(
    'talv.et.md',
    `\ufeff---\r\ntitle: 1984\r\nbooks: ${second.isbn}, ${first.isbn}\r\n---\r\n**Tere**\r\n`,
  );
  const english = file(
    'talv.en.md',
    '---\nTitle: Winter\nimage:\nbooks:\nkind: review\npublish: 01.07.2020 9:30\n---\nHello',
  );
  const unknown = nextIsbn();

  const refused = await shop.bookstore(
    'news',
    'publish',
    estonian,
    file('bad.md', `---\ntitle: X\nbooks: ${unknown}\n---\nX`),
  );
  expect(refused.stderr).toContain(`bad.md: Not in the catalogue: ${unknown}`);
  expect((await guest.call(listNews, { query: {} })).items).toEqual([]);

  const [{ id }] = await json('news', 'publish', estonian, english);
  const article = await guest.call(getArticle, { params: { id } });
  expect(article).toMatchObject({
    kind: 'review',
    title: { et: '1984', en: 'Winter' },
    bodyMd: { et: '**Tere**', en: 'Hello' },
    books: [{ id: second.id }, { id: first.id }],
  });
  expect(new Date(article.publishedAt).toISOString()).toBe('2020-07-01T06:30:00.000Z');

  await json('news', 'remove', 'talv');
  expect(await guest.refusal(getArticle, { params: { id } })).toMatchObject({ code: 'not_found' });
});

test('a list is published in the file’s order', async () => {
  const [first, second] = [await shop.addBook(), await shop.addBook()];
  await json(
    'lists',
    'publish',
    file('best.ru.md', `---\ntitle: Лучшее\nbooks:\n  - ${second.isbn}\n  - ${first.isbn}\n---\n`),
  );
  expect((await guest.call(getDiscover, { query: {} })).lists).toMatchObject([
    { title: { ru: 'Лучшее' }, description: null, books: [{ id: second.id }, { id: first.id }] },
  ]);
});

test('an offer is previewed with the percentages that customers get, then made, then ended', async () => {
  const plain = await shop.addBook({ priceCents: 2000, publisher: 'Sõnavara', popularity: 2 });
  const raised = await shop.addBook({ priceCents: 1600, publisher: 'Sõnavara', popularity: 1 });
  await shop.addBook({ publisher: 'Teine' });
  await shop.sql('update shop.books set price_cents = 2000 where id = $1', [raised.id]);
  const create = 'offers create kevad --percent 30 --until 2999-01-01 --publisher sonavara --et Kevad'.split(
    ' ',
  );
  const priceOf = async ({ id }) => (await guest.call(getBook, { params: { id } })).priceCents;

  const preview = await json(...create, '--dry-run');
  expect(preview).toMatchObject([
    { isbn: plain.isbn, priceCents: 1400, discountPercent: 30 },
    { isbn: raised.isbn, priceCents: 1400, oldPriceCents: 1600, discountPercent: 13 },
  ]);
  expect(await priceOf(plain)).toBe(2000);

  expect(await json(...create)).toEqual(preview);
  const [offer] = (await guest.call(getHome, { query: {} })).offers;
  expect(offer!.books.map((book) => book.discountPercent)).toEqual([30, 13]);
  expect(new Date(offer!.endsAt).toISOString()).toBe('2999-01-01T22:00:00.000Z');

  await json('offers', 'end', 'kevad');
  expect(await priceOf(plain)).toBe(2000);
  expect((await guest.call(getHome, { query: {} })).offers).toEqual([]);
});

test('an offer takes its books from a file, narrowed by genre', async () => {
  const crime = await shop.addBook({ subjects: ['crime'] });
  const other = await shop.addBook({ subjects: ['poetry'] });
  await shop.addBook({ subjects: ['crime'] });
  const path = file('offer.csv', `Pealkiri;ISBN\nA;${other.isbn}\nB;${crime.isbn}\n`);
  const args =
    'offers create later --percent 50 --from 2998-01-01 --until 2998-01-02 --genre crime --en Later'.split(
      ' ',
    );
  expect(await json(...args, '--file', path)).toMatchObject([{ isbn: crime.isbn, priceCents: 500 }]);
});

test('stores come from a spreadsheet, with a holiday of their own', async () => {
  const rows =
    'Kood;Nimi;Linn;Aadress;Lat;Lng;Mon;Tue;Wed;Thu;Fri;Sat;Sun\nelva;Elva;Elva;Kesk 1;58,22;26,42;9.30–18;-;-;-;-;10-14;suletud';
  await json('stores', 'load', file('stores.csv', rows));
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  await json('stores', 'holiday', date, 'closed', 'Elva');
  expect((await shop.bookstore('stores', 'holiday', '2020-06-24', 'closed')).stderr).toContain('in the past');

  const elva = (await guest.call(listStores)).items.find((store) => store.name === 'Elva');
  expect(elva).toMatchObject({ lat: 58.22, lng: 26.42, holidays: [{ date, open: null, close: null }] });
  expect(elva!.hours).toEqual([
    { day: 1, open: '09:30', close: '18:00' },
    { day: 6, open: '10:00', close: '14:00' },
  ]);
});

test('a store’s code may be typed in any case, and its position not the wrong way round', async () => {
  const tartuAt = (position) =>
    file(
      'tartu.csv',
      `Kood;Nimi;Linn;Aadress;Lat;Lng;E;T;K;N;R;L;P\nTARTU;Uus;Tartu;Küüni 1;${position};10-18;-;-;-;-;-;-`,
    );
  expect(await shop.bookstore('stores', 'load', tartuAt('26,72;58,38'))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Line 2: the latitude and the longitude'),
  });
  const stores = await json('stores', 'load', tartuAt('58,38;26,72'));
  expect(stores.filter(({ code }) => /tartu/i.test(code))).toMatchObject([{ code: 'tartu', name: 'Uus' }]);
});
