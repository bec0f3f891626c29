import type { Book } from '@bookstore/domain/api/catalogue';
import { id, type Page } from '@bookstore/domain/api/fields';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { readCursor, writeCursor } from '../../http/cursor';

export const placeSchema = z.tuple([z.int(), id]);
type Place = z.infer<typeof placeSchema>;

/** What the database's paging functions return. */
export interface ShelfPage {
  items: Book[];
  last: Place | null;
}

export function shelfPlace(place: Place | null | undefined): RawBuilder<unknown> {
  return sql`(${place?.[0] ?? null}::bigint, ${place?.[1] ?? null}::uuid)::shop.shelf_place`;
}

export function placeAfter(cursor: string | undefined): RawBuilder<unknown> {
  return shelfPlace(readCursor(cursor, placeSchema));
}

export function toBookPage({ items, last }: ShelfPage): Page<Book> {
  return { items, nextCursor: last && writeCursor(last) };
}
