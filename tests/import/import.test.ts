import { listAlerts } from '@bookstore/domain/api/alerts';
import { getBook } from '@bookstore/domain/api/catalogue';
import { searchBooks } from '@bookstore/domain/api/search';
import { genreNames, genres } from '@bookstore/domain/genres';
import { csvHeader, csvRows } from '@bookstore/feeds/books/write';
import { mapSubject, unmappedSubjects } from '@bookstore/staff/catalogue/subjects';
import { undoImport } from '@bookstore/staff/catalogue/undo';
import { setBook } from '@bookstore/staff/catalogue/import';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { books } from '../../packages/feeds/test/books';
import {
  described,
  description,
  message,
  price,
  product,
  supplied,
  tag,
} from '../../packages/feeds/test/onix';
import { nextIsbn } from '../support/books';
import { startTestShop } from '../support/test-shop';
import { catalogueOf } from './files';

const shop = await startTestShop();
afterAll(shop.close);
const { file, load, book, fingerprint } = catalogueOf(shop);

const shelves = (isbn: string) =>
  shop.sql(
    `select code, qty from shop.store_stock join shop.stores on stores.id = store_id
     join shop.books on books.id = book_id where isbn = $1 order by code`,
    [isbn],
  );

describe('a table', () => {
  it('adds books that can be found at once, at their prices', async () => {
    const isbn = nextIsbn();
    const report = await load([
      'isbn,title,authors,language,year,genres,format,price,old_price,stock,popularity',
      `${isbn},Tõde ja õigus I,A. H. Tammsaare,et,1926,romaanid|Klassika|Vargamäe,print,12.00,16.00,4,7`,
    ]);
    expect(report).toMatchObject({ outcome: 'applied', counts: { added: 1, changed: 0 } });

    const { items } = await shop.guest.call(searchBooks, { query: { q: 'tode ja oigus' } });
    expect(await shop.guest.call(getBook, { params: { id: items[0]!.id } })).toMatchObject({
      isbn,
      priceCents: 1200,
      discountPercent: 25,
      stockQty: 4,
      genres: ['fiction', 'classics'],
    });
    expect(await book(isbn)).toMatchObject({ subjects: ['romaanid', 'Klassika', 'Vargamäe'] });
  });

  it('joins a new edition to the work that the back office’s book began', async () => {
    const { workId } = await shop.addBook({ title: 'Sügis', authors: ['Oskar Luts'], language: 'et' });
    const isbn = nextIsbn();
    await load([
      'isbn,title,authors,language,format,price,stock',
      `${isbn},SÜGIS,Oskar Luts,et,e-raamat,5,9`,
    ]);
    expect(await book(isbn)).toMatchObject({ workId, format: 'ebook', stockQty: null });
  });

  it('changes only what it carries, and writes nothing the second time', async () => {
    const before = await shop.addBook({ priceCents: 1000, oldPriceCents: 1500, publisher: 'Tuul' });
    const delta = ['isbn,publisher,price,old_price,stock', `${before.isbn},,,,3`];
    expect((await load(delta)).changedColumns).toEqual({ old_price: 1, stock: 1 });
    expect(await book(before.isbn)).toEqual({ ...before, oldPriceCents: null, stockQty: 3 });

    const written = await fingerprint();
    expect((await load(delta)).counts).toMatchObject({ changed: 0, unchanged: 1 });
    expect(await fingerprint()).toEqual(written);
  });

  it('is followed by price history, alerts and search, as any edit is', async () => {
    const { id, isbn } = await shop.addBook({ priceCents: 2000 });
    const mari = await shop.signUp();
    await mari.fetch(`/wishlist/${id}`, { method: 'PUT' });
    await load(['isbn,title,price,old_price', `${isbn},Rehepapp,15,30`]);
    await shop.runJobs();

    expect((await mari.call(listAlerts, { query: {} })).items).toMatchObject([
      { kind: 'discount', bookId: id },
    ]);
    const { items } = await shop.guest.call(searchBooks, { query: { q: 'rehepapp' } });
    expect(items).toMatchObject([{ id, priceCents: 1500, oldPriceCents: 2000 }]);
  });

  it('fills stores’ stock by code or name, and the warehouse’s where no store is named', async () => {
    const isbn = nextIsbn();
    const rows = ['tartu,2', 'PÄRNU,5', ',40'].map((stock) => `${isbn},Kevade,9.90,${stock}`);
    await load(['isbn,title,price,store,stock', ...rows]);
    expect(await shelves(isbn)).toEqual([
      { code: 'parnu', qty: 5 },
      { code: 'tartu', qty: 2 },
    ]);
    expect(await book(isbn)).toMatchObject({ stockQty: 40 });
  });

  it('puts no e-book on a store’s shelf', async () => {
    const [known, isbn] = [(await shop.addBook({ format: 'ebook' })).isbn, nextIsbn()];
    await load([
      'isbn,title,price,format,store,stock',
      `${known},,,,tartu,2`,
      `${isbn},Suvi,5,ebook,tartu,2`,
    ]);
    expect([await shelves(known), await shelves(isbn)]).toEqual([[], []]);
  });

  it('says when the 30-day rule keeps an old price from customers', async () => {
    const [cut, uncut] = [await shop.addBook({ priceCents: 2000 }), await shop.addBook({ priceCents: 1500 })];
    const { notes } = await load(['isbn,price,old_price', `${cut.isbn},15,20`, `${uncut.isbn},15,20`]);
    expect(notes).toEqual([expect.stringContaining(`or none, for ${uncut.isbn}:`)]);
  });

  it('says when an old price is not above the price', async () => {
    const { isbn } = await shop.addBook({ priceCents: 2000 });
    const { notes } = await load(['isbn,price,old_price', `${isbn},20,15`]);
    expect(notes).toEqual([expect.stringContaining(`no old price for ${isbn}`)]);
  });

  it('is applied whole or not at all, unless told to skip its bad rows', async () => {
    const [sound, twice, other] = [await shop.addBook(), await shop.addBook(), await shop.addBook()];
    const lines = [
      'isbn;price;stock;store',
      `${sound.isbn};11,00`,
      `${twice.isbn};11,00`,
      `${twice.isbn};12,00`,
      `${nextIsbn()};11,00`,
      `${other.isbn};;1;Atlantis`,
      `${other.isbn};1.234`,
    ];
    const written = await fingerprint();
    const refused = await load(lines);
    expect(refused.outcome).toBe('invalid_rows');
    expect(refused.problems).toEqual([
      { line: 3, column: 'price', reason: expect.stringContaining('Lines 3, 4') },
      { line: 4, column: 'price', reason: expect.stringContaining('Lines 3, 4') },
      { line: 5, column: 'isbn', reason: expect.stringContaining('needs a title and a price') },
      { line: 6, column: 'store', reason: expect.stringContaining('The codes are: haapsalu') },
      { line: 7, column: 'price', reason: expect.stringContaining('two decimals') },
    ]);
    expect(await fingerprint()).toEqual(written);

    expect((await load(lines, { skipInvalid: true })).counts).toMatchObject({ changed: 1, invalid: 5 });
    expect([await book(sound.isbn), await book(twice.isbn)]).toMatchObject([{ priceCents: 1100 }, twice]);
  });

  it('is only described by a dry run', async () => {
    const { isbn, title } = await shop.addBook();
    const written = await fingerprint();
    const report = await load(['isbn,price', `${isbn},8`], { dryRun: true });
    expect(report).toMatchObject({ outcome: 'dry_run', id: null });
    expect(report.changes).toEqual([
      { isbn, title, column: 'price', store: null, before: '10.00', after: '8.00' },
    ]);
    expect(await fingerprint()).toEqual(written);
  });
});

