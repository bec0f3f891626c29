import { updateProfile } from '@bookstore/domain/api/account';
import { getBook } from '@bookstore/domain/api/catalogue';
import { sendFeedback } from '@bookstore/domain/api/feedback';
import {
  blockAuthor,
  deleteReview,
  getMyReviews,
  listReviews,
  reportReview,
  unblockAuthor,
  writeReview,
} from '@bookstore/domain/api/reviews';
import { characterCount } from '@bookstore/domain/characters';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import type { BookRow } from '../support/books';
import { type Customer, startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);
const [mari, jaan] = [await shop.signUp({ displayName: 'Mari' }), await shop.signUp({ displayName: 'Jaan' })];

const FAMILY = '👨‍👩‍👧‍👦';
const input = (book: BookRow, stars = 4, text = 'A fine, warm story!!') => ({
  params: { bookId: book.id },
  body: { stars, text },
});
const details = (book: BookRow) => shop.guest.call(getBook, { params: { id: book.id } });
const setStatus = (id: string, status: string) =>
  shop.sql('update shop.reviews set status = $2 where id = $1', [id, status]);

async function published(author: Customer, book: BookRow, stars = 4) {
  const review = await author.call(writeReview, input(book, stars));
  await setStatus(review.id, 'published');
  return review;
}

describe('moderation', () => {
  test('a pending review shows to its author only, and counts once it is published', async () => {
    const book = await shop.addBook();
    const review = await mari.call(writeReview, input(book));
    expect((await mari.call(getMyReviews)).items).toContainEqual({ ...review, status: 'pending' });
    expect((await jaan.call(getMyReviews)).items).toEqual([]);
    expect(await details(book)).toMatchObject({ ratingAvg: null, reviews: [] });
    const listed = () => jaan.call(listReviews, { params: { bookId: book.id }, query: {} });
    expect(await listed()).toMatchObject({
      items: [],
      book: { ratingAvg: null, ratingCount: 0, starCounts: [0, 0, 0, 0, 0] },
    });

    await setStatus(review.id, 'published');
    await published(jaan, book, 5);
    const rating = { ratingAvg: 4.5, ratingCount: 2, starCounts: [0, 0, 0, 1, 1] };
    expect(await details(book)).toMatchObject({
      ...rating,
      reviews: [{ authorName: 'Jaan' }, { authorName: 'Mari' }],
    });
    expect((await listed()).book).toEqual({ id: book.id, workId: book.workId, title: book.title, ...rating });

    await shop.sql('update shop.books set hidden = true where id = $1', [book.id]);
    expect(await listed()).toEqual({ items: [], nextCursor: null, book: null });
  });

  test('a second review, of any edition, replaces the first and is pending again', async () => {
    const [print, ebook] = [
      await shop.addBook({ work: 'kevade' }),
      await shop.addBook({ work: 'kevade', format: 'ebook' }),
    ];
    const first = await published(mari, print);
    expect(await details(ebook)).toMatchObject({ ratingCount: 1 });

    expect(await mari.call(writeReview, input(ebook, 1))).toMatchObject({
      id: first.id,
      stars: 1,
      status: 'pending',
    });
    expect(await details(print)).toMatchObject({ ratingCount: 0, ratingAvg: null });
  });

  test('an editor’s own correction leaves it published, and deleting takes it out of the rating', async () => {
    const book = await shop.addBook();
    const { id } = await published(mari, book);
    await shop.sql(`update shop.reviews set text = 'A fine, warm story.' where id = $1`, [id]);
    expect(await jaan.refusal(deleteReview, { params: { id } })).toMatchObject({ code: 'not_found' });
    expect(await details(book)).toMatchObject({ ratingCount: 1 });

    await mari.call(deleteReview, { params: { id } });
    expect(await details(book)).toMatchObject({ ratingCount: 0 });
  });

  test('neither a request nor the customer’s own role can publish, mark as bought or rate', async () => {
    const book = await shop.addBook();
    const { params, body } = input(book);
    const reply = await mari.send(writeReview, {
      params,
      body: { ...body, status: 'published', isBought: true },
    });
    expect(await reply.json()).toMatchObject({ status: 'pending', isBought: false });

    for (const statement of [
      `update shop.reviews set status = 'published'`,
      'update shop.reviews set is_bought = true',
      `insert into shop.reviews (customer_id, book_id, stars, text, status) values ('${mari.id}', '${book.id}', 5, 'Ten letters', 'published')`,
      `update shop.work_ratings set star_counts = '{0,0,0,0,9}'`,
    ]) {
      await expect(mari.sql(statement)).rejects.toThrow('permission denied');
    }
  });

  test('ratings stay right when many reviews are published at once', async () => {
    const book = await shop.addBook();
    const reviews = await shop.sql<{ id: string }>(
      `insert into shop.reviews (book_id, stars, text) select $1, n % 5 + 1, 'Ten letters' from generate_series(1, 10) n returning id`,
      [book.id],
    );
    await Promise.all(reviews.map(({ id }) => setStatus(id, 'published')));
    expect(await details(book)).toMatchObject({ ratingAvg: 3, starCounts: [2, 2, 2, 2, 2] });
  });

  test('staff publish only the text that they have read', async () => {
    const book = await shop.addBook({ title: 'Moderated' });
    const numberOf = async () => {
      const { stdout } = await shop.bookstore('reviews', 'list', '--json');
      return String(JSON.parse(stdout).find(({ title }: BookRow) => title === 'Moderated').number);
    };
    await mari.call(writeReview, input(book));
    const read = await numberOf();
    await mari.call(writeReview, input(book, 1, 'Swapped for something else'));

    expect(await shop.bookstore('reviews', 'publish', read)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Nothing was changed'),
    });
    expect(await shop.bookstore('reviews', 'publish', await numberOf())).toMatchObject({ code: 0 });
    expect(await details(book)).toMatchObject({ ratingAvg: 1 });
  });
});

