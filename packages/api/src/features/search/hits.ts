import type { Book } from '@bookstore/domain/api/catalogue';
import type { SearchHit } from '@bookstore/domain/api/search';
import { sql } from 'kysely';
import { z } from 'zod';

import { type Database, valueOf } from '../../database/database';

/** Results are ranked, not sorted by a key, so their cursor is a count. */
export const offsetSchema = z.int().min(0).max(100_000);

/** The rows to show for these books, with price and stock as they are now. */
export async function hitsOf(db: Database, bookIds: string[]): Promise<SearchHit[]> {
  if (bookIds.length === 0) return [];
  const { books, inBothFormats } = await valueOf(
    db,
    sql<{ books: Book[]; inBothFormats: string[] }>`shop.search_hits(${bookIds})`,
  );
  return books.map((book) => ({ ...book, inBothFormats: inBothFormats.includes(book.id) }));
}
