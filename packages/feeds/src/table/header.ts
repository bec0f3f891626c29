import { FeedError, quoted } from '../problems';
import type { Sheet } from './sheet';

export interface Column<Value> {
  /** The names it goes by, the usual one first. Case, spaces and punctuation do not matter. */
  headers: readonly [string, ...string[]];
  /** Reads a cell that is not empty, or throws a `ValueError`. */
  read(text: string): Value;
  /** The file must have this column, and every row a value in it. */
  required?: boolean;
  /** What an empty cell means. Without this, it gives no value. */
  whenEmpty?: Value;
}

export type Columns = Record<string, Column<unknown>>;

export interface Header {
  sheet: Sheet;
  /** How many rows stand above it. */
  offset: number;
  cells: string[];
  found: { key: string; index: number; column: Column<unknown> }[];
}

/** Units that leave a column's meaning as it is. `Price (USD)` and `Hind km-ta` stay unknown. */
const UNITS = /(?<!\p{L})(?:eur|евро|tk|pcs|шт|km-ga|käibemaksuga|incl\.? vat|с ндс)(?!\p{L})/gu;

export function foldName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNITS, '')
    .replaceAll('ё', 'е')
    .replace(/[^\p{L}\p{N}%]/gu, '');
}

function matchColumns(cells: string[], columns: Columns): Header['found'] {
  const names = cells.map(foldName);
  return Object.entries(columns).flatMap(([key, column]) => {
    const index = column.headers.map((name) => names.indexOf(foldName(name))).find((at) => at >= 0);
    return index === undefined ? [] : [{ key, index, column }];
  });
}

/** The row that names the most columns, which passes over titles and notes above the table. */
export function findHeader(sheets: Sheet[], columns: Columns): Header {
  const required = Object.values(columns).filter((column) => column.required);
  const missingFrom = ({ found }: Header) =>
    required.filter((needed) => !found.some(({ column }) => column === needed));

  const [best] = sheets
    .flatMap((sheet) =>
      sheet.firstRows.map((cells, offset) => ({ sheet, offset, cells, found: matchColumns(cells, columns) })),
    )
    .sort((a, b) => missingFrom(a).length - missingFrom(b).length || b.found.length - a.found.length);

  if (!best?.found.length || missingFrom(best).length > 0) {
    const names = (best ? missingFrom(best) : required)
      .map(({ headers }) => quoted(headers[0]))
      .join(' and ');
    throw new FeedError(
      `No header row has a column called ${names}. Put the columns’ names above the first row.`,
    );
  }

  const names = best.cells.map(foldName);
  const repeated = best.found.find(({ index }) => names.includes(names[index] ?? '', index + 1));
  if (repeated) {
    throw new FeedError(
      `Two columns are called ${quoted(best.cells[repeated.index] ?? '')}. Remove or rename one.`,
    );
  }
  return best;
}
