const LABEL = /^isbn(?:-?1[03](?=[:\s]))?:?/i;
const SEPARATORS = /[\s\u00ad\u200b-\u200f\u2010-\u2015\u2212-]/g;
/** An EAN-13, perhaps with the two- or five-digit add-on that is printed beside it. */
const EAN_WITH_ADD_ON = /^(\d{13})(?:\d{2}|\d{5})?$/;
/** 979-0 is sheet music. */
const BOOK_PREFIX = /^(?:978|979[1-9])/;

function weightedSum(digits: string, weightAt: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    sum += (digits[index] === 'X' ? 10 : Number(digits[index])) * weightAt(index);
  }
  return sum;
}

/** Completes twelve digits to an EAN-13. */
export function withCheckDigit(twelveDigits: string): string {
  const sum = weightedSum(twelveDigits, (index) => (index % 2 === 0 ? 1 : 3));
  return twelveDigits + String((10 - (sum % 10)) % 10);
}

/** The ISBN-13 that a typed, printed or scanned code stands for, or null when it is not a book's. */
export function parseIsbn(input: string): string | null {
  const code = input.normalize('NFKC').trim().replace(LABEL, '').replace(SEPARATORS, '').toUpperCase();

  // A Russian keyboard gives the Cyrillic letter for the final X.
  const isbn10 = code.replace(/Х$/, 'X');
  if (/^\d{9}[\dX]$/.test(isbn10)) {
    const isValid = weightedSum(isbn10, (index) => 10 - index) % 11 === 0;
    return isValid ? withCheckDigit(`978${isbn10.slice(0, 9)}`) : null;
  }

  const ean = EAN_WITH_ADD_ON.exec(code)?.[1];
  return ean && BOOK_PREFIX.test(ean) && withCheckDigit(ean.slice(0, 12)) === ean ? ean : null;
}
