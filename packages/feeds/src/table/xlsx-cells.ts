import { childrenOf, textOf, type XmlElement } from '../xml';

export type NumberStyle = 'number' | 'percent' | 'date';

export interface Workbook {
  strings: string[];
  styles: NumberStyle[];
  /** The day that a date's number counts from, in milliseconds. */
  epoch: number;
}

const DAY_SECONDS = 86_400;
const BUILT_IN_DATES = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47];
const BUILT_IN_PERCENTS = [9, 10];

export function numberStyle(formatId: number, formatCode = ''): NumberStyle {
  const symbols = formatCode.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (BUILT_IN_DATES.includes(formatId) || /[dmyh]/i.test(symbols)) return 'date';
  return BUILT_IN_PERCENTS.includes(formatId) || symbols.includes('%') ? 'percent' : 'number';
}

/** The text of a string that may be formatted in runs, without its phonetic hints. */
export function richText(element: XmlElement): string {
  const parts = childrenOf(element).map((child) => {
    if (child.name === 'r') return richText(child);
    return child.name === 't' ? textOf(child) : '';
  });
  return parts
    .join('')
    .replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function dateText(days: number, epoch: number): string {
  const date = new Date(epoch + Math.round(days * DAY_SECONDS) * 1000);
  if (Number.isNaN(date.getTime())) return String(days);
  const [day = '', time = ''] = date.toISOString().split('T');
  if (days < 1) return time.slice(0, 5);
  return Number.isInteger(days) ? day : `${day} ${time.slice(0, 5)}`;
}

/** A spreadsheet keeps 15 digits. Those past them are noise from binary fractions, or zeros for lost ones. */
function shown(value: number): string {
  const kept = Number(value.toPrecision(15));
  return Math.abs(kept) < 1e15 ? String(kept) : kept.toExponential();
}

export function cellText(cell: XmlElement, { strings, styles, epoch }: Workbook): string {
  const child = (name: string) => childrenOf(cell).find((element) => element.name === name);
  const inline = child('is');
  if (inline) return richText(inline);

  const value = textOf(child('v') ?? '');
  const { t: type = 'n', s: styleIndex = 0 } = cell.attributes;
  if (value === '') {
    // An empty result is stored as a string; anything else means the formula was never worked out.
    return child('f') && type !== 'str' ? '#N/A' : '';
  }
  if (type === 's') return strings[Number(value)] ?? '';
  if (type !== 'n') return value;

  const style = styles[Number(styleIndex)];
  if (style === 'date') return dateText(Number(value), epoch);
  return style === 'percent' ? `${shown(Number(value) * 100)}%` : shown(Number(value));
}
