import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isMobile, toEstonianPhone } from './phone';

test.each([
  ['5555 1234', '+37255551234', true],
  ['+372 512-3456', '+3725123456', true],
  ['00372 8123 4567', '+37281234567', true],
  ['(372) 600 1234', '+3726001234', false],
  ['3721234', '+3723721234', false],
])('%s is %s', (typed, phone, mobile) => {
  expect([toEstonianPhone(typed), isMobile(phone)]).toEqual([phone, mobile]);
});

test.each(['', '112', '555123', '555512345', '60012345', '9001234', '+358 40 1234567', '5555 1234 ext 2'])(
  '"%s" is not an Estonian number',
  (typed) => expect(toEstonianPhone(typed)).toBeNull(),
);

test('a number that was accepted is accepted again unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\+372 ?)?[3-8]\d{2} ?\d{4}$/), (typed) => {
      const phone = toEstonianPhone(typed);
      return phone !== null && toEstonianPhone(phone) === phone;
    }),
    { seed: 7 },
  );
});
