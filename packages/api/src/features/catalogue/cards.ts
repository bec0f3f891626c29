import type { Book } from '@bookstore/domain/api/catalogue';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** The Books for a list of ids, or for a query that selects one id column, in its order. */
export function cardsOf(ids: string[] | Expression<unknown>): RawBuilder<Book[]> {
  return Array.isArray(ids) ? sql`shop.cards_of(${ids}::uuid[])` : sql`shop.cards_of(array${ids})`;
}
