import { describeProblem, FeedError, quoted, ValueError, type Problem } from '../problems';
import { openSource, type ReadOptions, type Source } from '../source';
import { tidy } from '../values/text';
import { csvReadings } from './csv';
import { unguard } from './formula-guard';
import { findHeader, type Columns, type Header } from './header';
import type { RawRow } from './sheet';
import { xlsxSheets } from './xlsx';

type ValueOf<Spec extends Columns, Key extends keyof Spec> = ReturnType<Spec[Key]['read']>;

export type Values<Spec extends Columns> = { [Key in keyof Spec]?: ValueOf<Spec, Key> } & {
  [Key in keyof Spec as Spec[Key] extends { required: true } ? Key : never]: ValueOf<Spec, Key>;
};

export type Row<Spec extends Columns> = { line: number; values: Values<Spec> } | { problems: Problem[] };

export interface Table<Spec extends Columns> {
  columns: (keyof Spec)[];
  rows: AsyncIterable<Row<Spec>>;
}

const CUT_SHORT = 'The file stops in the middle of this row. Get the whole file again, or end the line.';
const SPREADSHEET_ERROR = /^#(?:N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|Н\/Д|ЗНАЧ!|ССЫЛКА!|ИМЯ\?|#{3,})$/;

/** Why a text file's row does not line up with its header, if it does not. */
function misalignment(cells: string[], header: Header): string | undefined {
  const { delimiter } = header.sheet;
  if (!delimiter || cells.length <= header.cells.length) return undefined;

  const hasExtraValues = cells.slice(header.cells.length).some((cell) => cell.trim() !== '');
  const row = cells.join(',');
  const hasSplitDecimal = delimiter === ',' && /(?:^|,)\d{1,4},\d\d?\s?€?,/.test(row) && !/\d\.\d/.test(row);
  if (!hasExtraValues && !hasSplitDecimal) return undefined;
  return `The row has ${cells.length} cells and the header ${header.cells.length}. Put quotation marks around any value with ${delimiter === '\t' ? 'a tab' : `"${delimiter}"`} in it.`;
}

function readRow<Spec extends Columns>({ line, cells }: RawRow, header: Header): Row<Spec> {
  const reason = misalignment(cells, header);
  if (reason) return { problems: [{ line, column: '', reason }] };

  const values: Record<string, unknown> = {};
  const problems: Problem[] = [];
  const refuse = (index: number, reason: string) =>
    problems.push({ line, column: tidy(header.cells[index] ?? ''), reason });

  for (const { key, index, column } of header.found) {
    const text = unguard(tidy(cells[index] ?? ''));
    if (text === '') {
      if (column.required) refuse(index, 'The cell is empty.');
      else if ('whenEmpty' in column) values[key] = column.whenEmpty;
    } else if (SPREADSHEET_ERROR.test(text)) {
      refuse(index, `${quoted(text)} is a formula that gave no value. Mend it and save the sheet again.`);
    } else {
      try {
        values[key] = column.read(text);
      } catch (error) {
        if (!(error instanceof ValueError)) throw error;
        refuse(index, `${quoted(text)} ${error.message}`);
      }
    }
  }
  return problems.length > 0 ? { problems } : { line, values: values as Values<Spec> };
}

async function* readRows<Spec extends Columns>(
  header: Header,
  { onNote }: Source,
): AsyncGenerator<Row<Spec>> {
  let hiddenRows = 0;
  let rowsAbove = header.offset + 1;
  let fewestCells: number | undefined;
  for await (const row of header.sheet.rows()) {
    if (rowsAbove-- > 0 || row.cells.every((cell) => cell.trim() === '')) continue;
    // Files that were joined together, or paged for printing, repeat their header.
    if (header.found.every(({ index }) => row.cells[index]?.trim() === header.cells[index]?.trim())) continue;

    if (row.isHidden) hiddenRows += 1;
    const isCutShort = row.isUnfinished && row.cells.length < (fewestCells ?? 0);
    fewestCells = Math.min(fewestCells ?? header.cells.length, row.cells.length);
    yield isCutShort
      ? { problems: [{ line: row.line, column: '', reason: CUT_SHORT }] }
      : readRow(row, header);
  }
  if (hiddenRows > 0) onNote?.(`Rows that the sheet hides or filters out were read too: ${hiddenRows}.`);
}

/** Streams a CSV, TSV or xlsx table, giving each row's values or its problems. */
export async function openTable<Spec extends Columns>(source: Source, columns: Spec): Promise<Table<Spec>> {
  const sheets = source.kind === 'xlsx' ? await xlsxSheets(source) : await csvReadings(source);
  const header = findHeader(sheets, columns);

  const unread = {
    Columns: header.cells.filter((_, at) => !header.found.some(({ index }) => index === at)),
    Sheets: sheets
      .filter((sheet) => sheet !== header.sheet && sheet.firstRows.length > 0)
      .map(({ name }) => name),
  };
  for (const [what, all] of Object.entries(unread)) {
    const names = all.flatMap((name) => (name?.trim() ? [quoted(name.trim())] : []));
    if (names.length > 0) source.onNote?.(`${what} not read: ${names.join(', ')}.`);
  }
  return { columns: header.found.map(({ key }) => key), rows: readRows(header, source) };
}

const MOST_PROBLEMS_LISTED = 50;

/** Reads a small table whole, or throws a `FeedError` that lists its bad rows. */
export async function readTable<const Spec extends Columns>(
  path: string,
  columns: Spec,
  options?: ReadOptions,
): Promise<(Values<Spec> & { line: number })[]> {
  const table = await openTable(await openSource(path, options), columns);
  const rows: (Values<Spec> & { line: number })[] = [];
  const problems: Problem[] = [];
  for await (const row of table.rows) {
    if ('values' in row) rows.push({ ...row.values, line: row.line });
    else if (problems.push(...row.problems) >= MOST_PROBLEMS_LISTED) break;
  }
  if (problems.length > 0) throw new FeedError(problems.map(describeProblem).join('\n'));
  return rows;
}
