import { valueOf, type Database } from '@bookstore/api/database/database';
import { SHOP_TIME_ZONE } from '@bookstore/domain/locales';
import { sql } from 'kysely';
import { z } from 'zod';

const moments = z.iso.datetime({ local: true, offset: true });
/** The clock of the computer that counted may be a little ahead. */
const CLOCK_SLACK_MS = 60_000;

/** Reads `2027-01-05 08:30` as Estonian time, and an ISO time with a zone as written. */
export async function readCountedAt(db: Database, text: string): Promise<Date> {
  const iso = text.replace(' ', 'T');
  if (!moments.safeParse(iso).success) {
    throw new Error(`--counted-at needs a date and a time, such as "2027-01-05 08:30", not "${text}".`);
  }
  const moment = /T.*[Z+-]/.test(iso)
    ? new Date(iso)
    : await valueOf(db, sql<Date>`${iso}::timestamp at time zone ${SHOP_TIME_ZONE}`);
  if (moment.getTime() > Date.now() + CLOCK_SLACK_MS) {
    throw new Error(`--counted-at "${text}" is in the future. With no zone, it is read as Estonian time.`);
  }
  return moment;
}
