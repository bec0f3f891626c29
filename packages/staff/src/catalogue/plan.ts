import type { Database } from '@bookstore/api/database/database';
import { sql, type RawBuilder } from 'kysely';

import { asJson, columnsIn } from './columns';

export interface PlanOptions {
  /** When the warehouse stock was counted. Copies shipped since then are taken off. */
  countedAt?: Date | RawBuilder<Date>;
  /** A dry run changes nothing, so it need not keep others from changing books. */
  dryRun?: boolean;
}

/** The copies of each book that left the warehouse after a moment. */
export function shippedSince(moment: PlanOptions['countedAt']): RawBuilder<unknown> {
  return sql`(
    select book_id, sum(qty)::integer as qty from shop.shipped_copies
    where shipped_at > ${moment ?? null}::timestamptz group by book_id
  )`;
}

/**
 * Narrows `wanted` to the books that may differ, and locks those in id order, as shipping does. The
 * comparison that counts comes after, when no parcel can leave between it and the write.
 */
async function lockCandidates(db: Database, { countedAt, dryRun }: PlanOptions): Promise<void> {
  await sql`create temporary table candidates (id uuid, fields jsonb) on commit drop`.execute(db);
  await sql`
    insert into candidates
    select book.id, wanted.fields
    from wanted join shop.books book using (isbn)
    where jsonb_populate_record(book, wanted.fields) is distinct from book
      or book.id in (select book_id from ${shippedSince(countedAt)} shipped)
    ${dryRun ? sql`` : sql`order by book.id for no key update of book`}
  `.execute(db);
  await sql`analyze candidates (id)`.execute(db);
}

async function planEdits(db: Database, { countedAt }: PlanOptions): Promise<void> {
  const columns = await columnsIn(db, sql`select fields from candidates`);
  await sql`
    insert into planned (isbn, book_id, before, after)
    select book.isbn, book.id, difference.before, difference.after
    from candidates
    join shop.books book using (id)
    left join ${shippedSince(countedAt)} shipped on shipped.book_id = book.id
    cross join lateral (
      select ${asJson('book', columns)}, case
        when coalesce(fields ->> 'format', book.format::text) = 'ebook' then fields - 'stock_qty'
        when fields ? 'stock_qty' and shipped.qty is not null
          then fields || jsonb_build_object('stock_qty', greatest((fields -> 'stock_qty')::integer - shipped.qty, 0))
        else fields
      end
      offset 0
    ) compared (stored, given)
    cross join lateral (
      select jsonb_object_agg(key, stored -> key), jsonb_object_agg(key, value)
      from jsonb_each(given) where value <> stored -> key and value <> shop.as_imported(stored -> key)
    ) difference (before, after)
    where difference.after is not null
  `.execute(db);
}

/**
 * Makes `planned`, the changes to write: one row for each new book (`before` is null), edited book or
 * store's stock, with only the columns that differ.
 */
export async function plan(db: Database, options: PlanOptions): Promise<void> {
  await sql`
    create temporary table planned (
      isbn text collate "C" not null,
      book_id uuid not null,
      work_id uuid,
      store_code text,
      before jsonb,
      after jsonb not null
    ) on commit drop
  `.execute(db);
  await lockCandidates(db, options);
  await planEdits(db, options);
  await sql`
    insert into planned (isbn, book_id, work_id, after)
    select isbn, gen_random_uuid(), work_id, fields
    from wanted where not exists (select from shop.books where isbn = wanted.isbn);

    insert into planned (isbn, book_id, store_code, before, after)
    select counted.isbn, coalesce(book.id, new_book.book_id), store.code,
      jsonb_build_object('stock_qty', coalesce(shelf.qty, 0)), jsonb_build_object('stock_qty', store_qty)
    from (select distinct isbn, store, store_qty from staged_rows where store_qty is not null) counted
    join shop.stores store on store.code = counted.store
    left join shop.books book on book.isbn = counted.isbn
    left join planned new_book on new_book.isbn = counted.isbn and new_book.before is null
    left join shop.store_stock shelf on shelf.book_id = book.id and shelf.store_id = store.id
    where store_qty <> coalesce(shelf.qty, 0)
      and coalesce(new_book.after ->> 'format', book.format::text, 'print') = 'print';

    analyze planned (isbn, book_id, store_code, before)
  `.execute(db);
}