describe('length', () => {
  test.each([
    ['five letters', 'Great', false],
    ['nine letters inside spaces', '   123456789   ', false],
    ['nine emoji', FAMILY.repeat(9), false],
    ['ten flags', '🇪🇪'.repeat(10), true],
    ['2,000 families', FAMILY.repeat(2000), true],
    ['2,000 decomposed letters', 'o\u0303'.repeat(2000), true],
    ['2,001 letters', 'a'.repeat(2001), false],
  ])('%s', async (_, text, isAccepted) => {
    const reply = await jaan.send(writeReview, input(await shop.addBook(), 3, text));
    expect(reply.status).toBe(isAccepted ? 200 : 422);
  });

  test('the app and the database count every text alike', async () => {
    const awkward = fc.constantFrom('\r', '\n', '\u200d', '\ufe0f', '🇪', '🏽', '❤', '👩', 'a');
    const texts = fc.sample(
      fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })) }),
      { seed: 6, numRuns: 2000 },
    );
    const everyBlock = Array.from({ length: 0xe02 }, (_, block) =>
      Array.from({ length: 256 }, (_, offset) => String.fromCodePoint(block * 256 + offset)).join(''),
    );
    const storable = [...texts, ...everyBlock].map((text) => text.replace(/[\0\p{Surrogate}]/gu, ''));

    const counts = await shop.sql<{ count: number }>(
      'select shop.character_count(unnest($1::text[])) as count',
      [storable],
    );
    expect(counts.map(({ count }) => count)).toEqual(storable.map(characterCount));
  });
});

test('reviews page without gaps, also by stars, when all were written at one instant', async () => {
  const book = await shop.addBook();
  await shop.sql(
    `insert into shop.reviews (book_id, stars, text, status) select $1, n % 2 + 4, 'Review no. ' || n, 'published' from generate_series(1, 14) n`,
    [book.id],
  );
  const readAll = async (stars?: number) => {
    const texts: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await shop.guest.call(listReviews, {
        params: { bookId: book.id },
        query: { limit: 3, cursor, stars },
      });
      texts.push(...page.items.map((review) => review.text));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return [texts.length, new Set(texts).size];
  };
  expect([await readAll(), await readAll(5)]).toEqual([
    [14, 14],
    [7, 7],
  ]);
});

