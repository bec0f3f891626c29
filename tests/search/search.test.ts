import type { RequestOf } from '@bookstore/domain/api/endpoint';
import { listAuthorBooks, listSeriesBooks, searchBooks } from '@bookstore/domain/api/search';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import type { NewBook } from '../support/books';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);

type Query = RequestOf<typeof searchBooks>['query'];
const search = (q: string, more: Query = {}) => shop.guest.call(searchBooks, { query: { q, ...more } });
const titles = async (q: string, more?: Query) => (await search(q, more)).items.map(({ title }) => title);
const add = (title: string, author: string, more: NewBook = {}) =>
  shop.addBook({ title, authors: [author], ...more });

await add('Tõde ja õigus I', 'A. H. Tammsaare', { series: 'Tõde ja õigus', seriesNumber: 1, year: 1990 });
await add('Tõde ja õigus X', 'A. H. Tammsaare', { series: 'Tõde ja õigus', seriesNumber: 10, popularity: 9 });
await add('Tõde ja õigus II', 'A. H. Tammsaare', { series: 'Tõde ja õigus', seriesNumber: 2, year: 2020 });
await add('Rehepapp', 'Andrus Kivirähk', { priceCents: 1800, subjects: ['humour'] });
await add('Rehepapp', 'Andrus Kivirähk', { format: 'ebook', priceCents: 900 });
await add('Piiririik', 'Tõnu Õnnepalu');
await add('Keisri hull', 'Jaan Kross', { popularity: 50, priceCents: 2500 });
await add('Wikmani poisid', 'Kross, Jaan', { stockQty: 0, priceCents: 700 });
await add('Kuritöö ja karistus', 'Fjodor Dostojevski');
await add('The Brothers Karamazov', 'Fyodor Dostoevsky', { language: 'en' });
await add('Преступление и наказание', 'Фёдор Достоевский', { language: 'ru' });
await add('Вишнёвый сад', 'Антон Чехов', { language: 'ru' });
await add('Мы были первыми', 'Василь Быков', { language: 'ru' });
await add('Ёлка', 'Михаил Зощенко', { language: 'ru' });
await add('Мой', 'Анна Иванова', { language: 'ru' });
await add('Мои', 'Анна Петрова', { language: 'ru' });
await add('Assassin’s Apprentice', 'Robin Hobb', { language: 'en' });
await add("Assassin's Fate", 'Robin Hobb', { language: 'en' });
await add('Eesti 1950-2000', 'Mati Laur');
await add('100% kindel', 'Mati Laur');
await add('Elmet', 'Fiona Mozley', { isbn: '9781783303502' });
await add("Voyage en l'Espagne", 'Théophile Gautier');

