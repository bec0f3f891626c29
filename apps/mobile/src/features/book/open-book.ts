import type { Book } from '@bookstore/domain/api/catalogue';

import { navigationRef, open } from '@/navigation/navigate';

let lastTapped: Book | undefined;

/** Opens a book at once, with what its row already knew. */
export function openBook(book: Book): void {
  lastTapped = book;
  open('Book', { id: book.id });
}

/** Shows another edition on the same screen. */
export function switchEdition(book: Book): void {
  lastTapped = book;
  navigationRef.setParams({ id: book.id });
}

export function tappedBook(id: string): Book | undefined {
  return lastTapped?.id === id ? lastTapped : undefined;
}
