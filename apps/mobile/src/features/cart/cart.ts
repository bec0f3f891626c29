import { cartLineSchema, MAX_CART_LINES, MAX_LINE_QTY } from '@bookstore/domain/api/cart';
import { bookSchema, type Book } from '@bookstore/domain/api/catalogue';
import { z } from 'zod';

import { stored } from '@/storage/stored';

/** `book` is as the customer last saw it, so that the cart works offline and can say what has changed. */
const itemSchema = cartLineSchema.omit({ bookId: true }).extend({ book: bookSchema });

export type CartItem = z.infer<typeof itemSchema>;

/** It belongs to the phone, so a guest still has it after signing in. */
export const cart = stored({ scope: 'device', key: 'cart', schema: z.array(itemSchema), initial: [] });

export function mostCopies(availableQty: number | null): number {
  return Math.min(MAX_LINE_QTY, availableQty ?? 0);
}

export function countCopies(items: { qty: number }[]): number {
  return items.reduce((count, item) => count + item.qty, 0);
}

/** Adds a book that is not in the cart yet, and says whether there was room. */
export function addToCart(item: CartItem, index = Infinity): boolean {
  const others = cart.get().filter(({ book }) => book.id !== item.book.id);
  if (others.length >= MAX_CART_LINES) return false;
  cart.set([...others.slice(0, index), item, ...others.slice(index)]);
  return true;
}

export function setQuantity(book: Book, qty: number): void {
  cart.update((items) => items.map((item) => (item.book.id === book.id ? { ...item, book, qty } : item)));
}

/** Gives the way to undo it. */
export function removeFromCart(item: CartItem): () => void {
  const index = cart.get().findIndex(({ book }) => book.id === item.book.id);
  cart.update((items) => items.filter(({ book }) => book.id !== item.book.id));
  return () => addToCart(item, Math.max(index, 0));
}

/** Whatever was added while the payment went on stays. */
export function removeBought(lines: { bookId: string; qty: number }[]): void {
  const bought = new Map(lines.map((line) => [line.bookId, line.qty]));
  cart.update((items) =>
    items
      .map((item) => ({ ...item, qty: item.qty - (bought.get(item.book.id) ?? 0) }))
      .filter((item) => item.qty > 0),
  );
}
