import { bookSchema, type Book } from '@bookstore/domain/api/catalogue';

import { queryClient } from '@/api/query-client';

function within(value: unknown, isbn: string): Book | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  const book = 'isbn' in value && value.isbn === isbn ? bookSchema.safeParse(value).data : undefined;
  return Object.values(value).reduce<Book | undefined>((found, part) => found ?? within(part, isbn), book);
}

/** A book that some screen has already shown, so that scanning it needs no connection. */
export function seenBook(isbn: string): Book | undefined {
  return within(queryClient.getQueriesData({}), isbn);
}
