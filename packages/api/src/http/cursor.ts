import type { Page } from '@bookstore/domain/api/fields';
import { base64url } from 'jose';
import type { z } from 'zod';

import { invalidRequest } from './input';

export function writeCursor(position: unknown): string {
  return base64url.encode(JSON.stringify(position));
}

/** The sort key that a page ended on. Callers can forge one, so `schema` must bound what it holds. */
export function readCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(base64url.decode(cursor))));
  } catch {
    throw invalidRequest({ field: 'query.cursor', message: 'Is not one that this list gave' });
  }
}

/** Makes a page from up to `limit + 1` rows: the extra one only shows that there are more. */
export function toPage<Item>(rows: Item[], limit: number, positionOf: (last: Item) => unknown): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last === undefined ? null : writeCursor(positionOf(last)),
  };
}
