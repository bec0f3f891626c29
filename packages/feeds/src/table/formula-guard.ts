// A spreadsheet runs a cell that starts with = + - or @, and an apostrophe in front stops it. One that is
// set to another delimiter also starts a cell after each semicolon, comma, tab and line break in our text.
// Text that already has apostrophes there gets one more, so that reading gives back exactly what was written.
const CELL_START = String.raw`(^\s*|[;,\t\r\n])`;
const SIGN = /[=+\-@＝＋－＠]/;
const FORMULA = `(?='*${SIGN.source})`;

const UNGUARDED = new RegExp(CELL_START + FORMULA, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA}`, 'g');

export function guard(text: string): string {
  return SIGN.test(text) ? text.replace(UNGUARDED, "$1'") : text;
}

export function unguard(text: string): string {
  return text.includes("'") ? text.replace(GUARDED, '$1') : text;
}
