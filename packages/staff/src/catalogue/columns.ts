import { bookFields, columnName } from '@bookstore/feeds/books/columns';
import type { BookFields } from '@bookstore/feeds/books/record';

/** Each field is kept in the column of `shop.books` that has its name. */
export function databaseColumn(field: keyof BookFields): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

export const fieldsByColumn = new Map(bookFields.map((field) => [databaseColumn(field), field]));

/** From a column of `shop.books` to its name in a file, for messages that are written in SQL. */
export const fileNamesJson = JSON.stringify(
  Object.fromEntries(bookFields.map((field) => [databaseColumn(field), columnName(field)])),
);
