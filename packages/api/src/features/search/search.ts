import type { InputOf } from '@bookstore/domain/api/endpoint';
import {
  MAX_QUERY_LENGTH,
  type searchBooks,
  type SearchFilters,
  type SearchHit,
  type SearchReply,
} from '@bookstore/domain/api/search';
import { parseIsbn } from '@bookstore/domain/isbn';
import { sql } from 'kysely';
import { z } from 'zod';

import { type Database, valueOf } from '../../database/database';
import { readCursor, writeCursor } from '../../http/cursor';
import { Refusal } from '../../http/refusal';
import type { Shop } from '../../shop';
import { type Found, NOTHING, searchPostgres } from './engine/engine';
import { hitsOf, offsetSchema } from './hits';
import { searchKlevu } from './klevu/search';

/** The engines order books differently, so a list that Postgres began stays with it. */
const cursorSchema = z.object({ offset: offsetSchema, engine: z.enum(['klevu', 'postgres']) });

/** An ISBN names one edition, so filters do not apply to it. */
async function byIsbn(db: Database, isbn: string): Promise<Found> {
  const bookIds = await valueOf(db, sql<string[]>`array(select id from shop.books where isbn = ${isbn})`);
  return { ...NOTHING, bookIds };
}

/** Klevu's prices and stock lag behind ours, and it knows nothing of works. */
function stillPassing(
  hits: SearchHit[],
  { minPriceCents = 0, maxPriceCents = Infinity, inStock }: SearchFilters,
) {
  return hits
    .filter(({ priceCents }) => priceCents >= minPriceCents && priceCents <= maxPriceCents)
    .filter(({ stockQty }) => inStock !== 'true' || stockQty !== 0)
    .filter((hit, _, all) => all.find(({ workId }) => workId === hit.workId) === hit);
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
  const { offset, engine } = readCursor(cursor, cursorSchema) ?? { offset: 0, engine: 'klevu' };
  const search = { query, filters, sort, offset, limit };

  const replyOf = async ({ bookIds, hasMore, ...hints }: Found, by: typeof engine) => ({
    items: await hitsOf(db, bookIds),
    nextCursor: hasMore ? writeCursor({ offset: offset + limit, engine: by }) : null,
    ...hints,
  });

  const isbn = parseIsbn(query);
  if (isbn) return replyOf(await byIsbn(db, isbn), 'postgres');

  const fromKlevu = engine === 'klevu' && (await searchKlevu(shop, search));
  if (fromKlevu) {
    const reply = await replyOf(fromKlevu, 'klevu');
    const items = stillPassing(reply.items, filters);
    // Postgres may know a newer book, a correction, or that a filter is the cause.
    if (items.length > 0 || offset > 0) return { ...reply, items };
  }
  return replyOf(await searchPostgres(db, search), 'postgres');
}
