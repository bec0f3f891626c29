import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import { id, instant } from '@bookstore/domain/api/fields';
import type { listReviews, RatedBook, Review } from '@bookstore/domain/api/reviews';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { type Database, valueOf } from '../../database/database';
import { readCursor, toPage } from '../../http/cursor';

const position = z.tuple([instant, id]);

const ratedBook = (bookId: string): RawBuilder<RatedBook | null> => sql`(
  select json_build_object(
    'id', id, 'workId', work_id, 'title', title, 'ratingAvg', rating_avg,
    'ratingCount', coalesce(rating_count, 0), 'starCounts', coalesce(star_counts, '{0,0,0,0,0}')
  )
  from shop.books left join shop.work_ratings using (work_id)
  where id = ${bookId} and not hidden
)`;

export async function publishedReviews(
  db: Database,
  bookId: string,
  { limit, cursor, stars }: { limit: number; cursor?: string; stars?: number },
): Promise<ReplyOf<typeof listReviews>> {
  const [beforeTime, beforeId] = readCursor(cursor, position) ?? ['infinity', bookId];
  const { book, rows } = await valueOf(
    db,
    sql<{ book: RatedBook | null; rows: Review[] }>`json_build_object(
      'book', ${cursor ? sql`null` : ratedBook(bookId)},
      'rows', shop.reviews_before(${bookId}, ${stars ?? null}, ${beforeTime}, ${beforeId}, ${limit + 1})
    )`,
  );
  return { ...toPage(rows, limit, (last) => [last.createdAt, last.id]), book };
}

export function publishedReview(
  db: Database,
  reviewId: string,
): Promise<Pick<Review, 'authorKey' | 'authorName'> | undefined> {
  return db
    .selectFrom('reviews')
    .select(['authorKey', 'authorName'])
    .where('id', '=', reviewId)
    .where('status', '=', 'published')
    .executeTakeFirst();
}
