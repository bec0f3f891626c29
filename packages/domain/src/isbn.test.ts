import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseIsbn, withCheckDigit } from './isbn';

const seeded = { seed: 978 };
const digits = (count: number) => fc.stringMatching(new RegExp(`^[0-9]{${count}}$`));
const isbns = fc
  .tuple(fc.constantFrom('9780', '9785', '9789', '9791', '9798'), digits(8))
  .map((parts) => withCheckDigit(parts.join('')));

describe('parseIsbn', () => {
  it.each([
    ['80-7203-717-X', '9788072037179'],
    ['80-7203-717-x', '9788072037179'],
    ['80-7203-717-х', '9788072037179'],
    ['2253002690', '9782253002697'],
    ['7309044622', '9787309044621'],
    ['9791023500257', '9791023500257'],
    ['9798833029008', '9798833029008'],
    ['9791234566', '9789791234566'],
    ['9791023500257 51299', '9791023500257'],
    ['979102350025751299', '9791023500257'],
    ['978-1-78330-350-2', '9781783303502'],
    ['ISBN-13: 978‑1‑78330‑350‑2', '9781783303502'],
    ['9780000000002', '9780000000002'],
  ])('reads %s', (code, isbn) => {
    expect(parseIsbn(code)).toBe(isbn);
  });

  it.each([
    ['an X that is not ten', '487311336X'],
    ['a wrong check digit', '9780000000001'],
    ['an add-on alone', '51299'],
    ['a UPC', '884912129741'],
    ['a UPC with a leading zero', '0884912129741'],
    ['sheet music', '9790041811529'],
    ['a magazine', '9771234567003'],
    ['a span of years', '1950-2000'],
    ['thirteen letters', 'fffffffffffff'],
    ['nothing', ''],
  ])('refuses %s', (_, code) => {
    expect(parseIsbn(code)).toBeNull();
  });

  it('reads an ISBN however its digits are spaced', () => {
    const gaps = fc.array(fc.constantFrom('', '', '-', ' ', '\u00a0', '–'), { minLength: 13, maxLength: 13 });
    fc.assert(
      fc.property(isbns, gaps, (isbn, between) => {
        expect(parseIsbn([...isbn].map((digit, at) => digit + between[at]).join(''))).toBe(isbn);
      }),
      seeded,
    );
  });

  it('notices any one wrong digit', () => {
    fc.assert(
      fc.property(isbns, fc.nat(12), fc.integer({ min: 1, max: 9 }), (isbn, at, error) => {
        const mistyped = [...isbn].with(at, String((Number(isbn[at]) + error) % 10)).join('');
        expect(parseIsbn(mistyped)).toBeNull();
      }),
      seeded,
    );
  });

  it('accepts exactly one ending for an ISBN-10, and keeps its nine digits', () => {
    fc.assert(
      fc.property(digits(9), (nine) => {
        const accepted = [...'0123456789X'].flatMap((ending) => parseIsbn(nine + ending) ?? []);
        expect(accepted).toEqual([expect.stringMatching(`^978${nine}\\d$`)]);
        expect(parseIsbn(accepted[0]!)).toBe(accepted[0]);
      }),
      seeded,
    );
  });
});
