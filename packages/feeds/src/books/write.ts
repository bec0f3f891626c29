import { toDecimal } from '@bookstore/domain/money';

import { toCsv } from '../table/write';
import { writeList } from '../values/text';
import { bookFields, columnName } from './columns';
import type { BookFields } from './record';

export type FieldValue = Required<BookFields>[keyof BookFields];
export type WrittenBook = { isbn: string } & { [Field in keyof BookFields]?: BookFields[Field] | null };

/** `excel` is what Excel opens rightly on an Estonian or Russian computer. */
export type Dialect = 'standard' | 'excel';

/** A field as the import format writes it. */
export function fieldText(field: keyof BookFields, value: FieldValue | undefined): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return writeList(value);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return typeof value === 'number' && field.endsWith('Cents') ? toDecimal(value) : String(value);
}

export function csvHeader(dialect: Dialect): string {
  const names = [['isbn', ...bookFields.map(columnName)]];
  return dialect === 'excel' ? `\ufeff${toCsv(names, ';')}` : toCsv(names);
}

function excelText(field: keyof BookFields, value: FieldValue | undefined): string {
  const text = fieldText(field, value);
  if (typeof value === 'number') return text.replace('.', ',');
  // With a hyphen, 6-9 would become a date.
  return field === 'ageBand' ? text.replace('-', '…') : text;
}

export function csvRows(books: WrittenBook[], dialect: Dialect): string {
  const write = dialect === 'excel' ? excelText : fieldText;
  const rows = books.map((book) => [
    // A hyphen keeps Excel from rounding the ISBN.
    dialect === 'excel' ? `${book.isbn.slice(0, 3)}-${book.isbn.slice(3)}` : book.isbn,
    ...bookFields.map((field) => write(field, book[field])),
  ]);
  return toCsv(rows, dialect === 'excel' ? ';' : ',');
}