describe('finds the book', () => {
  test.each([
    ['as it is typed', 'keisri h', 'Keisri hull'],
    ['by title and author in any order', 'hull kross', 'Keisri hull'],
    ['with a space left out', 'keisrihull', 'Keisri hull'],
    ['with a swap', 'rehpeapp', 'Rehepapp'],
    ['with a slip in each word', 'wikmni poisit', 'Wikmani poisid'],
    ['with two slips in one word', 'rhepap', 'Rehepapp'],
    ['with two slips in one word, beside a right one', 'wukmoni poisid', 'Wikmani poisid'],
    ['with a slip while still typing', 'karamzo', 'The Brothers Karamazov'],
    ['in plain letters', 'kuritoo', 'Kuritöö ja karistus'],
    ['in capitals', 'KIVIRÄHK', 'Rehepapp'],
    ['without its accent', 'kivirahk', 'Rehepapp'],
    ['with a combining accent', 'Kivira\u0308hk', 'Rehepapp'],
    ['with a plain first letter', 'onnepalu', 'Piiririik'],
    ['with е for ё', 'елка', 'Ёлка'],
    ['with ё for е', 'прёступление', 'Преступление и наказание'],
    ['with an extra word', 'keisri hull raamat', 'Keisri hull'],
    ['with a wrong word', 'the sisters karamazov', 'The Brothers Karamazov'],
    ['with another book’s word', 'the brothers hull karamazov', 'The Brothers Karamazov'],
    ['with brackets and an edition', 'Tõde ja õigus (I), 2. trükk', 'Tõde ja õigus I'],
    ['after an elision', 'espagne', "Voyage en l'Espagne"],
    ['in Latin letters', 'prestuplenie i nakazanie', 'Преступление и наказание'],
    ['in Latin letters while typing', 'prestuplenie i nakaz', 'Преступление и наказание'],
    ['in English spelling', 'vishnyovyy sad chekhov', 'Вишнёвый сад'],
    ['in Estonian spelling', 'Tšehhov', 'Вишнёвый сад'],
    ['with õ for ы', 'mõ bõli pervõmi', 'Мы были первыми'],
    ['on an English keyboard', 'ghtcnegktybt b yfrfpfybt', 'Преступление и наказание'],
    ['on an Estonian keyboard', 'xtüjd', 'Вишнёвый сад'],
    ['on a Russian keyboard', 'курузфзз', 'Rehepapp'],
    ['by a range of years', '1950-2000', 'Eesti 1950-2000'],
  ])('%s', async (_, query, title) => {
    expect((await titles(query))[0]).toBe(title);
  });

  test.each(['978-1-78330-350-2', 'ISBN 1783303506', '9781783303502 51299'])(
    'alone by ISBN %s',
    async (isbn) => {
      expect(await titles(isbn)).toEqual(['Elmet']);
    },
  );

  test.each(["assassin's", 'assassin’s', 'assassins'])('with either apostrophe from %s', async (query) => {
    expect((await titles(query)).sort()).toEqual(["Assassin's Fate", 'Assassin’s Apprentice']);
  });

  test.each(['Dostojevski', 'Dostoevsky', 'Достоевский'])('in three spellings from %s', async (query) => {
    expect(await search(query)).toMatchObject({ items: { length: 3 }, correction: null });
  });

  test.each(['jaan kross', 'kross jaan', 'Kross, Jaan'])('by the author %s', async (query) => {
    expect(await titles(query)).toEqual(['Keisri hull', 'Wikmani poisid']);
  });
});

describe('does not confuse', () => {
  test('й with и', async () => {
    expect(await titles('мой')).toEqual(['Мой']);
  });

  test('% with a wildcard', async () => {
    expect(await titles('100%')).toEqual(['100% kindel']);
    expect(await titles('%')).toEqual([]);
  });

  test('thirteen letters with an ISBN', async () => {
    expect(await search('fffffffffffff')).toMatchObject({ items: [], correction: null });
  });
});

describe('ranks', () => {
  test('the exact title, then popular books, then those in stock', async () => {
    await add('Kevad läbi', 'Üks', { stockQty: 0 });
    await add('Kevad tuli', 'Kaks');
    await add('Kevad Tartus', 'Kolm', { popularity: 5_000_000 });
    await add('Kevad', 'Neli', { stockQty: 0 });
    expect(await titles('kevad')).toEqual(['Kevad', 'Kevad Tartus', 'Kevad tuli', 'Kevad läbi']);
  });

  test('the exact spelling first', async () => {
    await add('Sõda', 'Üks');
    await add('Soda', 'Kaks');
    expect(await titles('sõda')).toEqual(['Sõda', 'Soda']);
    expect(await titles('soda')).toEqual(['Soda', 'Sõda']);
  });

  test('by price or year when asked', async () => {
    expect(await titles('kross', { sort: 'price' })).toEqual(['Wikmani poisid', 'Keisri hull']);
    expect(await titles('kross', { sort: 'price_desc' })).toEqual(['Keisri hull', 'Wikmani poisid']);
    expect((await titles('tammsaare', { sort: 'newest' }))[0]).toBe('Tõde ja õigus II');
  });
});

test('a work is one row, in the format that passes the filters', async () => {
  expect((await search('rehepapp')).items).toMatchObject([{ format: 'print', inBothFormats: true }]);
  expect((await search('rehepapp', { format: 'ebook' })).items).toMatchObject([{ format: 'ebook' }]);
  expect((await search('rehepapp', { maxPriceCents: 1000 })).items).toMatchObject([{ format: 'ebook' }]);
});

