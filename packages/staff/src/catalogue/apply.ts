import type { Database } from '@bookstore/api/database/database';
import { sql } from 'kysely';

import { columnsIn, fieldsByColumn } from './columns';
import type { ImportKind, Summary } from './report';

export const UNDO_DAYS = 30;

const NEW_BOOK_DEFAULTS = {
  authors: [],
  subjects: [],
  quotes: [],
  format: 'print',
  popularity: 0,
  hidden: false,
};

const NEW_STOCK = sql`case when (book).format = 'print' then coalesce((book).stock_qty, 0) end`;

const listOf = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

async function addBooks(db: Database): Promise<void> {
  const columns = [...fieldsByColumn.keys()];
  const defaults = sql`(select jsonb_populate_record(null::shop.books, ${JSON.stringify(NEW_BOOK_DEFAULTS)}))`;
  const values = columns.map((column) =>
    column === 'stock_qty' ? NEW_STOCK : sql`(book).${sql.id(column)}`,
  );
  await sql`
    insert into shop.books (id, work_id, isbn, genres, ${listOf(columns)})
    with added as materialized (
      select book_id, work_id, isbn, jsonb_populate_record(${defaults}, after) as book
      from planned where before is null order by book_id
    ),
    lists as materialized (select distinct (book).subjects as list from added),
    known as materialized (
      select jsonb_object_agg(subject, shop.genres_of_subject(subject)::text) as subjects
      from (select distinct unnest(list) from lists) named (subject)
    ),
    derived as materialized (select list, shop.genres_of(list, (select subjects from known)) as genres from lists)
    select book_id, work_id, isbn, genres, ${sql.join(values)}
    from added left join derived on list = (book).subjects
  `.execute(db);
}

/** Names only the columns that some row changes, so that the other columns' triggers stay asleep. */
async function editBooks(db: Database): Promise<void> {
  const edited = await columnsIn(
    db,
    sql`select after from planned where before is not null and store_code is null`,
  );
  if (edited.length === 0) return;

  const columns = listOf(edited);
  await sql`
    update shop.books book set (${columns}) = (select ${columns} from jsonb_populate_record(book, after))
    from planned where book.id = book_id and before is not null and store_code is null
  `.execute(db);
}

async function stockStores(db: Database): Promise<void> {
  await sql`
    insert into shop.store_stock (book_id, store_id, qty)
    select book_id, store.id, (after -> 'stock_qty')::integer
    from planned join shop.stores store on store.code = store_code
    order by book_id, store.id
    on conflict (book_id, store_id) do update set qty = excluded.qty
  `.execute(db);
}

async function log(db: Database, kind: ImportKind, source: string, summary: Summary): Promise<number> {
  const { added, changed, unchanged, invalid, passedOver } = summary.counts;
  const { id } = await db
    .insertInto('imports')
    .values({ kind, source, added, changed, unchanged, leftOut: invalid + passedOver })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    with expired as (
      delete from shop.import_changes where import_id = any (array(
        select id from shop.imports where applied_at < now() - make_interval(days => ${UNDO_DAYS})
      ))
    ),
    hidings as (
      insert into shop.import_hidings (book_id, kind)
      select book_id, ${kind} from planned where after -> 'hidden' = 'true' and ${kind === 'onix' || kind === 'undo'}
    )
    insert into shop.import_changes (import_id, isbn, store_code, before, after)
    select ${id}, isbn, store_code, coalesce(before, '{"hidden": true}'),
      case when before is null then '{"hidden": false}' else after end
    from planned
  `.execute(db);
  return id;
}

/** Writes what is planned, as a set, and logs it. Gives the import's number. */
export async function apply(
  db: Database,
  kind: ImportKind,
  source: string,
  summary: Summary,
): Promise<number> {
  if (summary.counts.added > 0) await addBooks(db);
  await editBooks(db);
  await stockStores(db);
  return log(db, kind, source, summary);
}
