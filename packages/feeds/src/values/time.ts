import { z } from 'zod';

import { ValueError } from '../problems';

/** `2027-01-31` or `31.01.2027`, as the first. */
export function readDate(text: string): string {
  const [, day = '', month = '', year] = /^(\d\d?)\.(\d\d?)\.(\d{4})$/.exec(text) ?? [];
  const date = year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
  if (!date.startsWith('2') || !z.iso.date().safeParse(date).success) {
    throw new ValueError('is not a date such as 2027-01-31 or 31.01.2027.');
  }
  return date;
}

function readClock(text: string): string | undefined {
  const [, hour, minute = '00', second] =
    /^([01]?\d|2[0-3]|24(?![:.](?!00$)))(?:[:.]([0-5]\d)(?::([0-5]\d))?)?$/.exec(text) ?? [];
  return hour && [hour.padStart(2, '0'), minute, ...(second ? [second] : [])].join(':');
}

/** A date and perhaps a time, on the shop's clock. A date alone takes `defaultTime`. */
export function readMoment(text: string, defaultTime: '00:00' | '24:00' = '00:00'): string {
  const [date = '', ...rest] = text.trim().split(/[\sT]+/);
  const time = rest.length > 0 ? readClock(rest.join(' ')) : defaultTime;
  if (!time) throw new ValueError('is not a time such as 2027-01-31 18:00, in Estonian time with no zone.');
  return `${readDate(date)} ${time}`;
}

export interface Hours {
  opens: string;
  closes: string;
}

const CLOSED = /^(?:closed|suletud|закрыто|выходной|[-–—])$/i;

/** `10:00-21:00` or `10–21`; null for a closed day. */
export function readHours(text: string): Hours | null {
  if (CLOSED.test(text)) return null;
  const times = text.split(/\s*[-–—]\s*/).map(readClock);
  const [opens, closes] = times;
  if (times.length !== 2 || !opens || !closes || closes <= opens) {
    throw new ValueError('is neither hours within one day, such as 10:00-21:00, nor "closed".');
  }
  return { opens, closes };
}
