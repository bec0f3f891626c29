import { expect, test } from 'vitest';

import { arrivalWindow } from './arrival';

test.each([
  ['a minute before the cut-off in winter', '2027-01-05T11:59Z', '2027-01-06', '2027-01-07'],
  ['at the cut-off in winter', '2027-01-05T12:00Z', '2027-01-07', '2027-01-08'],
  ['at the cut-off in summer', '2027-07-06T11:00Z', '2027-07-08', '2027-07-09'],
  ['after midnight in Tallinn but not in UTC', '2027-01-05T22:30Z', '2027-01-07', '2027-01-08'],
  ['on a Saturday', '2027-01-09T08:00Z', '2027-01-12', '2027-01-13'],
  ['before Midsummer', '2027-06-22T08:00Z', '2027-06-25', '2027-06-28'],
  ['before Good Friday 2025', '2025-04-17T08:00Z', '2025-04-21', '2025-04-22'],
  ['before Good Friday 2027', '2027-03-25T08:00Z', '2027-03-29', '2027-03-30'],
  ['before Good Friday 2038, the latest there can be', '2038-04-22T08:00Z', '2038-04-26', '2038-04-27'],
])('one to two working days from %s', (_, start, earliest, latest) => {
  expect(arrivalWindow(new Date(start), { minDays: 1, maxDays: 2 })).toEqual({ earliest, latest });
});
