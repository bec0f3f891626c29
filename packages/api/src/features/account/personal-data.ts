import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';

/** Every table with a `customer_id`, but for `orders`, which is given with its lines and timeline. */
const PERSONAL_TABLES = [
  'wish_items',
  'gift_links',
  'alerts',
  'devices',
  'reviews',
  'review_reports',
  'author_blocks',
  'feedback',
  'mail_outbox',
  'entitlements',
  'purchase_intents',
  'ebook_purchases',
  'billing_testers',
  'reading_positions',
  'reading_marks',
  'tastes',
  'work_fans',
];

/** A book's id alone would tell the reader nothing. */
const rowWithItsBook = sql`
  (to_jsonb(own) - 'customer_id') || coalesce(
    (
      select jsonb_build_object('isbn', isbn, 'title', title) from shop.books
      where id = (to_jsonb(own) ->> 'book_id')::uuid
    ),
    '{}'
  )`;

/** Needs the owner's connection, since customers cannot read all of these tables themselves. */
export function personalData(
  db: Database,
  customerId: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  const sections = PERSONAL_TABLES.map(
    (table) => sql`
      ${sql.lit(table)},
      array(select ${rowWithItsBook} from ${sql.id('shop', table)} own where customer_id = ${customerId})`,
  );
  return valueOf(
    db,
    sql`json_build_object(
      'customers', array(select customers from shop.customers where id = ${customerId}),
      'orders', array(select shop.order_details(id) from shop.orders where customer_id = ${customerId} order by number),
      ${sql.join(sections)}
    )`,
  );
}
