import type { Database } from '@bookstore/api/database/database';
import { sql } from 'kysely';

import { fileNamesJson } from './columns';
import type { ImportKind } from './report';

/** Turns each store's code or name into its code, and leaves out the rows of stores that we do not know. */
async function resolveStores(db: Database): Promise<void> {
  await sql`
    create temporary table named_stores on commit drop as
    select store, coalesce(
      (select code from shop.stores where code = store),
      (
        select min(code) from shop.stores
        where shop.fold(store) in (shop.fold(code), shop.fold(name)) having count(*) = 1
      )
    ) as code
    from (select distinct store from staged_rows where store is not null) named;

    with unknown as (
      delete from staged_rows where store in (select store from named_stores where code is null) returning *
    )
    insert into left_out
    select position, line, isbn, true, 'store', format(
      '"%s" is not the code or name of a store. The codes are: %s.',
      left(store, 40), (select string_agg(code, ', ' order by code) from shop.stores where not hidden)
    )
    from unknown;

    update staged_rows set store = code from named_stores
    where staged_rows.store = named_stores.store and staged_rows.store <> code;

    create temporary table repeated on commit drop as
    select isbn from staged_rows group by isbn having count(*) > 1;
    analyze repeated
  `.execute(db);
}

/** A table may name a book twice, as one with a row for each store does, but must not disagree with itself. */
async function leaveOutDisagreements(db: Database): Promise<void> {
  await sql`
    with said as (
      select isbn, line, null as store, key, value from staged_rows join repeated using (isbn), jsonb_each(fields)
      union all
      select isbn, line, store, 'stock_qty', to_jsonb(store_qty)
      from staged_rows join repeated using (isbn) where store_qty is not null
    ),
    disagreements as (
      select distinct on (isbn) isbn, key, (array_agg(line order by line))[:5] as lines
      from said group by isbn, store, key having count(distinct value) > 1
      order by isbn, key
    ),
    removed as (
      delete from staged_rows using disagreements where staged_rows.isbn = disagreements.isbn
      returning position, line, staged_rows.isbn, key, lines
    )
    insert into left_out
    select position, line, isbn, true, ${fileNamesJson}::jsonb ->> key,
      format('Lines %s give ISBN %s different values. Keep one.', array_to_string(lines, ', '), isbn)
    from removed
  `.execute(db);
}

/** Makes `wanted`: one row a book, where a later record's field replaces an earlier one's. */
async function mergeRecords(db: Database): Promise<void> {
  await sql`
    create temporary table wanted on commit drop as
    select isbn, work_id, fields from staged_rows where not exists (select from repeated where isbn = staged_rows.isbn)
    union all
    select isbn, null, coalesce(jsonb_object_agg(key, value order by position) filter (where key is not null), '{}')
    from staged_rows join repeated using (isbn) left join jsonb_each(fields) on true
    group by isbn;
    analyze wanted (isbn)
  `.execute(db);
}

/** A book that we do not have yet needs a title and a price. In ONIX, changes to such books are routine. */
async function leaveOutStrangers(db: Database, kind: ImportKind): Promise<void> {
  const reason =
    kind === 'onix'
      ? sql`'an update or a delete for a book that is not in the catalogue'`
      : sql`format('%s is not in the catalogue, and a new book needs a title and a price.', isbn)`;
  await sql`
    with strangers as (
      delete from wanted
      where not fields ?& array['title', 'price_cents']
        and not exists (select from shop.books where isbn = wanted.isbn)
      returning isbn
    ),
    removed as (delete from staged_rows where isbn in (select isbn from strangers) returning position, line, isbn)
    insert into left_out select position, line, isbn, ${kind !== 'onix'}, 'isbn', ${reason} from removed
  `.execute(db);
}

/** Settles which hidden books a file brings back: those that an undo hid, or for ONIX a supplier's delete. */
async function reviveHidden(db: Database, kind: ImportKind): Promise<void> {
  if (kind === 'onix') {
    await sql`
      update wanted set fields = fields - 'hidden' from shop.books book
      where book.isbn = wanted.isbn and book.hidden and fields -> 'hidden' = 'false'
        and not exists (select from shop.import_hidings where book_id = book.id)
    `.execute(db);
  } else if (kind === 'table') {
    await sql`
      update wanted set fields = '{"hidden": false}' || fields
      from shop.import_hidings hiding join shop.books book on book.id = hiding.book_id
      where book.isbn = wanted.isbn and hiding.kind = 'undo' and fields ?& array['title', 'price_cents']
    `.execute(db);
  }
}

/** Checks what one row cannot show by itself, and leaves `wanted` holding the books to write. */
export async function validate(db: Database, kind: ImportKind): Promise<void> {
  await resolveStores(db);
  if (kind === 'table') await leaveOutDisagreements(db);
  await mergeRecords(db);
  await leaveOutStrangers(db, kind);
  await reviveHidden(db, kind);
}
