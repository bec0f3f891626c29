import Table from 'cli-table3';

type Cell = string | number | boolean | Date | null | undefined;

/** Customers' and suppliers' text must not be able to steer the terminal. */
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|\p{Bidi_Control}/gu;

export const printable = (text: string): string => text.replace(CONTROL_CHARACTERS, '\ufffd');

/** Prints a command's result: as JSON under `--json`, and otherwise in the words that `describe` gives. */
export function print<Result>(
  { json }: { json?: boolean },
  result: Result,
  describe: (result: Result) => string,
): void {
  console.log(json ? JSON.stringify(result, null, 2) : printable(describe(result)));
}

function cellText(cell: Cell): string {
  const text = cell instanceof Date ? `${cell.toISOString().slice(0, 16).replace('T', ' ')}Z` : cell;
  return printable(String(text ?? ''));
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
