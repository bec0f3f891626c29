import type { SearchHit } from '@bookstore/domain/api/search';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';

import { type Database, valueOf } from '../../database/database';

/** Results are ranked, not sorted by a key, so their cursor is a count. */
export const offsetSchema = z.int().min(0).max(100_000);

/** The rows to show for these books, with price and stock as they are now. */
export function hitsOf(db: Database, bookIds: string[] | Expression<string[]>): Promise<SearchHit[]> {
  return valueOf(db, sql<SearchHit[]>`shop.hits_of(${bookIds})`);
}
