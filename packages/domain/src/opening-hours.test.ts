import { expect, test } from 'vitest';

import { openingAt, weekAhead } from './opening-hours';

const store = {
  hours: [
    ...[1, 2, 3, 4, 5].map((day) => ({ day, open: '10:00', close: '21:00' })),
    { day: 7, open: '11:00', close: '17:00' },
  ],
  holidays: [
    { date: '2027-02-23', open: '10:00', close: '15:00' },
    { date: '2027-02-24', open: null, close: null },
  ],
};

test.each([
  ['at opening, in winter', '2027-01-05T08:00Z', { state: 'open', until: '21:00' }],
  ['a minute before it', '2027-01-05T07:59Z', { state: 'opens', at: '10:00', daysAhead: 0 }],
  ['at opening, in summer', '2027-07-06T07:00Z', { state: 'open', until: '21:00' }],
  ['at closing', '2027-01-05T19:00Z', { state: 'opens', daysAhead: 1 }],
  ['past midnight in Estonia but not in UTC', '2027-01-05T22:30Z', { date: '2027-01-06', daysAhead: 0 }],
  ['before a day with no hours', '2027-01-08T20:00Z', { state: 'opens', at: '11:00', daysAhead: 2 }],
  ['on the morning that the clocks go forward', '2027-03-28T08:00Z', { state: 'open', until: '17:00' }],
  ['on a short day', '2027-02-23T12:00Z', { state: 'open', until: '15:00' }],
  ['before a closed holiday', '2027-02-23T13:00Z', { state: 'opens', date: '2027-02-25' }],
])('%s', (_, now, opening) => {
  expect(openingAt(store, new Date(now))).toMatchObject(opening);
});

test('a store with no hours is closed', () => {
  expect(openingAt({ hours: [], holidays: [] }, new Date())).toEqual({ state: 'closed' });
});

test('a lunch break closes the store until the afternoon', () => {
  const hours = [
    { day: 2, open: '14:00', close: '18:00' },
    { day: 2, open: '09:00', close: '13:00' },
  ];
  expect(openingAt({ hours, holidays: [] }, new Date('2027-01-05T11:30Z'))).toMatchObject({ at: '14:00' });
});

test('the week ahead marks the holidays', () => {
  const week = weekAhead(store, new Date('2027-02-22T12:00Z'));
  expect(week.filter((day) => day.isHoliday)).toEqual([
    { date: '2027-02-23', spans: [{ open: '10:00', close: '15:00' }], isHoliday: true },
    { date: '2027-02-24', spans: [], isHoliday: true },
  ]);
});
