import { ageBands } from '@bookstore/domain/books';
import { withCheckDigit } from '@bookstore/domain/isbn';
import fc from 'fast-check';

export const isbns = fc.stringMatching(/^978[0-9]{9}$/).map(withCheckDigit);

/** Whatever means something to a CSV parser, a spreadsheet or the list syntax. */
const pieces = [...'aõЖ7 ,;"\'|\\=+-@#€😀', '""', '\\|', "'=", '=1+1', '<b>'];

function textOf(units: string[]) {
  return fc
    .string({ unit: fc.constantFrom(...units), minLength: 1, maxLength: 12 })
    .map((text) => text.trim())
    .filter(Boolean);
}

const lines = textOf(pieces);
const paragraphs = textOf([...pieces, '\n', '\t']);
const listOf = (items: fc.Arbitrary<string>) => fc.array(items, { minLength: 1, maxLength: 3 });
const cents = fc.integer({ min: 1, max: 10_000_000 });

export const books = fc.record(
  {
    isbn: isbns,
    title: lines,
    priceCents: cents,
    oldPriceCents: fc.option(cents),
    authors: listOf(lines),
    language: fc.constantFrom('et', 'ru', 'fur'),
    year: fc.integer({ min: -1750, max: 2030 }),
    subjects: listOf(lines),
    stockQty: fc.nat(1_000_000),
    popularity: fc.nat(),
    publisher: lines,
    pages: fc.integer({ min: 1, max: 5000 }),
    series: lines,
    seriesNumber: fc.nat(400).map((eighths) => eighths / 8),
    ageBand: fc.constantFrom(...ageBands),
    work: lines,
    description: paragraphs,
    quotes: listOf(paragraphs),
    coverUrl: fc.constant('https://covers.example/a,b;c=1.jpg'),
    hidden: fc.boolean(),
  },
  { requiredKeys: ['isbn', 'title', 'priceCents', 'oldPriceCents'] },
);
