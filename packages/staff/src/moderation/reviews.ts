import type { Database } from '@bookstore/api/database/database';
import type { ReportReason, ReviewStatus } from '@bookstore/domain/api/reviews';
import { sql } from 'kysely';

export interface ListedReview {
  number: number;
  status: ReviewStatus;
  title: string;
  authorName: string | null;
  stars: number;
  text: string;
  createdAt: Date;
}

export interface ReportedReview extends ListedReview {
  reasons: ReportReason[];
}

function reviewsWithTitles(db: Database) {
  return db
    .selectFrom('reviews')
    .innerJoin('books', 'books.id', 'reviews.bookId')
    .select(['number', 'status', 'title', 'authorName', 'stars', 'text', 'reviews.createdAt']);
}

/** Pending reviews come oldest first, as a queue; the others newest first. */
export function listReviews(db: Database, status: ReviewStatus, limit: number): Promise<ListedReview[]> {
  return reviewsWithTitles(db)
    .where('status', '=', status)
    .orderBy('number', status === 'pending' ? 'asc' : 'desc')
    .limit(limit)
    .execute();
}

/** Published reviews with reports that staff have not settled, the most reported first. */
export function listReportedReviews(db: Database, limit: number): Promise<ReportedReview[]> {
  return reviewsWithTitles(db)
    .innerJoin('reviewReports', 'reviewReports.reviewId', 'reviews.id')
    .select(sql<ReportReason[]>`array_agg(reason::text order by reason)`.as('reasons'))
    .where('status', '=', 'published')
    .where('isSettled', '=', false)
    .groupBy(['reviews.id', 'title'])
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('number')
    .limit(limit)
    .execute();
}

/** Publishes or rejects all the reviews or none, and settles their reports. */
export function decideReviews(
  db: Database,
  numbers: number[],
  status: 'published' | 'rejected',
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const decided = await transaction
      .updateTable('reviews')
      .set({ status })
      .where('number', 'in', numbers)
      .returning(['id', 'number'])
      .execute();

    const missing = numbers.filter((number) => !decided.some((review) => review.number === number));
    if (missing.length > 0) {
      throw new Error(
        `Nothing was changed: there is no review ${missing.join(', ')}. A review gets a new number when its author edits it.`,
      );
    }

    const ids = decided.map((review) => review.id);
    await transaction
      .updateTable('reviewReports')
      .set({ isSettled: true })
      .where('reviewId', 'in', ids)
      .execute();
  });
}
