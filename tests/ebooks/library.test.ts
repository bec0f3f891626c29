import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getBook } from '@bookstore/domain/api/catalogue';
import { downloadBook, downloadSample, getLibrary } from '@bookstore/domain/api/library';
import { openEpub } from '@bookstore/feeds/epub/open';
import { readTiers } from '@bookstore/feeds/tiers';
import { allowSample, attachEpub, ebooksWithoutFile } from '@bookstore/staff/ebooks/attach';
import { grantBook, revokeGift } from '@bookstore/staff/ebooks/customers';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { aNovel, unpack } from './novel';
import { addEbook, ownedIds } from './shelf';

const shop = await startTestShop({ size: 'small' });
afterAll(shop.close);

function write(name: string, content: string | Buffer): string {
  writeFileSync(join(shop.folder, name), content);
  return join(shop.folder, name);
}

async function fetchFile(link: { url: string; md5: string; sizeBytes: number }): Promise<Buffer> {
  const bytes = Buffer.from(await (await fetch(link.url)).arrayBuffer());
  expect(link).toMatchObject({ md5: createHash('md5').update(bytes).digest('hex'), sizeBytes: bytes.length });
  return bytes;
}

test('only an owner gets the link, which lasts 15 minutes and opens only that file', async () => {
  const epub = await aNovel();
  const [book, mari, jaan] = await Promise.all([addEbook(shop, {}, epub), shop.signUp(), shop.signUp()]);
  const params = { bookId: book.id };
  expect(await shop.bookstore('ebooks', 'grant', book.isbn, mari.email.toUpperCase())).toMatchObject({
    code: 0,
  });

  const link = await mari.call(downloadBook, { params });
  expect(await fetchFile(link)).toEqual(epub);
  expect(new URL(link.url).searchParams.get('X-Goog-Expires')).toBe('900');
  expect(await jaan.refusal(downloadBook, { params })).toMatchObject({ code: 'not_owned', status: 403 });
  expect(await shop.guest.refusal(downloadBook, { params })).toMatchObject({ code: 'not_signed_in' });
  expect(await jaan.sql('select from shop.entitlements')).toEqual([]);
  await expect(
    jaan.sql('insert into shop.entitlements (customer_id, book_id) values ($1, $2)', [jaan.id, book.id]),
  ).rejects.toThrow('permission denied');

  const sample = await shop.guest.call(downloadSample, { params });
  expect((await fetch(link.url.split('?')[0] + new URL(sample.url).search)).status).toBe(403);

  await revokeGift(shop.db, book.isbn, mari.email);
  expect(await mari.refusal(downloadBook, { params })).toMatchObject({ code: 'not_owned' });
});

test('a hidden e-book stays with its owner and loses its sample', async () => {
  const [book, mari] = await Promise.all([addEbook(shop), shop.signUp()]);
  await grantBook(shop.db, book.isbn, mari.email);
  await shop.sql('update shop.books set hidden = true where id = $1', [book.id]);

  expect(await ownedIds(mari)).toEqual([book.id]);
  await fetchFile(await mari.call(downloadBook, { params: { bookId: book.id } }));
  expect(await shop.guest.refusal(downloadSample, { params: { bookId: book.id } })).toMatchObject({
    code: 'not_found',
  });
});

test('anyone reads the opening tenth until staff turn it off, and a new file does not turn it back on', async () => {
  const book = await addEbook(shop);
  const params = { bookId: book.id };
  const sample = await shop.guest.call(downloadSample, { params });
  expect(sample.sampleShare).toBeCloseTo(0.1);
  expect(
    new Set(
      Object.values(unpack(await fetchFile(sample)))
        .join()
        .match(/word\dx/g),
    ),
  ).toEqual(new Set(['word0x']));

  await allowSample(shop.db, book.isbn, false);
  await attachEpub(shop.api, book.isbn, write('second.epub', await aNovel('second edition')));
  expect(await shop.guest.refusal(downloadSample, { params })).toMatchObject({ code: 'not_found' });
  expect((await shop.guest.call(getBook, { params: { id: book.id } })).ebook).toEqual({
    productId: 'ebook_0599',
    hasSample: false,
  });
});

