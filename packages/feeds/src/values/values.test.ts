import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isbns } from '../../test/books';
import { ValueError } from '../problems';
import { readIsbn } from './isbn';
import { readLanguage } from './language';
import { readCents, readInteger } from './numbers';

const seeded = { seed: 1295, numRuns: 300 };

describe('readCents', () => {
  it('reads any price as any country writes it', () => {
    const locales = fc.constantFrom('et-EE', 'ru-RU', 'en-IE', 'de-DE', 'de-CH', 'fr-FR');
    const styles = fc.constantFrom<Intl.NumberFormatOptions>(
      { style: 'currency', currency: 'EUR' },
      { style: 'currency', currency: 'EUR', currencyDisplay: 'code' },
      { minimumFractionDigits: 2 },
      { minimumFractionDigits: 4 },
      { useGrouping: false },
    );
    fc.assert(
      fc.property(fc.nat(10_000_000), locales, styles, (cents, locale, style) => {
        expect(readCents((cents / 100).toLocaleString(locale, style))).toBe(cents);
      }),
      seeded,
    );
  });

  it('gives whole cents or a reason for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159., -€e'), maxLength: 9 }), (text) => {
        try {
          expect(String(readCents(text))).toMatch(/^\d+$/);
        } catch (error) {
          expect(error).toBeInstanceOf(ValueError);
        }
      }),
      seeded,
    );
  });

  it.each([
    ['12,-', 1200],
    ['.5', 50],
    ['12.949999999999999', 1295],
    ['1 299 евро', 129_900],
  ])('reads %s', (text, cents) => {
    expect(readCents(text)).toBe(cents);
  });

  it.each([
    ['1.234', 'could be 1234 euros or 1.234 euros'],
    ['12,950', 'could be 12950 euros or 12.950 euros'],
    ['12 95', 'is not a price'],
    ['1,23,45', 'is not a price'],
    ['11.6555', 'fraction of a cent'],
    ['-5', 'below zero'],
    ['$12.95', 'not in euros'],
    ['12.mai', 'is a date'],
    ['9789949000005', 'is over'],
  ])('refuses %s', (text, reason) => {
    expect(() => readCents(text)).toThrow(reason);
  });
});

describe('readInteger', () => {
  it.each([
    ['1 200', 1200],
    ['1,200', 1200],
    ['4.942.365', 4_942_365],
    ['5,00', 5],
    ['−750', -750],
  ])('reads %s', (text, value) => {
    expect(readInteger(text, -1000, 5_000_000)).toBe(value);
  });

  it.each([
    ['5.000', 'could be 5000 or 5'],
    ['2.5', 'not a whole number'],
    ['>10', 'is not a number'],
  ])('refuses %s', (text, reason) => {
    expect(() => readInteger(text, 0, 10_000)).toThrow(reason);
  });
});

describe('readIsbn', () => {
  it('sees through what keeps a long number whole in a spreadsheet', () => {
    fc.assert(
      fc.property(isbns, (isbn) => {
        const grouped = ['en', 'et', 'de'].map((locale) => Number(isbn).toLocaleString(locale));
        const forms = [`="${isbn}"`, `'${isbn}`, `${isbn}.0`, Number(isbn).toExponential(12), ...grouped];
        expect(forms.map(readIsbn)).toEqual(forms.map(() => isbn));
      }),
      seeded,
    );
  });

  it('never takes a rounded ISBN for a book', () => {
    fc.assert(
      fc.property(isbns, fc.integer({ min: 1, max: 11 }), (isbn, decimals) => {
        expect(() => readIsbn(Number(isbn).toExponential(decimals).toUpperCase())).toThrow(
          'spreadsheet rounded',
        );
      }),
      seeded,
    );
  });

  it.each([
    ['9,78995E+12', 'column set to Text'],
    ['9789950000000', 'spreadsheet rounded'],
    ['439023483', 'leading zeros'],
    ['9780000000001', 'check digit'],
    ['4740098012345', 'is not an ISBN'],
  ])('explains %s', (text, reason) => {
    expect(() => readIsbn(text)).toThrow(reason);
  });
});

it('reads a language by code or by name', () => {
  const written = ['ET', 'est', 'et-EE', 'Eesti keel', 'Estonian', 'эстонский'];
  expect(written.map(readLanguage)).toEqual(written.map(() => 'et'));
  expect(() => readLanguage('Elvish')).toThrow('language code');
});
