import type { Page } from '@bookstore/domain/api/fields';
import type { SearchHit } from '@bookstore/domain/api/search';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import { readCursor, toPage } from '../../http/cursor';
import { hitsOf, offsetSchema } from './hits';

/** An author's or a series' works, one book for each. */
export async function worksOf(
  db: Database,
  kind: 'author' | 'series',
  { name, limit, cursor }: { name: string; limit: number; cursor?: string },
): Promise<Page<SearchHit & { seriesNumber: number | null }>> {
  const offset = readCursor(cursor, offsetSchema) ?? 0;
  const works = await valueOf(
    db,
    sql<
      { id: string; seriesNumber: number | null }[]
    >`shop.works_of(${kind}, ${name}, ${offset}, ${limit + 1})`,
  );
  const page = toPage(works, limit, () => offset + limit);
  const numbers = new Map(page.items.map(({ id, seriesNumber }) => [id, seriesNumber]));
  const hits = await hitsOf(db, [...numbers.keys()]);
  return { ...page, items: hits.map((hit) => ({ ...hit, seriesNumber: numbers.get(hit.id) ?? null })) };
}
