import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';

export const anId = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export function aBook(changes: Partial<Book> = {}): Book {
  return {
    id: anId(1),
    workId: anId(101),
    isbn: '9795000000018',
    title: 'Kevade',
    authors: ['Oskar Luts'],
    format: 'print',
    language: 'et',
    coverUrl: null,
    priceCents: 1295,
    oldPriceCents: null,
    discountPercent: null,
    stockQty: 12,
    ...changes,
  };
}

export function aBookDetails(changes: Partial<BookDetails> = {}): BookDetails {
  return {
    ...aBook(),
    description: 'A year in a parish school.',
    quotes: [],
    genres: ['classics'],
    year: 1912,
    publisher: null,
    pages: 320,
    series: null,
    seriesNumber: null,
    ageBand: null,
    ratingAvg: null,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    offer: null,
    ebook: null,
    editions: [],
    shelves: [],
    articles: [],
    reviews: [],
    alsoBought: [],
    ...changes,
  };
}