test('a report reaches staff once, and their decision settles it', async () => {
  const book = await shop.addBook({ title: 'Reported' });
  const pending = await mari.call(writeReview, input(book));
  const report = { params: { id: pending.id }, body: { reason: 'spam' as const } };
  expect(await jaan.refusal(reportReview, report)).toMatchObject({ code: 'not_found' });

  await setStatus(pending.id, 'published');
  await jaan.call(reportReview, report);
  await jaan.call(reportReview, report);
  expect((await jaan.call(getMyReviews)).reportedIds).toEqual([pending.id]);

  const reports = async () => JSON.parse((await shop.bookstore('reviews', 'reported', '--json')).stdout);
  const [reported] = await reports();
  expect(reported).toMatchObject({ title: 'Reported', reasons: ['spam'] });
  await shop.bookstore('reviews', 'reject', String(reported.number));
  expect([await reports(), (await details(book)).reviews]).toEqual([[], []]);
});

test('staff read a new name before it is published', async () => {
  const [author, book] = [await shop.signUp({ displayName: 'Liis' }), await shop.addBook()];
  const rename = (displayName: string) => author.call(updateProfile, { body: { displayName } });
  const { id } = await published(author, book);
  const rejected = await author.call(writeReview, input(await shop.addBook()));
  await setStatus(rejected.id, 'rejected');
  const row = (of: string) =>
    shop.db.selectFrom('reviews').select(['number', 'status']).where('id', '=', of).executeTakeFirstOrThrow();

  await rename('Liis L');
  const read = await row(id);
  await rename('Cheap pills');
  expect(await details(book)).toMatchObject({ ratingCount: 0, reviews: [] });
  expect((await row(id)).number).not.toBe(read.number);
  expect((await row(rejected.id)).status).toBe('rejected');
  expect((await shop.bookstore('reviews', 'list')).stdout).toContain('Cheap pills');

  await setStatus(id, 'published');
  expect((await details(book)).reviews).toMatchObject([{ id, authorName: 'Cheap pills' }]);
});

test('a block follows the author through a change of name, and never shows their id', async () => {
  const [author, book] = [await shop.signUp({ displayName: 'Troll' }), await shop.addBook()];
  const { id } = await published(author, book);
  await jaan.call(blockAuthor, { params: { id } });
  await author.call(updateProfile, { body: { displayName: 'Angel' } });
  await setStatus(id, 'published');

  const [review] = (await details(book)).reviews;
  expect(review).toMatchObject({ authorName: 'Angel' });
  expect(JSON.stringify(review)).not.toContain(author.id);
  expect((await jaan.call(getMyReviews)).blockedAuthors).toEqual([
    { authorKey: review!.authorKey, authorName: 'Troll' },
  ]);

  await jaan.call(unblockAuthor, { params: { authorKey: review!.authorKey! } });
  expect((await jaan.call(getMyReviews)).blockedAuthors).toEqual([]);
});

describe('feedback', () => {
  const body = { topic: 'shop' as const, text: 'Kind staff in Tartu\u001b[2J' };

  test('staff see where to reply, and an address is kept only when a guest wants one', async () => {
    expect(await shop.guest.refusal(sendFeedback, { body: { ...body, wantsReply: true } })).toMatchObject({
      code: 'invalid_request',
    });
    await shop.guest.call(sendFeedback, { body: { ...body, email: 'unwanted@example.com' } });
    await shop.guest.call(sendFeedback, { body: { ...body, wantsReply: true, email: 'guest@example.com' } });
    await mari.call(sendFeedback, { body: { ...body, wantsReply: true, email: 'other@example.com' } });

    expect(await shop.sql('select customer_id, guest_email from shop.feedback order by created_at')).toEqual([
      { customer_id: null, guest_email: null },
      { customer_id: null, guest_email: 'guest@example.com' },
      { customer_id: mari.id, guest_email: null },
    ]);
    const { stdout } = await shop.bookstore('feedback');
    expect(stdout.match(/reply to \S+/g)).toEqual([`reply to ${mari.email}`, 'reply to guest@example.com']);
    expect(stdout).not.toContain('\u001b');
  });

  test('four characters are too few, and the eleventh message in an hour is too many', async () => {
    expect(await jaan.refusal(sendFeedback, { body: { ...body, text: 'Good' } })).toMatchObject({
      code: 'invalid_request',
    });
    for (let sent = 0; sent < 10; sent++) await jaan.call(sendFeedback, { body });
    expect(await jaan.refusal(sendFeedback, { body })).toMatchObject({ code: 'too_many_requests' });
  });
});
