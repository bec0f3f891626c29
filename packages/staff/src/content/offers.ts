import { type Database, valueOf } from '@bookstore/api/database/database';
import type { Genre } from '@bookstore/domain/genres';
import type { StaffText } from '@bookstore/domain/locales';
import { sql } from 'kysely';

import { bookIdsOf, linkBooks } from './book-links';
import { asShopTime, atShopTime } from './shop-time';

export interface OfferPlan {
  slug: string;
  title: StaffText;
  percentOff: number;
  /** On the shop's clock. Without `from`, the offer starts at once. */
  from?: string;
  until: string;
  appOnly: boolean;
  /** The books are those that meet all of these that are given. */
  isbns?: string[];
  publisher?: string;
  genre?: Genre;
}

/** A book as customers will see it when the offer begins. */
export interface OfferedBook {
  isbn: string;
  title: string;
  priceCents: number;
  oldPriceCents: number | null;
  discountPercent: number | null;
}

/** Folding each publisher's name once is far quicker than folding each book's. */
const spellingsOf = (publisher: string) => sql`array(
  select publisher from (select distinct publisher from shop.books offset 0) known
  where shop.fold(publisher) = shop.fold(${publisher})
)`;

async function chooseBooks(db: Database, { isbns, publisher, genre }: OfferPlan): Promise<string[]> {
  const inFile = isbns && (await bookIdsOf(db, isbns));
  const { rows } = await sql<{ id: string }>`
    select id from shop.books
    ${inFile ? sql`join unnest(${inFile}::uuid[]) with ordinality as listed (id, place) using (id)` : sql``}
    where not hidden
      ${publisher === undefined ? sql`` : sql`and publisher = any (${spellingsOf(publisher)})`}
      ${genre ? sql`and ${genre} = any (genres)` : sql``}
    order by ${inFile ? sql`place` : sql`popularity desc, format, id`}
  `.execute(db);
  if (rows.length === 0) throw new Error('No book in the catalogue matches, so no offer was made.');
  return rows.map((row) => row.id);
}

async function writeOffer(db: Database, plan: OfferPlan): Promise<OfferedBook[]> {
  const { slug, title, percentOff, appOnly } = plan;
  const startsAt = plan.from ? atShopTime(plan.from) : sql<Date>`now()`;
  const endsAt = atShopTime(plan.until);
  const runs = await valueOf(db, sql<boolean>`${endsAt} > greatest(${startsAt}, now())`);
  if (!runs) throw new Error('An offer must end after it starts, and in the future.');

  const offer = await db
    .insertInto('offers')
    .values({ slug, title, percentOff, appOnly, startsAt, endsAt })
    .onConflict((conflict) => conflict.column('slug').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!offer) throw new Error(`There is already an offer named "${slug}". Choose another name.`);
  await linkBooks(db, 'offer', offer.id, await chooseBooks(db, plan));

  const begins = sql<Date>`greatest(${startsAt}, statement_timestamp())`;
  return db
    .selectFrom('offerBooks')
    .innerJoin('books', 'books.id', 'offerBooks.bookId')
    .innerJoin('pricePeriods as period', 'period.bookId', 'books.id')
    .select(['isbn', 'title', 'period.priceCents', 'period.oldPriceCents', 'period.discountPercent'])
    .where('offerBooks.offerId', '=', offer.id)
    .where('period.startsAt', '<=', begins)
    .where('period.endsAt', '>', begins)
    .orderBy('position')
    .execute();
}

/** A dry run makes the real offer and rolls it back, so it cannot disagree with the shop. */
export async function createOffer(
  db: Database,
  plan: OfferPlan,
  { dryRun = false } = {},
): Promise<OfferedBook[]> {
  const transaction = await db.startTransaction().execute();
  let isKept = false;
  try {
    const books = await writeOffer(transaction, plan);
    isKept = !dryRun;
    return books;
  } finally {
    await (isKept ? transaction.commit() : transaction.rollback()).execute();
  }
}

/** Ends an offer now. One that has not begun never will. */
export async function endOffer(db: Database, slug: string): Promise<void> {
  const ended = await db
    .updateTable('offers')
    .set({ endsAt: sql`now()`, startsAt: sql`least(starts_at, now())` })
    .where('slug', '=', slug)
    .where('endsAt', '>', sql<Date>`now()`)
    .returning('id')
    .executeTakeFirst();
  if (!ended) throw new Error(`No running or coming offer is named "${slug}". See "bookstore offers list".`);
}

export interface OfferSummary {
  id: string;
  slug: string;
  title: StaffText;
  percentOff: number;
  from: string;
  until: string;
  books: number;
}

export function listOffers(db: Database): Promise<OfferSummary[]> {
  return db
    .selectFrom('offers')
    .select(['id', 'slug', sql<StaffText>`title`.as('title'), 'percentOff'])
    .select([asShopTime('startsAt').as('from'), asShopTime('endsAt').as('until')])
    .select(
      sql<number>`(select count(*)::integer from shop.offer_books where offer_id = offers.id)`.as('books'),
    )
    .where('endsAt', '>', sql<Date>`now()`)
    .orderBy('startsAt')
    .execute();
}
