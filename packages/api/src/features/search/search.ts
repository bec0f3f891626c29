import type { InputOf } from '@bookstore/domain/api/endpoint';
import { MAX_QUERY_LENGTH, type searchBooks, type SearchReply } from '@bookstore/domain/api/search';
import { parseIsbn } from '@bookstore/domain/isbn';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import { readCursor, writeCursor } from '../../http/cursor';
import { Refusal } from '../../http/refusal';
import type { Shop } from '../../shop';
import { type Found, NOTHING, searchPostgres } from './engine/engine';
import { hitsOf, offsetSchema } from './hits';

/** An ISBN names one edition, so filters do not apply to it. */
async function byIsbn(db: Database, isbn: string): Promise<Found> {
  const bookIds = await valueOf(db, sql<string[]>`array(select id from shop.books where isbn = ${isbn})`);
  return { ...NOTHING, bookIds };
}

export async function answerSearch(
  shop: Shop,
  { q, sort, limit, cursor, ...filters }: InputOf<typeof searchBooks>['query'],
): Promise<SearchReply> {
  if ([...q].length > MAX_QUERY_LENGTH) {
    throw new Refusal('query_too_long', {
      detail: `A search may have at most ${MAX_QUERY_LENGTH} characters.`,
    });
  }
  const db = shop.catalogue;
  const query = q.replace(/[\p{Control}\p{Surrogate}]/gu, ' ').trim();
  const offset = readCursor(cursor, offsetSchema) ?? 0;
  const isbn = parseIsbn(query);

  const { bookIds, hasMore, ...hints } = isbn
    ? await byIsbn(db, isbn)
    : await searchPostgres(db, { query, filters, sort, offset, limit });
  return {
    items: await hitsOf(db, bookIds),
    nextCursor: hasMore ? writeCursor(offset + limit) : null,
    ...hints,
  };
}
