import { stringify } from 'csv-stringify/sync';

import { guard } from './formula-guard';

export type Cell = string | number | null | undefined;

/** A negative amount is a number to a spreadsheet, and must stay one to be summed. */
const PLAIN_NUMBER = /^-\d+(?:[.,]\d+)?$/;

/** `excel` is what Excel opens rightly on an Estonian or Russian computer. */
export type Dialect = 'standard' | 'excel';

/** Rows as CSV text in which no cell can run as a formula. A long table can be written a part at a time. */
export function toCsv(rows: Cell[][], dialect: Dialect = 'standard'): string {
  return stringify(rows, {
    delimiter: dialect === 'excel' ? ';' : ',',
    quoted_match: /[\r\n]/,
    cast: { string: (text) => (PLAIN_NUMBER.test(text) ? text : guard(text)) },
  });
}

/** A file's first line. Excel knows UTF-8 only by its byte-order mark. */
export function csvHeading(names: string[], dialect: Dialect): string {
  return (dialect === 'excel' ? '\ufeff' : '') + toCsv([names], dialect);
}

export function decimalText(text: string, dialect: Dialect): string {
  return dialect === 'excel' ? text.replace('.', ',') : text;
}