describe('a likely slip', () => {
  it('is a price cut of over 80%, or a new book for nothing', async () => {
    const { isbn } = await shop.addBook({ priceCents: 1000 });
    const dryRun = (...lines: string[]) => load(['isbn,price,title', ...lines], { dryRun: true });
    expect((await dryRun(`${isbn},2.00`)).outcome).toBe('dry_run');
    expect((await dryRun(`${isbn},1.99`, `${nextIsbn()},0,Free`)).hazards).toEqual([
      expect.stringContaining('from 10.00 to 1.99'),
      expect.stringContaining('would cost nothing'),
    ]);
    expect((await setBook(shop.db, isbn, { priceCents: 199 })).outcome).toBe('needs_force');
    expect(await book(isbn)).toMatchObject({ priceCents: 1000 });
    await setBook(shop.db, isbn, { priceCents: 199 }, { force: true });
    expect(await book(isbn)).toMatchObject({ priceCents: 199 });
  });

  it.each(['', 'narva'])(
    'is zeroing most of the stock (store: "%s"), but not a few sold-out titles',
    async (store) => {
      const isbns = Array.from({ length: 40 }, nextIsbn);
      const stocked = (qty: number, count: number) => [
        'isbn,title,price,stock,store',
        ...isbns.slice(0, count).map((isbn) => `${isbn},Ladu,5,${qty},${store}`),
      ];
      await load(stocked(3, 40));
      expect(await load(stocked(0, 38))).toMatchObject({
        outcome: 'needs_force',
        hazards: [expect.stringContaining('38 titles')],
      });
      expect((await load(stocked(0, 5))).outcome).toBe('applied');
    },
  );
});