test('filters narrow the results, and an empty list says when they are the cause', async () => {
  expect(await titles('kross', { inStock: 'true' })).toEqual(['Keisri hull']);
  expect(await titles('dostoevsky', { language: 'et' })).toEqual(['Kuritöö ja karistus']);
  expect(await titles('', { genre: 'humour' })).toEqual(['Rehepapp']);
  expect(await search('keisri hull', { language: 'ru' })).toMatchObject({ items: [], isFilteredOut: true });
  expect(await search('zvxbnf', { language: 'ru' })).toMatchObject({ items: [], isFilteredOut: false });
});

test('tells the spelling that it used, and offers one that is too far to assume', async () => {
  expect(await search('kuritoo ja karsitus')).toMatchObject({ correction: 'kuritöö ja karistus' });
  expect(await search('wukmoni poisid')).toMatchObject({ correction: 'wikmani poisid' });
  expect(await search('keisri hull raamat')).toMatchObject({ correction: 'keisri hull' });
  expect(await search('karamazzoff')).toMatchObject({ items: [], correction: 'karamazov' });
});

test('suggests authors, series and titles', async () => {
  expect((await search('tamms')).suggestions).toEqual([{ kind: 'author', text: 'A. H. Tammsaare' }]);
  expect((await search('tode ja oi')).suggestions).toEqual(
    expect.arrayContaining([
      { kind: 'series', text: 'Tõde ja õigus' },
      { kind: 'title', text: 'Tõde ja õigus II' },
    ]),
  );
});

test('suggests a well-known title before an obscure series, and three of a kind at most', async () => {
  await add('Lumekuninganna', 'H. C. Andersen', { popularity: 90_000 });
  for (const series of ['Lumelood', 'Lumemaa', 'Lumesadu', 'Lumetorm'])
    await add('Talv', series.slice(4), { series });
  const { suggestions } = await search('lume');
  expect(suggestions[0]).toEqual({ kind: 'title', text: 'Lumekuninganna' });
  expect(suggestions.map(({ kind }) => kind)).toEqual(['title', 'series', 'series', 'series']);
});

