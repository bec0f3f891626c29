import { id, instant, type Page } from '@bookstore/domain/api/fields';
import type { Review } from '@bookstore/domain/api/reviews';
import { sql } from 'kysely';
import { z } from 'zod';

import { type Database, valueOf } from '../../database/database';
import { readCursor, toPage } from '../../http/cursor';

const position = z.tuple([instant, id]);

export async function publishedReviews(
  db: Database,
  bookId: string,
  { limit, cursor, stars }: { limit: number; cursor?: string; stars?: number },
): Promise<Page<Review>> {
  const [beforeTime, beforeId] = readCursor(cursor, position) ?? ['infinity', bookId];
  const rows = await valueOf(
    db,
    sql<Review[]>`shop.reviews_before(${bookId}, ${stars ?? null}, ${beforeTime}, ${beforeId}, ${limit + 1})`,
  );
  return toPage(rows, limit, (last) => [last.createdAt, last.id]);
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
