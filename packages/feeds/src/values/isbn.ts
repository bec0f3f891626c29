import { parseIsbn } from '@bookstore/domain/isbn';

import { ValueError } from '../problems';

const KEEP_AS_TEXT = 'Go back to the original file and open it with the ISBN column set to Text.';

/** An ISBN-13 or ISBN-10 in a cell, as its thirteen digits. */
export function readIsbn(text: string): string {
  const plain = parseIsbn(text);
  if (plain) return plain;

  // Spreadsheets and their users wrap long numbers to keep them whole: ="978…", '978…, 978….00
  const code = text.replace(/^="(.*)"$|^'/, '$1').replace(/[.,]0{1,2}$/, '');
  const isbn = parseIsbn(code) ?? parseIsbn(code.replace(/^9([.,])\d{3}(?:\1\d{3}){3}$/, withoutMarks));
  if (isbn) return isbn;

  const scientific = /^9[.,](\d{12})e\+?12$/i.exec(code);
  if (scientific) return readIsbn(`9${scientific[1]}`);
  if (/^\d(?:[.,]\d+)?[eе]\+?\d+$|^97[89]\d{4}0{6}$/i.test(code)) {
    throw new ValueError(
      `is an ISBN that a spreadsheet rounded, and its last digits are lost. ${KEEP_AS_TEXT}`,
    );
  }
  if (/^\d{7,9}$/.test(code) && parseIsbn(code.padStart(10, '0'))) {
    throw new ValueError(`looks like an ISBN-10 whose leading zeros a spreadsheet dropped. ${KEEP_AS_TEXT}`);
  }
  if (/^(?:97[89]\d{10}|\d{9}[\dx])$/i.test(code.replace(/[\s-]/g, '')) && !code.startsWith('9790')) {
    throw new ValueError('has the wrong check digit, so one of its digits is mistyped.');
  }
  throw new ValueError('is not an ISBN, which has 13 digits starting 978 or 979, or 10 digits.');
}

function withoutMarks(grouped: string): string {
  return grouped.replace(/\D/g, '');
}