test('a refused file leaves the book as it was, and a good one reaches its owners', async () => {
  const [book, mari] = await Promise.all([addEbook(shop), shop.signUp()]);
  await grantBook(shop.db, book.isbn, mari.email);
  const fileNow = async () => (await mari.call(getLibrary)).items[0]!.file;
  const first = await fileNow();

  const refusal = await shop.bookstore(
    'ebooks',
    'attach',
    write(`${book.isbn}.epub`, (await aNovel()).subarray(0, 500)),
  );
  expect(refusal).toMatchObject({ code: 1, stderr: expect.stringContaining('cut short or damaged') });
  expect(await fileNow()).toEqual(first);

  await attachEpub(shop.api, book.isbn, write('mended.epub', await aNovel('mended')));
  expect(await fileNow()).not.toEqual(first);
});

test('a folder is matched by ISBN, and a second run does only what is left', async () => {
  const [good, broken, printed] = await Promise.all([
    shop.addBook({ format: 'ebook' }),
    shop.addBook({ format: 'ebook' }),
    shop.addBook(),
  ]);
  mkdirSync(join(shop.folder, 'batch'));
  write(`batch/Kevade_${good.isbn}.epub`, await aNovel());
  write(`batch/${broken.isbn}.epub`, 'not a book');
  write(`batch/${printed.isbn}.epub`, await aNovel());
  const attach = async () =>
    JSON.parse((await shop.bookstore('ebooks', 'attach', join(shop.folder, 'batch'), '--json')).stdout);

  const first = await attach();
  expect(first).toMatchObject({ uploaded: 1, unchanged: 0 });
  expect(first.refused).toEqual([
    { file: `${broken.isbn}.epub`, reason: 'The file is not an EPUB.' },
    { file: `${printed.isbn}.epub`, reason: expect.stringContaining('is a printed book') },
  ]);
  expect(await ebooksWithoutFile(shop.db)).toEqual([{ isbn: broken.isbn, title: broken.title }]);

  write(`batch/${broken.isbn}.epub`, await aNovel());
  expect(await attach()).toMatchObject({ uploaded: 1, unchanged: 1 });
});

test('the demo’s e-books and samples pass the checks that staff’s files do', async () => {
  const mari = await shop.signUp();
  const books = await shop.sql<{ id: string; isbn: string }>(
    'select id, isbn from shop.books join shop.entitlements on book_id = id where isbn like $1',
    ['9795%'],
  );
  expect(books).toHaveLength(3);
  for (const { id: bookId, isbn } of books) {
    await grantBook(shop.db, isbn, mari.email);
    const whole = await openEpub(await fetchFile(await mari.call(downloadBook, { params: { bookId } })));
    const sample = await openEpub(await fetchFile(await mari.call(downloadSample, { params: { bookId } })));
    expect([whole.spine.length, sample.spine.length]).toEqual([6, 2]);
  }
});

test('new tiers reprice the e-books and are written out for both stores', async () => {
  const book = await addEbook(shop, { priceCents: 799 });
  const out = join(shop.folder, 'lists');
  const loaded = await shop.bookstore(
    'tiers',
    write('tiers.csv', 'price;product_id\n2,49;\n6,99 €;tier.b\n9,99;\n'),
    '--out',
    out,
  );

  expect(loaded).toMatchObject({ code: 0 });
  expect(await shop.guest.call(getBook, { params: { id: book.id } })).toMatchObject({
    priceCents: 699,
    ebook: { productId: 'tier.b' },
  });
  expect(readFileSync(join(out, 'app-store-products.csv'), 'utf8')).toContain(
    'ebook_0249,E-book 2.49,Consumable,2.49',
  );
  expect(readFileSync(join(out, 'google-play-products.csv'), 'utf8')).toMatch(
    /^tier\.b,published,.*,EE; 6990000$/m,
  );
});

test.each([
  ['price\n', /no tiers|no rows/i],
  ['price\n0\n', /not a price/],
  ['price\n1.99\n1.99\n', /Line 3 repeats/],
  ['price,product_id\n1.99,Tier One\n', /small letters/],
])('a tier file %j is refused', async (content, message) => {
  await expect(readTiers(write('bad.csv', content))).rejects.toThrow(message);
});
