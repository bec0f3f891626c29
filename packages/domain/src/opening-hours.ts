import type { Store } from './api/stores';
import { SHOP_TIME_ZONE } from './locales';

type Schedule = Pick<Store, 'hours' | 'holidays'>;

export interface OpeningDay {
  /** `2027-01-05`, in Estonia. */
  date: string;
  spans: { open: string; close: string }[];
  isHoliday: boolean;
}

export type Opening =
  | { state: 'open'; until: string }
  | { state: 'opens'; at: string; date: string; daysAhead: number }
  | { state: 'closed' };

const DAY_MS = 86_400_000;
const WEEK = 7;

let clock: Intl.DateTimeFormat | undefined;

/** The date and time in Estonia, as `2027-01-05` and `21:00`. */
export function shopClock(instant: Date): { date: string; time: string } {
  clock ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: SHOP_TIME_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const part = Object.fromEntries(clock.formatToParts(instant).map(({ type, value }) => [type, value]));
  return { date: `${part.year}-${part.month}-${part.day}`, time: `${part.hour}:${part.minute}` };
}

/** Today and the six days after it. A holiday's hours replace its weekday's. */
export function weekAhead({ hours, holidays }: Schedule, now: Date): OpeningDay[] {
  // Calendar days are counted in UTC, where none is 23 or 25 hours long.
  const today = Date.parse(shopClock(now).date);
  return Array.from({ length: WEEK }, (_, daysAhead) => {
    const day = new Date(today + daysAhead * DAY_MS);
    const date = day.toISOString().slice(0, 10);
    const exceptions = holidays.filter((holiday) => holiday.date === date);
    const isHoliday = exceptions.length > 0;
    const spans = (isHoliday ? exceptions : hours.filter((usual) => usual.day % WEEK === day.getUTCDay()))
      .flatMap(({ open, close }) => (open && close ? [{ open, close }] : []))
      .sort((a, b) => a.open.localeCompare(b.open));
    return { date, spans, isHoliday };
  });
}

export function openingAt(schedule: Schedule, now: Date): Opening {
  const { time } = shopClock(now);
  for (const [daysAhead, { date, spans }] of weekAhead(schedule, now).entries()) {
    const span = spans.find(({ close }) => daysAhead > 0 || close > time);
    if (!span) continue;
    return daysAhead === 0 && span.open <= time
      ? { state: 'open', until: span.close }
      : { state: 'opens', at: span.open, date, daysAhead };
  }
  return { state: 'closed' };
}
