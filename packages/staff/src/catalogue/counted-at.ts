import { valueOf, type Database } from '@bookstore/api/database/database';
import { readMoment } from '@bookstore/feeds/values/time';
import { ValueError } from '@bookstore/feeds/problems';
import { z } from 'zod';

import { atShopTime } from '../content/shop-time';

/** The clock of the computer that counted may be a little ahead. */
const CLOCK_SLACK_MS = 60_000;

/** An instant when the text has a zone, and otherwise a moment on the shop's clock. */
export function readCountedAt(text: string): Date | string {
  const withZone = text.replace(' ', 'T').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  if (z.iso.datetime({ offset: true }).safeParse(withZone).success) return new Date(withZone);
  if (!/[\sT]\d/.test(text))
    throw new ValueError('needs a date and a time of day, such as "2027-01-05 08:30".');
  return readMoment(text);
}

export async function countedInstant(db: Database, countedAt: Date | string): Promise<Date> {
  const instant = countedAt instanceof Date ? countedAt : await valueOf(db, atShopTime(countedAt));
  if (instant.getTime() > Date.now() + CLOCK_SLACK_MS) {
    throw new Error('--counted-at is in the future. With no zone, it is read as Estonian time.');
  }
  return instant;
}
