import fc from 'fast-check';
import { expect, test } from 'vitest';

import { slipsBetween } from './slips';

test.each([
  ['kevade', 'kevade', 0, 0],
  ['kveade', 'kevade', 1, 1],
  ['kevde', 'kevade', 1, 1],
  ['kevadde', 'kevade', 1, 1],
  ['kewate', 'kevade', 2, 2],
  ['kew', 'kevade', 4, 1],
  ['', 'kevade', 6, 0],
])('%s is from %s by %i slips, and from its beginning by %i', (typed, word, whole, beginning) => {
  expect(slipsBetween(typed, word)).toEqual({ whole, beginning });
});

test('the count is the same both ways, and zero only for the same word', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abя'), maxLength: 7 });
  fc.assert(
    fc.property(word, word, (a, b) => {
      expect(slipsBetween(a, b).whole).toBe(slipsBetween(b, a).whole);
      expect(slipsBetween(a, b).whole === 0).toBe(a === b);
    }),
    { seed: 1 },
  );
});