describe('undo', () => {
  it('puts back what the import changed, but not what was changed again', async () => {
    const before = await shop.addBook({ oldPriceCents: 1500 });
    await load([
      'isbn,title,authors,price,old_price,stock,store',
      `${before.isbn},Wrong,Nobody,7,,99,`,
      `${before.isbn},,,,,6,voru`,
    ]);
    await setBook(shop.db, before.isbn, { priceCents: 900 });

    const report = await undoImport(shop.db);
    expect(report.notes).toContainEqual(expect.stringContaining('stay as they are: 1'));
    expect(await book(before.isbn)).toEqual({ ...before, priceCents: 900 });
    expect(await shelves(before.isbn)).toEqual([{ code: 'voru', qty: 0 }]);
  });

  it('hides new books until the mended file brings them again, and works once', async () => {
    const isbn = nextIsbn();
    const { id } = await load(['isbn,title,price', `${isbn},Suvi,99`]);
    await undoImport(shop.db, id!);
    await load(['isbn,stock', `${isbn},1`]);
    expect(await book(isbn)).toMatchObject({ hidden: true });
    await expect(undoImport(shop.db, id!)).rejects.toThrow('already been undone');

    await load(['isbn,title,price', `${isbn},Suvi,29`]);
    expect(await book(isbn)).toMatchObject({ hidden: false, priceCents: 2900 });
  });
});

describe('ONIX', () => {
  const crime = tag('Subject', tag('SubjectSchemeIdentifier', '93'), tag('SubjectCode', 'FFP'));
  const full = (isbn: string) =>
    product(
      isbn,
      '03',
      described('Majakas', 'BC', crime),
      description('<p>Udu.</p>'),
      supplied(price('10', { type: '01' })),
    );

  it('adds, amends and counts what it cannot sell', async () => {
    const isbn = nextIsbn();
    const audio = product(nextIsbn(), '03', described('Hääl', 'AJ'), supplied(price('5')));
    const report = await load([
      message(full(isbn), product(isbn, '04', description('Torm.')), audio, product(nextIsbn(), '05')),
    ]);
    expect(report.counts).toMatchObject({ added: 1, passedOver: 2, invalid: 0 });
    const added = await book(isbn);
    expect(added).toMatchObject({ description: 'Torm.', priceCents: 1090, genres: ['crime'] });

    await load([message(product(isbn, '04', supplied(price('12'))))]);
    expect(await book(isbn)).toEqual({ ...added, priceCents: 1200 });
  });

  it('brings back a book that it deleted, but never one that staff hid', async () => {
    const [deleted, hiddenByStaff] = [await shop.addBook(), await shop.addBook({ hidden: true })];
    await load([message(product(deleted.isbn, '05'), product(hiddenByStaff.isbn, '05'))]);
    expect(await book(deleted.isbn)).toMatchObject({ hidden: true });

    await load([message(full(deleted.isbn), full(hiddenByStaff.isbn))]);
    expect([await book(deleted.isbn), await book(hiddenByStaff.isbn)]).toMatchObject([
      { hidden: false },
      { hidden: true },
    ]);
  });
});

