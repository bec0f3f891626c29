import fc from 'fast-check';
import { expect, test } from 'vitest';

import { characterCount, lengthFault } from './characters';

const characters = [
  ...'aZ õЙ漢.',
  ...['o\u0303', 'и\u0306', 'а\u0301', '\r\n', '한'.normalize('NFD'), 'कि', 'น้ำ', 'שָׁ'],
  ...['😀', '👍🏽', '❤️', '1️⃣', '🇪🇪', '👨‍👩‍👧‍👦', '🏳️‍🌈', '👩🏿‍❤️‍💋‍👨🏻', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
];

test('counts as Unicode’s own segmentation does', () => {
  const segmenter = new Intl.Segmenter();
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...characters), maxLength: 30 }), (text) => {
      expect(characterCount(text)).toBe([...segmenter.segment(text)].length);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test.each([
  [' a ', 'too_short'],
  ['ab', null],
  ['👍🏽👍🏽👍🏽', null],
  ['abcd', 'too_long'],
])('%j against 2 to 3 characters is %s', (text, fault) => {
  expect(lengthFault(text, { least: 2, most: 3 })).toBe(fault);
});
