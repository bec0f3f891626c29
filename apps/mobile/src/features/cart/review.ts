import type { CartLine, Quote } from '@bookstore/domain/api/cart';
import type { Book } from '@bookstore/domain/api/catalogue';

import { mostCopies, type CartItem } from './cart';

export type Change =
  | { kind: 'withdrawn' | 'soldOut' }
  | { kind: 'fewer'; from: number; to: number }
  | { kind: 'dearer' | 'cheaper'; from: number; to: number };

/** A line of the cart, held against what the shop says now. */
export interface ReviewedLine {
  item: CartItem;
  book: Book;
  /** Zero for a book that cannot be bought. */
  qty: number;
  mostQty: number;
  changes: Change[];
}

export function reviewLine(item: CartItem, quote: Quote | undefined): ReviewedLine {
  const quoted = quote?.lines.find((line) => line.bookId === item.book.id);
  if (!quoted)
    return { item, book: item.book, qty: item.qty, mostQty: mostCopies(item.book.stockQty), changes: [] };

  const book = { ...(quoted.book ?? item.book), stockQty: quoted.availableQty };
  const qty = Math.min(item.qty, quoted.availableQty);
  const line = { item, book, qty, mostQty: mostCopies(quoted.availableQty) };
  if (qty === 0) return { ...line, changes: [{ kind: quoted.book ? 'soldOut' : 'withdrawn' }] };

  const changes: Change[] = [];
  const [from, to] = [item.book.priceCents, book.priceCents];
  if (qty < item.qty) changes.push({ kind: 'fewer', from: item.qty, to: qty });
  if (to !== from) changes.push({ kind: to > from ? 'dearer' : 'cheaper', from, to });
  return { ...line, changes };
}

/** The cart as it would be bought now. */
export function accepted(lines: ReviewedLine[]): CartItem[] {
  return lines.filter(({ qty }) => qty > 0).map(({ item, book, qty }) => ({ ...item, book, qty }));
}

export function toLines(items: CartItem[]): CartLine[] {
  return items.map(({ book, qty, giftToken }) => ({ bookId: book.id, qty, giftToken }));
}
