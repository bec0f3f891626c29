import { expect, test } from 'vitest';

import { ValueError } from '../problems';
import { readHours, readMoment } from './time';

test.each([
  ['2027-01-31', '2027-01-31 00:00'],
  ['1.2.2027 9.05', '2027-02-01 09:05'],
  ['2027-01-31T18:00:30', '2027-01-31 18:00:30'],
  ['2027-01-31 24:00', '2027-01-31 24:00'],
])('the moment %s is %s', (text, moment) => {
  expect(readMoment(text)).toBe(moment);
});

test.each(['01/02/2027', '2027-02-30', '2027-01-31 25:00', '2027-01-31 24:30', '2027-01-31T18:00Z', ''])(
  '"%s" is no moment',
  (text) => {
    expect(() => readMoment(text)).toThrow(ValueError);
  },
);

test('hours are read as people write them', () => {
  expect(readHours('9 – 21.30')).toEqual({ opens: '09:00', closes: '21:30' });
  expect(readHours('Suletud')).toBeNull();
  for (const text of ['10', '18-10', '10-12-14', 'all day'])
    expect(() => readHours(text)).toThrow(ValueError);
});
