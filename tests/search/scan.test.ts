import { lookUpIsbn } from '@bookstore/domain/api/scan';
import { afterAll, afterEach, expect, test } from 'vitest';

import { nextIsbn } from '../support/books';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);

const google = shop.standIns.googleBooks;
const lookUp = (code: string) => shop.guest.call(lookUpIsbn, { params: { code } });
const refusal = (code: string) => shop.guest.refusal(lookUpIsbn, { params: { code } });
const listing = (...isbns: string[]) => isbns.map((identifier) => ({ type: 'ISBN', identifier }));

function known(...volumes: object[]): string {
  const isbn = nextIsbn();
  google.volumes.set(isbn, volumes);
  return isbn;
}

afterEach(() => {
  google.asked.length = 0;
  google.refuseWith(null);
  shop.faults.googleBooks = null;
});

test.each([
  ['9788072037179', ['80-7203-717-X', '807203717x']],
  ['9782253002697', ['2253002690']],
  ['9787309044621', ['7309044622']],
  ['9789791234566', ['9791234566']],
  ['9798833029008', ['9798833029008']],
  ['9791023500257', ['9791023500257', '9791023500257 51299', '979102350025751299']],
])('%s is found in every form that it is printed in', async (isbn, codes) => {
  const { id } = await shop.addBook({ isbn, priceCents: 1295 });
  for (const code of codes) expect(await lookUp(code)).toMatchObject({ book: { id, priceCents: 1295 } });
  expect(google.asked).toEqual([]);
});

test.each([
  '9780000000001',
  '487311336X',
  '51299',
  '884912129741',
  '0884912129741',
  '9790041811529',
  '9771234567003',
  'x'.repeat(500),
])('%.20s is not a book barcode, and Google is not asked', async (code) => {
  expect(await refusal(code)).toMatchObject({ status: 422, code: 'not_a_book_barcode' });
  expect(google.asked).toEqual([]);
});

test('an unknown book comes from Google once, with our editions of that title by that author', async () => {
  const ours = await shop.addBook({ title: 'Idioot: romaan', authors: ['Fjodor Dostojevski'] });
  await shop.addBook({ title: 'Idioot', authors: ['Elif Batuman'] });
  const isbn = known({
    title: 'Idioot',
    authors: ['Fyodor Dostoevsky'],
    publishedDate: '2021-03',
    imageLinks: { thumbnail: 'http://books.example/cover' },
  });

  const reply = await lookUp(isbn);
  expect(reply).toMatchObject({
    outside: { isbn, title: 'Idioot', year: 2021, coverUrl: 'https://books.example/cover' },
    editions: [{ id: ours.id }],
  });
  expect(await lookUp(isbn)).toEqual(reply);
  expect(google.asked).toEqual([isbn]);
});

test('a record with only a title is enough', async () => {
  const isbn = known({ title: 'Nimetu' });
  expect(await lookUp(isbn)).toEqual({
    outside: { isbn, title: 'Nimetu', authors: [], year: null, coverUrl: null },
    editions: [],
  });
});

test('another book in Google’s answer is passed over', async () => {
  const other = { title: 'Other', industryIdentifiers: listing('9780140013993') };
  google.volumes.set('9780441014989', [
    other,
    { title: 'Right', industryIdentifiers: listing('0441014984') },
  ]);
  expect(await lookUp('9780441014989')).toMatchObject({ outside: { title: 'Right' } });
  expect(await refusal(known(other))).toMatchObject({ code: 'book_not_found' });
});

test('a miss is remembered, but never hides a book that we then stock', async () => {
  const isbn = nextIsbn();
  expect(await refusal(isbn)).toMatchObject({ status: 404, code: 'book_not_found' });
  await refusal(isbn);
  expect(google.asked).toEqual([isbn]);

  await shop.addBook({ isbn });
  expect(await lookUp(isbn)).toMatchObject({ book: { isbn } });
});

test('a hidden book is not offered for sale', async () => {
  const isbn = known({ title: 'Peidetud' });
  await shop.addBook({ isbn, title: 'Peidetud', hidden: true });
  expect(await lookUp(isbn)).toMatchObject({ outside: { isbn }, editions: [] });
});

test.each([
  ['a spent quota', () => google.refuseWith(429)],
  ['a refused key', () => google.refuseWith(403)],
  ['an outage', () => (shop.faults.googleBooks = { kind: 'down' })],
  ['nonsense', () => (shop.faults.googleBooks = { kind: 'nonsense' })],
])('%s means try later, never not found', async (_, fail) => {
  const isbn = known({ title: 'Hiljem' });
  fail();
  expect(await refusal(isbn)).toMatchObject({ status: 503, code: 'try_later' });

  google.refuseWith(null);
  shop.faults.googleBooks = null;
  expect(await lookUp(isbn)).toMatchObject({ outside: { title: 'Hiljem' } });
});

test('an expired answer is shown while Google is down', async () => {
  const isbn = known({ title: 'Vana' });
  await lookUp(isbn);
  await shop.sql('update shop.outside_books set expires_at = now()');
  google.refuseWith(429);
  expect(await lookUp(isbn)).toMatchObject({ outside: { title: 'Vana' } });
});

test('one caller cannot spend the day’s calls', async () => {
  const mari = await shop.signUp();
  const codes = Array.from({ length: 61 }, nextIsbn);
  const refusals = await Promise.all(codes.map((code) => mari.refusal(lookUpIsbn, { params: { code } })));
  expect(refusals.filter(({ code }) => code === 'try_later')).toHaveLength(1);
  expect(google.asked).toHaveLength(60);
  expect(await refusal(nextIsbn())).toMatchObject({ code: 'book_not_found' });
});
