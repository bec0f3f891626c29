import { shopClock } from './opening-hours';

/** Orders paid before this time on a working day leave the warehouse that day. */
const CUT_OFF = '14:00';
const DAY_MS = 86_400_000;
const FIXED_HOLIDAYS = ['01-01', '02-24', '05-01', '06-23', '06-24', '08-20', '12-24', '12-25', '12-26'];

export interface Transit {
  minDays: number;
  maxDays: number;
}

const dateOf = (day: number): string => new Date(day).toISOString().slice(0, 10);

/** By Gauss's rule for Easter, in Lichtenberg's form. Estonia's other movable holidays are Sundays. */
function goodFriday(year: number): number {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const cycle = year % 19;
  const moon = (19 * cycle + 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = Date.UTC(year, 2, 21 + moon - Math.floor((moon + Math.floor(cycle / 11)) / 29));
  return fullMoon + (5 - new Date(fullMoon).getUTCDay()) * DAY_MS;
}

function isWorkingDay(day: number): boolean {
  const date = new Date(day);
  const isWeekend = date.getUTCDay() % 6 === 0;
  return (
    !isWeekend && !FIXED_HOLIDAYS.includes(dateOf(day).slice(5)) && day !== goodFriday(date.getUTCFullYear())
  );
}

/** The first working day from `day` on, and then `count` more. */
function addWorkingDays(day: number, count: number): number {
  if (!isWorkingDay(day)) return addWorkingDays(day + DAY_MS, count);
  return count === 0 ? day : addWorkingDays(day + DAY_MS, count - 1);
}

/** The first and the last date on which a parcel that is ready to go at `start` should arrive. */
export function arrivalWindow(
  start: Date,
  { minDays, maxDays }: Transit,
): { earliest: string; latest: string } {
  const { date, time } = shopClock(start);
  const dispatch = Date.parse(date) + (time < CUT_OFF ? 0 : DAY_MS);
  return {
    earliest: dateOf(addWorkingDays(dispatch, minDays)),
    latest: dateOf(addWorkingDays(dispatch, maxDays)),
  };
}