test('an author’s page has their works under either order of the name, and a series is in reading order', async () => {
  const author = await shop.guest.call(listAuthorBooks, { query: { name: 'Jaan Kross' } });
  expect(author.items.map(({ title }) => title)).toEqual(['Keisri hull', 'Wikmani poisid']);

  const query = { name: 'Tõde ja õigus', limit: 2 };
  const first = await shop.guest.call(listSeriesBooks, { query });
  const rest = await shop.guest.call(listSeriesBooks, { query: { ...query, cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items].map(({ seriesNumber }) => seriesNumber)).toEqual([1, 2, 10]);
  expect(rest.nextCursor).toBeNull();
});

test.each(['Fjodor Dostojevski', 'Dostoevsky, Fyodor', 'Фёдор Достоевский'])(
  'the page of %s has the works under all three spellings',
  async (name) => {
    expect((await shop.guest.call(listAuthorBooks, { query: { name } })).items).toHaveLength(3);
  },
);

test('namesakes in Latin letters keep their own pages', async () => {
  await add('Talvesota', 'Matti Laur');
  const { items } = await shop.guest.call(listAuthorBooks, { query: { name: 'Matti Laur' } });
  expect(items.map(({ title }) => title)).toEqual(['Talvesota']);
});

test('follows the back office’s edits as they commit, and leaves its rows alone for price and stock', async () => {
  const { id } = await add('Nipernaadi', 'August Gailit');
  const edit = (change: NewBook) => shop.db.updateTable('books').set(change).where('id', '=', id).execute();
  const rowVersion = () => shop.sql('select xmin::text from shop.search_rows where book_id = $1', [id]);

  const before = await rowVersion();
  await edit({ priceCents: 500, stockQty: 1 });
  expect(await rowVersion()).toEqual(before);
  expect((await search('nipernaadi')).items).toMatchObject([{ priceCents: 500, stockQty: 1 }]);

  await edit({ title: 'Ekke Moor' });
  expect(await search('nipernaadi')).toMatchObject({ items: [], correction: null });
  await edit({ hidden: true });
  expect(await titles('ekke moor')).toEqual([]);
  await edit({ hidden: false });
  expect(await titles('ekke moor')).toEqual(['Ekke Moor']);
});

test('refuses a query past 200 characters', async () => {
  await search('ä'.repeat(200));
  expect(await shop.guest.refusal(searchBooks, { query: { q: 'ä'.repeat(201) } })).toMatchObject({
    code: 'query_too_long',
  });
});

test('no text makes an error, as a book or as a query', async () => {
  const pieces = fc.constantFrom(
    ...'\'\\&|!:*(){}",%_#@ \0\nxõёﷺ',
    'kross',
    'ja',
    'x'.repeat(60),
    'щ'.repeat(45),
  );
  const text = fc.string({
    unit: fc.oneof(pieces, fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(text, async (raw) => {
      const storable = `z${raw.replaceAll('\0', '')}`.repeat(9);
      await add(storable, storable, { series: storable });
      await search([...raw].slice(0, 200).join(''));
      await shop.guest.call(listAuthorBooks, { query: { name: [...storable].slice(0, 400).join('') } });
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe('among thousands of matches', () => {
  test('a rare filter still finds its book', async () => {
    await shop.sql(`
      insert into shop.books (isbn, title, language, price_cents, stock_qty, popularity)
      select '9793' || lpad(n::text, 9, '0'), 'Lugu ' || n, 'et', 2000, 0, n from generate_series(1, 7000) as n
    `);
    await add('Väike lugu', 'Keegi', {
      language: 'fi',
      format: 'ebook',
      priceCents: 5,
      subjects: ['poetry'],
    });
    const filters: Query[] = [
      { language: 'fi' },
      { format: 'ebook' },
      { genre: 'poetry' },
      { maxPriceCents: 999 },
      { inStock: 'true' },
    ];
    for (const filter of filters) expect(await titles('lugu', filter)).toEqual(['Väike lugu']);

    await add('Suur lugupidamine', 'Keegi', { language: 'lv' });
    expect(await titles('lugu', { language: 'lv' })).toEqual(['Suur lugupidamine']);
  });

  test('a filter that few of them pass fills every page, with each book once', async () => {
    await shop.sql(`
      insert into shop.books (isbn, title, language, price_cents, stock_qty)
      select '9792' || lpad(n::text, 9, '0'), 'Vana laul ' || n, 'en', 1000 + n % 40, 1 from generate_series(1, 4000) as n
    `);
    const query = { minPriceCents: 1000, maxPriceCents: 1010, language: 'en', limit: 35 };
    const first = await search('laul', query);
    const items = [...first.items, ...(await search('laul', { ...query, cursor: first.nextCursor! })).items];
    expect(new Set(items.map(({ id }) => id)).size).toBe(70);
    expect(items.filter(({ priceCents }) => priceCents > 1010)).toEqual([]);
  });

  test('a best-known book is found though the index gave only some, and a phrase pages past its titles', async () => {
    await shop.sql(`
      insert into shop.books (isbn, title, language, price_cents, popularity)
      select '9791' || lpad(n::text, 9, '0'), case when n <= 40 then 'Üks kord ammu ' else 'Ammu, kord üks ' end || n,
        'et', 2000, case when n = 1000 then 900000 else 0 end
      from generate_series(1, 1000) as n
    `);
    expect((await titles('kord'))[0]).toBe('Ammu, kord üks 1000');

    const first = await search('üks kord ammu', { limit: 35 });
    const second = await search('üks kord ammu', { limit: 35, cursor: first.nextCursor! });
    const found = [...first.items, ...second.items].map(({ title }) => title);
    expect(found.slice(0, 30).filter((title) => !title.startsWith('Üks kord ammu'))).toEqual([]);
    expect(found).toContain('Ammu, kord üks 1000');
    expect(new Set(found).size).toBe(70);
  });

  test('an order by price says when it covers only some of them', async () => {
    expect(await search('lugu', { sort: 'price' })).toMatchObject({ isSortedInPart: true });
    expect(await search('kross', { sort: 'price' })).toMatchObject({ isSortedInPart: false });
    expect(await search('lugu')).toMatchObject({ isSortedInPart: false });
  });

  test('the most popular come first, and pages never repeat a book', async () => {
    const seen: string[] = [];
    let cursor: string | undefined;
    while (seen.length < 400) {
      const page = await search('lugu', { limit: 35, cursor });
      seen.push(...page.items.map(({ title }) => title));
      expect(page.items).toHaveLength(35);
      cursor = page.nextCursor!;
    }
    expect(seen[0]).toBe('Lugu 7000');
    expect(new Set(seen).size).toBe(seen.length);
  });
});
