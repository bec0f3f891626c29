import type { Database } from '@bookstore/api/database/database';
import { columnName } from '@bookstore/feeds/books/columns';
import { fieldText, type FieldValue } from '@bookstore/feeds/books/write';
import type { Problem } from '@bookstore/feeds/problems';
import { sql } from 'kysely';

import { fieldsByColumn, fileNamesJson } from './columns';

export type ImportKind = 'table' | 'onix' | 'edit' | 'undo';

export interface Change {
  isbn: string;
  title: string;
  /** A column of the import format, or `new book`. */
  column: string;
  store: string | null;
  before: string;
  after: string;
}

export interface Summary {
  /** Books for the first three, and records of the file for the others. */
  counts: Record<'added' | 'changed' | 'unchanged' | 'invalid' | 'passedOver', number>;
  /** How many existing books each column changes in. */
  changedColumns: Record<string, number>;
  /** The first changes, by ISBN. */
  changes: Change[];
  problems: Problem[];
  passedOver: { reason: string; count: number; examples: string[] }[];
}

export interface ImportReport extends Summary {
  /** Only `applied` has changed anything. */
  outcome: 'applied' | 'dry_run' | 'invalid_rows' | 'needs_force';
  /** The number in the log, when applied. */
  id: number | null;
  hazards: string[];
  notes: string[];
}

const MOST_PROBLEMS = 10_000;
const MOST_CHANGED_BOOKS = 1000;

async function count(db: Database): Promise<Summary['counts']> {
  const { rows } = await sql<Summary['counts']>`
    select added, touched - added as changed, books - touched as unchanged, invalid, passed_over
    from (select count(*)::integer from wanted) listed (books), (
      select count(*) filter (where before is null)::integer, count(distinct book_id)::integer from planned
    ) written (added, touched), (
      select count(distinct position) filter (where is_invalid)::integer, count(*) filter (where not is_invalid)::integer
      from left_out
    ) unwritten (invalid, passed_over)
  `.execute(db);
  return rows[0] as Summary['counts'];
}

type Values = Record<string, FieldValue>;

async function firstChanges(db: Database): Promise<Change[]> {
  const { rows } = await sql<
    Pick<Change, 'isbn' | 'title' | 'store'> & { before: Values | null; after: Values }
  >`
    select isbn, store_code as store, before, after,
      coalesce((select title from shop.books where id = book_id), after ->> 'title', '') as title
    from (select * from planned order by before is null, isbn, store_code limit ${MOST_CHANGED_BOOKS}) first
  `.execute(db);

  return rows.flatMap(({ before, after, ...book }) => {
    if (!before)
      return { ...book, column: 'new book', before: '', after: fieldText('priceCents', after.price_cents) };
    return [...fieldsByColumn]
      .filter(([column]) => column in after)
      .map(([column, field]) => ({
        ...book,
        column: columnName(field),
        before: fieldText(field, before[column]),
        after: fieldText(field, after[column]),
      }));
  });
}

export async function summarise(db: Database): Promise<Summary> {
  const columns = await sql<{ name: string; books: number }>`
    select ${fileNamesJson}::jsonb ->> key as name, count(distinct book_id)::integer as books
    from planned, jsonb_object_keys(after) key where before is not null group by key order by books desc, key
  `.execute(db);
  const problems = await sql<Problem>`
    select line, "column", reason from left_out where is_invalid order by position, ctid limit ${MOST_PROBLEMS}
  `.execute(db);
  const passedOver = await sql<Summary['passedOver'][number]>`
    select reason, count(*)::integer, (array_agg(coalesce(isbn, 'line ' || line) order by position))[:3] as examples
    from left_out where not is_invalid group by reason order by count desc, reason
  `.execute(db);

  return {
    counts: await count(db),
    changedColumns: Object.fromEntries(columns.rows.map(({ name, books }) => [name, books])),
    changes: await firstChanges(db),
    problems: problems.rows,
    passedOver: passedOver.rows,
  };
}

/** After the write: says so when customers are not shown an old price that was just given. */
export async function oldPriceNotes(db: Database): Promise<string[]> {
  const { rows } = await sql<{ isReduction: boolean; books: number; example: string }>`
    select given.old_price_cents > given.price_cents as is_reduction, count(*)::integer as books, min(isbn) as example
    from planned
    cross join lateral (select price_cents, old_price_cents from shop.books where id = book_id limit 1) given
    cross join lateral (
      select old_price_cents from shop.listed_books where id = book_id and format = 'print' limit 1
    ) shown
    where before ?| array['price_cents', 'old_price_cents'] and given.old_price_cents is not null
      and coalesce(shown.old_price_cents, 0) < given.old_price_cents
    group by 1 order by 1
  `.execute(db);
  return rows.map(({ isReduction, books, example }) => {
    const which = books === 1 ? example : `${books} books such as ${example}`;
    return isReduction
      ? `Customers see a lower old price, or none, for ${which}: only the lowest price of the 30 days before a reduction may be struck out.`
      : `Customers see no old price for ${which}: it is not above the price.`;
  });
}
