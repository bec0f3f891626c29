import { daysFromNow, type Demo, type DemoBook, type DemoReader, insertRows } from './demo';
import { type Mood, reviewTexts } from './review-texts';

const STAR_MIX = [5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 4, 3, 3, 2];
const PENDING_REVIEWS = 3;

const moodOf = (stars: number): Mood => (stars === 5 ? 'loved' : stars === 4 ? 'liked' : 'mixed');

/** Readers review half of their favourites, and every real title gets at least a few. */
function reviewersOf({ random, readers }: Demo, book: DemoBook): DemoReader[] {
  const fans = readers.filter(({ favourites }) => favourites.includes(book) && random.bool());
  const speakers = readers.filter(({ locale }) => locale === book.language);
  return [...new Set([...fans, ...random.sample(speakers, Math.min(speakers.length, random.integer(2, 5)))])];
}

function inventReviews(demo: Demo, book: DemoBook): object[] {
  const { random } = demo;
  const texts = reviewTexts[book.language];
  // Newest first, each with the next opening, so that reviews seen together do not begin alike.
  const firstOpening = random.integer(0, 100);
  let daysAgo = 0;
  return reviewersOf(demo, book).map((reader, index) => {
    const stars = random.pick(STAR_MIX);
    const { openings, closings } = texts[moodOf(stars)];
    const sentences = [
      openings[(firstOpening + index) % openings.length],
      random.bool(0.7) && random.pick(closings),
    ];
    daysAgo += random.real(0.5, 25);
    return {
      book_id: book.id,
      customer_id: reader.id,
      stars,
      text: sentences.filter(Boolean).join(' '),
      status: 'published',
      created_at: daysFromNow(-daysAgo),
    };
  });
}

async function seedWishes({ db, random, readers, knownBooks, accountId }: Demo): Promise<void> {
  const printed = knownBooks.filter(({ format }) => format === 'print');
  const lists = [
    { id: accountId, books: random.sample(printed.slice(0, 60), 6) },
    ...readers.map(({ id, favourites }) => ({ id, books: favourites.slice(-3) })),
  ];
  const wishes = lists.flatMap(({ id, books }) =>
    books.map((book) => ({ customer_id: id, book_id: book.id, added_at: daysFromNow(-random.real(3, 60)) })),
  );
  await insertRows(db, 'shop.wish_items', wishes);
  // They were hearted before today's reductions began.
  await db.query(`
    update shop.wish_items set added_price_cents = book.old_price_cents
    from shop.listed_books book where book.id = book_id and book.old_price_cents is not null`);
}

/** Reviews and wish lists, all invented. A few reviews wait for an editor. */
export async function seedReviews(demo: Demo): Promise<void> {
  const printed = demo.knownBooks.filter(({ format }) => format === 'print');
  const oneAWork = printed.filter(
    (book, index) => printed.findIndex(({ workId }) => workId === book.workId) === index,
  );
  await insertRows(
    demo.db,
    'shop.reviews',
    oneAWork.flatMap((book) => inventReviews(demo, book)),
  );
  await demo.db.query(
    `update shop.reviews set status = 'pending'
    where id in (select id from shop.reviews order by created_at desc limit $1)`,
    [PENDING_REVIEWS],
  );
  await seedWishes(demo);
}
