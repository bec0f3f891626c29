import { toDecimal } from '@bookstore/domain/money';

import { csvHeading, decimalText, toCsv, type Dialect } from '../table/write';
import { writeList } from '../values/text';
import { bookFields, columnName } from './columns';
import type { BookFields } from './record';

export type FieldValue = Required<BookFields>[keyof BookFields];
export type WrittenBook = { isbn: string } & { [Field in keyof BookFields]?: BookFields[Field] | null };

/** A field as the import format writes it. */
export function fieldText(field: keyof BookFields, value: FieldValue | undefined): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return writeList(value);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return typeof value === 'number' && field.endsWith('Cents') ? toDecimal(value) : String(value);
}

export interface StoreStock {
  isbn: string;
  store: string;
  stock: number;
}

/** A hyphen keeps Excel from rounding the ISBN. */
function isbnText(isbn: string, dialect: Dialect): string {
  return dialect === 'excel' ? `${isbn.slice(0, 3)}-${isbn.slice(3)}` : isbn;
}

function excelText(field: keyof BookFields, value: FieldValue | undefined): string {
  const text = fieldText(field, value);
  if (typeof value === 'number') return decimalText(text, 'excel');
  // With a hyphen, 6-9 would become a date.
  return field === 'ageBand' ? text.replace('-', '…') : text;
}

export function csvHeader(dialect: Dialect): string {
  return csvHeading(['isbn', ...bookFields.map(columnName)], dialect);
}

export function csvRows(books: WrittenBook[], dialect: Dialect): string {
  const write = dialect === 'excel' ? excelText : fieldText;
  const rows = books.map((book) => [
    isbnText(book.isbn, dialect),
    // Most cells are empty, and null spares them the checks that text gets.
    ...bookFields.map((field) => write(field, book[field]) || null),
  ]);
  return toCsv(rows, dialect);
}

export function stockHeader(dialect: Dialect): string {
  return csvHeading(['isbn', 'store', 'stock'], dialect);
}

export function stockRows(counts: StoreStock[], dialect: Dialect): string {
  const rows = counts.map(({ isbn, store, stock }) => [isbnText(isbn, dialect), store, stock]);
  return toCsv(rows, dialect);
}
