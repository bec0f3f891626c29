import { SHOP_TIME_ZONE } from '@bookstore/domain/locales';
import Table from 'cli-table3';

type Cell = string | number | boolean | Date | null | undefined;

/** Customers' and suppliers' text must not be able to steer the terminal. */
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|\p{Bidi_Control}/gu;

export const printable = (text: string): string => text.replace(CONTROL_CHARACTERS, '\ufffd');

/** Standard output is kept for the result. */
export const warn = (text: string): void => console.error(printable(text));

/** Prints a command's result: as JSON under `--json`, and otherwise in the words that `describe` gives. */
export function print<Result>(
  { json }: { json?: boolean },
  result: Result,
  describe: (result: Result) => string,
): void {
  console.log(json ? JSON.stringify(result, null, 2) : printable(describe(result)));
}

/** `2027-01-31 18:00` in Estonia, which is how commands take a time too. Swedish writes dates that way. */
export const shopTime = (time: Date): string =>
  time.toLocaleString('sv', { timeZone: SHOP_TIME_ZONE, dateStyle: 'short', timeStyle: 'short' });

function cellText(cell: Cell): string {
  return cell instanceof Date ? shopTime(cell) : printable(String(cell ?? ''));
}

/** Lays rows out under headings: `table(orders, { Order: (order) => order.number })`. */
export function table<Row>(
  rows: Row[],
  columns: Record<string, (row: Row) => Cell>,
  whenEmpty = 'None.',
): string {
  if (rows.length === 0) return whenEmpty;
  const layout = new Table({ head: Object.keys(columns), style: { head: [], border: [], compact: true } });
  for (const row of rows) layout.push(Object.values(columns).map((cell) => cellText(cell(row))));
  return layout.toString();
}
