import { SHOP_TIME_ZONE } from '@bookstore/domain/locales';
import { type RawBuilder, sql } from 'kysely';

/** The instant that `2027-01-31 18:00` means in Estonia. */
export function atShopTime(moment: string): RawBuilder<Date> {
  return sql`(${moment}::timestamp at time zone ${SHOP_TIME_ZONE})`;
}

export function asShopTime(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${SHOP_TIME_ZONE}, 'YYYY-MM-DD HH24:MI')`;
}