describe('genres', () => {
  it('are the same in the database as in the app, and answer to their names', async () => {
    expect(await shop.sql('select shop.genre_slugs() as slugs')).toEqual([{ slugs: genres }]);
    for (const genre of genres) {
      const names = [genre, ...Object.values(genreNames[genre])];
      const found = await shop.sql('select shop.genres_of_subject(unnest($1::text[])) as found', [names]);
      expect(found).toEqual(names.map(() => ({ found: [genre] })));
    }
  });

  it.each([
    ['thema:FLC', ['science-fiction']],
    ['thema:FYT', ['fiction']],
    ['bisac:JUV037020', ['children', 'fantasy']],
    ['History - Modern (1750+)', ['history']],
    ['Art of war', []],
  ])('follow from %s, for the back office too', async (subject, expected) => {
    expect(await shop.addBook({ subjects: [subject] })).toMatchObject({ genres: expected });
  });

  it('follow a mapping that staff add or remove later', async () => {
    const { isbn } = await shop.addBook({ subjects: ['Põnevik / Põhjamaad'] });
    expect(await unmappedSubjects(shop.db, 100)).toContainEqual({ subject: 'Põnevik / Põhjamaad', books: 1 });
    await mapSubject(shop.db, 'PÕNEVIK', ['crime']);
    expect(await book(isbn)).toMatchObject({ genres: ['crime'], subjects: ['Põnevik / Põhjamaad'] });
    await mapSubject(shop.db, 'põnevik', []);
    expect(await book(isbn)).toMatchObject({ genres: [] });
  });
});

describe('the command', () => {
  it('exports what imports as no change, whoever wrote the rows', async () => {
    await load([csvHeader('standard') + csvRows(fc.sample(books, { seed: 7, numRuns: 150 }), 'standard')]);
    await shop.addBook({
      title: ' =Ja\u0308rv ',
      authors: ['A|B', ''],
      description: 'One\r\ntwo\r\n',
      publisher: '',
    });
    await shop.addBook({ format: 'ebook', priceCents: 0, genres: ['poetry'], hidden: true });
    const written = await fingerprint();

    for (const dialect of [[], ['--excel']]) {
      const { stdout } = await shop.bookstore('export', ...dialect);
      const { outcome, counts } = await load([stdout]);
      expect({ outcome, ...counts }).toMatchObject({ outcome: 'applied', added: 0, changed: 0 });
      expect(counts.unchanged).toBeGreaterThan(150);
    }
    expect(await fingerprint()).toEqual(written);
  });

  it('exports stores’ stock as a file that puts it back', async () => {
    const { isbn } = await shop.addBook();
    await load(['isbn,store,stock', `${isbn},tartu,2`, `${isbn},narva,1`]);
    const { stdout } = await shop.bookstore('export', '--stores', '--excel');
    await load(['isbn,store,stock', `${isbn},tartu,9`]);

    expect((await load([stdout])).counts).toMatchObject({ changed: 1, invalid: 0 });
    expect(await shelves(isbn)).toEqual([
      { code: 'narva', qty: 1 },
      { code: 'tartu', qty: 2 },
    ]);
  });

  it('fails with the bad rows, then imports, edits, lists and undoes', async () => {
    const { isbn } = await shop.addBook({ oldPriceCents: 1500 });
    const path = file('ISBN;Laoseis', `${isbn};4`, '9,78995E+12;1');
    expect(await shop.bookstore('import', path)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/Line 3, ISBN: .*\n.*--skip-invalid/),
    });
    expect(await shop.bookstore('import', path, '--skip-invalid')).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('0 added, 1 changed, 0 unchanged, 1 invalid.'),
    });
    await shop.bookstore('book', 'set', isbn, '--price', '8,50', '--old-price', 'none');
    await shop.bookstore('import', 'undo');
    expect(await book(isbn)).toMatchObject({ priceCents: 850, oldPriceCents: null, stockQty: 10 });

    const log = await shop.bookstore('import', 'log', '--limit', '3', '--json');
    expect(JSON.parse(log.stdout)).toMatchObject([
      { kind: 'undo' },
      { kind: 'edit', undoneAt: null },
      { kind: 'table', leftOut: 1, undoneAt: expect.any(String) },
    ]);
  });
});
