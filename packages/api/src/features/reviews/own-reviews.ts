import type { OwnReview, Review, ReviewForm } from '@bookstore/domain/api/reviews';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { Refusal } from '../../http/refusal';

type Row = Omit<OwnReview, 'createdAt'> & { createdAt: Date };

const COLUMNS = [
  'id',
  'workId',
  'authorKey',
  'authorName',
  'isBought',
  'stars',
  'text',
  'status',
  'createdAt',
] as const;

export function ownReviews(db: Database, customerId: string): Promise<Row[]> {
  return db.selectFrom('reviews').select(COLUMNS).where('customerId', '=', customerId).execute();
}

/** A second review of the same work, in any edition, replaces the first. */
export async function saveReview(
  db: Database,
  customerId: string,
  bookId: string,
  form: ReviewForm,
): Promise<Row> {
  const review = await db
    .insertInto('reviews')
    .columns(['customerId', 'bookId', 'stars', 'text'])
    .expression(
      db
        .selectFrom('books')
        .select([
          sql`${customerId}::uuid`.as('customerId'),
          'id',
          sql`${form.stars}::integer`.as('stars'),
          sql.val(form.text).as('text'),
        ])
        .where('id', '=', bookId)
        .where('hidden', '=', false),
    )
    .onConflict((earlier) => earlier.columns(['customerId', 'workId']).doUpdateSet(form))
    .returning(COLUMNS)
    .executeTakeFirst();
  if (!review) throw new Refusal('book_not_found');
  return review;
}

export async function hiddenFrom(
  db: Database,
  customerId: string,
): Promise<{
  reportedIds: string[];
  blockedAuthors: { authorKey: string; authorName: Review['authorName'] }[];
}> {
  const reports = await db
    .selectFrom('reviewReports')
    .select('reviewId')
    .where('customerId', '=', customerId)
    .execute();
  const blockedAuthors = await db
    .selectFrom('authorBlocks')
    .select(['authorKey', 'authorName'])
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .execute();
  return { reportedIds: reports.map((report) => report.reviewId), blockedAuthors };
}
