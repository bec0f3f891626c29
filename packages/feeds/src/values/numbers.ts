import { ValueError } from '../problems';

const MAX_PRICE_CENTS = 100_000_00;
const EURO = /^(?:€|eur(?:o)?)\s*|\s*(?:€|eur(?:o|os|ot)?|евро)\.?$/i;
const OTHER_CURRENCY = /[$£₽¥]|(?<!\p{L})(?:usd|gbp|rub|sek|eek|kr|руб)/iu;
const DATE = /^\d{4}-\d\d-\d\d|^\d\d?([./])\d\d?\1\d{2,4}$|^\d\d?[.-]\s?\p{L}{3,}|^\p{L}{3,5}[.-]\d\d$/u;

/** Digits grouped in threes, then perhaps a fraction after another mark than the groups'. */
const GROUPED = /^(-?[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED = /^(-?)(\d*)(?:[.,](\d+))?$/;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]\d\d?$/i;
/** One point or comma and three digits: thousands in one country, decimals in the next. */
const TWO_WAYS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function plain(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^'|^\+/, '')
    .replace(/^−/, '-')
    .trim();
}

function parseNumber(text: string, what: string): number {
  const [, sign, whole = '', fraction = ''] = UNGROUPED.exec(text) ?? [];
  if (whole || fraction) return Number(`${sign}${whole || 0}.${fraction || 0}`);

  if (EXPONENT.test(text)) return Number(text.replace(',', '.'));
  const grouped = GROUPED.exec(text);
  if (grouped) return Number(`${grouped[1]?.replace(/[^\d-]/g, '')}.${grouped[3] ?? 0}`);
  if (DATE.test(text)) {
    throw new ValueError(
      `is a date: a spreadsheet has mistaken the ${what} for one. Set the column to Number and type it again.`,
    );
  }
  throw new ValueError(`is not a ${what}.`);
}

/** Euros as people write them (`12.95`, `12,95 €`, `1 299,-`), in cents. */
export function readCents(text: string): number {
  if (OTHER_CURRENCY.test(text)) throw new ValueError('is not in euros. Give the price in euros.');
  const amount = plain(plain(text).replace(EURO, '')).replace(/[.,][-–]$/, ',00');
  if (TWO_WAYS.test(amount)) {
    const [thousands, decimals] = [amount.replace(/[.,]/, ''), amount.replace(',', '.')];
    throw new ValueError(`could be ${thousands} euros or ${decimals} euros. Write it with two decimals.`);
  }

  const exact = parseNumber(amount, 'price') * 100;
  const cents = Math.round(exact);
  if (Math.abs(exact - cents) > 1e-3)
    throw new ValueError('has a fraction of a cent. Round it to two decimals.');
  if (cents < 0) throw new ValueError('is below zero.');
  if (cents > MAX_PRICE_CENTS) throw new ValueError(`is over ${MAX_PRICE_CENTS / 100} euros.`);
  return cents;
}

export function readInteger(text: string, min: number, max: number): number {
  const number = plain(text);
  // A whole number cannot end in .234, so that is a group; stock systems do write five as 5.000.
  if (TWO_WAYS.test(number) && number.endsWith('000')) {
    const digits = number.replace(/[.,]/, '');
    throw new ValueError(`could be ${digits} or ${digits.slice(0, -3)}. Write it with digits only.`);
  }
  const value = parseNumber(TWO_WAYS.test(number) ? number.replace(/[.,]/, '') : number, 'number');
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new ValueError(`is not a whole number from ${min} to ${max}.`);
  }
  return value;
}

/** A number whose point or comma always starts its decimals, such as a latitude. */
export function readDecimal(text: string, min: number, max: number): number {
  const value = parseNumber(plain(text), 'number');
  if (value < min || value > max) throw new ValueError(`is not a number from ${min} to ${max}.`);
  return value;
}
