import { getBook } from '@bookstore/domain/api/catalogue';
import { listBestsellers } from '@bookstore/domain/api/lists';
import { recommend } from '@bookstore/domain/api/recommendations';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);

let serial = 0;
const add = (book = {}) => shop.addBook({ authors: [`Autor ${++serial}`], ...book });
const wish = (customerId, ...books) =>
  shop.sql('insert into shop.wish_items (customer_id, book_id) select $1, unnest($2::uuid[])', [
    customerId,
    books.map((book) => book.id),
  ]);

async function addFans(count, ...books) {
  const fans = await shop.sql(
    'insert into auth.users (id) select gen_random_uuid() from generate_series(1, $1) returning id',
    [count],
  );
  for (const fan of fans) await wish(fan.id, ...books);
  return fans;
}

const learn = () => shop.runJobs('learn-neighbours');
const alsoBought = async ({ id }) =>
  (await shop.guest.call(getBook, { params: { id } })).alsoBought.map((book) => book.id);
const picksOf = async (caller, query = {}) =>
  (await caller.call(recommend, { query })).items.map(({ book, reason }) => ({ id: book.id, ...reason }));

let bestKnown;
beforeAll(async () => {
  bestKnown = await add({ popularity: 1000, subjects: ['poetry'] });
  await addFans(40, bestKnown);
});

test('a pair shows only while three customers stand behind it', async () => {
  const [one, other] = [await add(), await add()];
  await addFans(2, one, other);
  await addFans(3, one);
  await addFans(3, other);
  await learn();
  expect(await alsoBought(one)).toEqual([]);

  const [third] = await addFans(1, one, other);
  await learn();
  expect([await alsoBought(one), await alsoBought(other)]).toEqual([[other.id], [one.id]]);

  await shop.sql('delete from auth.users where id = $1', [third.id]);
  await learn();
  expect(await alsoBought(one)).toEqual([]);
});

test('"for me" follows the series, fellow readers and the author, and "for a friend" does not', async () => {
  const saga = { series: 'Saaga', authors: ['Sarja Autor'] };
  const [first, third, second] = [
    await add({ ...saga, title: 'Esimene', seriesNumber: 1 }),
    await add({ ...saga, seriesNumber: 3 }),
    await add({ ...saga, seriesNumber: 2 }),
  ];
  const [companion, soldOut, noFile, owned] = [
    await add(),
    await add({ stockQty: 0 }),
    await add({ format: 'ebook' }),
    await add({ work: 'owned' }),
  ];
  await addFans(4, first, companion, soldOut, noFile, owned);
  await learn();

  const me = await shop.signUp();
  await wish(me.id, first);
  const ownedEbook = await add({ work: 'owned', format: 'ebook' });
  await shop.sql('insert into shop.entitlements (customer_id, book_id) values ($1, $2)', [
    me.id,
    ownedEbook.id,
  ]);

  const mine = await picksOf(me);
  expect(mine.slice(0, 4)).toEqual([
    { id: second.id, kind: 'series', series: 'Saaga' },
    { id: companion.id, kind: expect.stringMatching(/wished|bought/), title: expect.any(String) },
    { id: third.id, kind: 'author', author: 'Sarja Autor' },
    { id: bestKnown.id, kind: 'popular', genre: null },
  ]);
  for (const book of [first, soldOut, noFile, owned, ownedEbook]) {
    expect(mine.map((pick) => pick.id)).not.toContain(book.id);
  }
  expect(await picksOf(me, { for: 'friend' })).toEqual(await picksOf(shop.guest));
});

test('genres, the age band and languages narrow the list, and one author never fills it', async () => {
  for (let index = 0; index < 8; index++)
    await add({ authors: ['Viljakas'], subjects: ['crime'], popularity: 50 });
  const rival = await add({ subjects: ['crime'], language: 'ru' });
  const toddler = await add({ subjects: ['children'], ageBand: '0-5' });
  const anyChild = await add({ subjects: ['children'] });

  const crime = await picksOf(shop.guest, { genres: 'crime,cooking' });
  expect(crime).toHaveLength(7);
  expect(crime.at(-1)).toEqual({ id: rival.id, kind: 'popular', genre: 'crime' });
  expect(await picksOf(shop.guest, { languages: 'ru' })).toMatchObject([{ id: rival.id }]);
  expect(await picksOf(shop.guest, { ageBand: '6-9' })).toMatchObject([{ id: anyChild.id }]);
  expect((await picksOf(shop.guest, { ageBand: '0-5' })).map((pick) => pick.id).sort()).toEqual(
    [toddler.id, anyChild.id].sort(),
  );
  for (let index = 0; index < 20; index++) await add();
  expect(await picksOf(shop.guest)).toHaveLength(20);
});

test('bestsellers are the works with the most buyers in the last 30 days', async () => {
  const demo = await startTestShop({ size: 'small' });
  try {
    await demo.runJobs('count-bestsellers');
    const buyers = await demo.sql(`
      select work_id, count(distinct customer_id)::integer as count from shop.purchases join shop.books on id = book_id
      where paid_at > now() - interval '30 days' and language = 'et' group by work_id order by count desc
    `);
    const { items } = await demo.guest.call(listBestsellers, { query: { languages: 'et' } });
    const counts = items.map((book) => buyers.find((row) => row.work_id === book.workId)?.count);
    expect(counts.length).toBeGreaterThan(10);
    expect(counts).toEqual(buyers.slice(0, 50).map((row) => row.count));
  } finally {
    await demo.close();
  }
});
