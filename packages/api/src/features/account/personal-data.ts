import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';

/** The tables that "Download my data" copies. Row security keeps each to the caller's own rows. */
export const exportedTables = [
  'customers',
  'wish_items',
  'gift_links',
  'alerts',
  'devices',
  'reviews',
  'review_reports',
  'author_blocks',
  'feedback',
  'entitlements',
  'purchase_intents',
];

/** A book's id alone tells its reader nothing. */
const withBookNamed = sql`
  to_jsonb(own) - 'customer_id' || coalesce(
    (select jsonb_build_object('isbn', isbn, 'title', title) from shop.books where id = (to_jsonb(own) ->> 'book_id')::uuid),
    '{}'
  )`;

export function personalData(db: Database): Promise<Record<string, Record<string, unknown>[]>> {
  const sections = exportedTables.map(
    (table) => sql`${sql.lit(table)}, array(select ${withBookNamed} from ${sql.id('shop', table)} own)`,
  );
  const orders = sql`'orders', array(select shop.order_details(id) from shop.orders order by number)`;
  return valueOf(db, sql`json_build_object(${sql.join([...sections, orders])})`);
}
