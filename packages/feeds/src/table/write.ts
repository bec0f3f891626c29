import { stringify } from 'csv-stringify/sync';

import { guard } from './formula-guard';

export type Cell = string | number | null | undefined;

/** A negative amount is a number to a spreadsheet, and must stay one to be summed. */
const PLAIN_NUMBER = /^-\d+(?:[.,]\d+)?$/;

/** Rows as CSV text in which no cell can run as a formula. A long table can be written a part at a time. */
export function toCsv(rows: Cell[][], delimiter = ','): string {
  return stringify(rows, {
    delimiter,
    quoted_match: /[\r\n]/,
    cast: { string: (text) => (PLAIN_NUMBER.test(text) ? text : guard(text)) },
  });
}
