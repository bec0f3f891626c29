import type { InputOf } from '@bookstore/domain/api/endpoint';
import { MAX_QUERY_LENGTH, type searchBooks, type SearchReply } from '@bookstore/domain/api/search';
import { parseIsbn } from '@bookstore/domain/isbn';
import { sql } from 'kysely';
import { z } from 'zod';

import { readCursor, writeCursor } from '../../http/cursor';
import { Refusal } from '../../http/refusal';
import type { Shop } from '../../shop';
import { type Found, NOTHING, searchPostgres } from './engine/engine';
import { hitsOf, offsetSchema } from './hits';
import { searchKlevu } from './klevu/search';

/** The engines order books differently, so a list that Postgres began stays with it. */
const cursorSchema = z.object({ offset: offsetSchema, engine: z.enum(['klevu', 'postgres']) });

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
  const { offset, engine } = readCursor(cursor, cursorSchema) ?? { offset: 0, engine: 'klevu' };
  const search = { query, filters, sort, offset, limit };

  const replyOf = ({ hasMore, ...found }: Found, by: typeof engine): SearchReply => ({
    ...found,
    nextCursor: hasMore ? writeCursor({ offset: offset + limit, engine: by }) : null,
  });

  const isbn = parseIsbn(query);
  if (isbn) {
    // An ISBN names one edition, so filters do not apply to it.
    const items = await hitsOf(db, sql<string[]>`array(select id from shop.books where isbn = ${isbn})`);
    return replyOf({ ...NOTHING, items }, 'postgres');
  }

  const fromKlevu = engine === 'klevu' && (await searchKlevu(shop, search));
  // Where Klevu finds nothing, Postgres may know a newer book, a correction, or that a filter is the cause.
  if (fromKlevu && (fromKlevu.items.length > 0 || offset > 0)) return replyOf(fromKlevu, 'klevu');
  return replyOf(await searchPostgres(db, search), 'postgres');
}
