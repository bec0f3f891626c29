import type { OwnedBook } from '@bookstore/domain/api/library';

/** Puts first the book that was last bought or read. */
export function sortShelf(books: OwnedBook[], readings: Record<string, { readAt: string }>): OwnedBook[] {
  const touchedAt = ({ id, grantedAt }: OwnedBook): number =>
    Math.max(Date.parse(grantedAt), Date.parse(readings[id]?.readAt ?? grantedAt));
  return [...books].sort((a, b) => touchedAt(b) - touchedAt(a));
}
