import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';

/** The same text in the other format, preferring an edition that can be bought now. */
export function otherFormat(book: BookDetails): Book | undefined {
  const others = book.editions.filter(({ format }) => format !== book.format);
  return others.find(({ stockQty }) => stockQty !== 0) ?? others[0];
}

export function furtherEditions(book: BookDetails): Book[] {
  const offered = otherFormat(book);
  return book.editions.filter((edition) => edition !== offered);
}
