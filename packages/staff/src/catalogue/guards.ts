import type { Database } from '@bookstore/api/database/database';
import { toDecimal } from '@bookstore/domain/money';
import { sql } from 'kysely';

const DEEPEST_CUT_PERCENT = 80;
/** An everyday delta may list only what sold out, but not this many titles. */
const MANY_TITLES = 1000;
const EXAMPLES = 10;

async function deepCuts(db: Database): Promise<string[]> {
  const { rows } = await sql<{ isbn: string; before: number | null; after: number; total: number }>`
    select isbn, prices.*, count(*) over ()::integer as total
    from planned, lateral (
      select (before -> 'price_cents')::integer, (after -> 'price_cents')::integer
    ) prices (before, after)
    where prices.after = 0 or prices.after * 100 < prices.before * ${100 - DEEPEST_CUT_PERCENT}
    order by isbn limit ${EXAMPLES}
  `.execute(db);

  const more = (rows[0]?.total ?? 0) - rows.length;
  return [
    ...rows.map(({ isbn, before, after }) =>
      before === null
        ? `The new book ${isbn} would cost nothing.`
        : `The price of ${isbn} would fall by over ${DEEPEST_CUT_PERCENT}%, from ${toDecimal(before)} to ${toDecimal(after)}.`,
    ),
    ...(more > 0 ? [`So would ${more} more.`] : []),
  ];
}

/** Most of the titles in stock at one place, or most of those that a large file lists. */
async function emptiedStock(db: Database): Promise<string[]> {
  const { rows } = await sql<{ place: string | null; zeroed: number }>`
    select store_code as place, zeroed
    from (
      select store_code, count(*)::integer as zeroed from planned
      where after -> 'stock_qty' = '0' and before -> 'stock_qty' > '0'
      group by store_code having count(*) > 1
    ) emptied
    cross join lateral (
      select count(*) as titles, count(listed.isbn) as titles_listed
      from (
        select isbn from shop.books where store_code is null and stock_qty > 0 and not hidden
        union all
        select isbn from shop.store_stock
        join shop.stores on stores.id = store_id join shop.books on books.id = book_id
        where code = store_code and qty > 0
      ) in_stock
      left join (
        select distinct isbn from staged_rows where store is not distinct from store_code
      ) listed using (isbn)
    ) stocked
    where zeroed * 2 > titles or (zeroed >= ${MANY_TITLES} and zeroed * 2 > titles_listed)
  `.execute(db);
  return rows.map(
    ({ place, zeroed }) =>
      `Most of the stock in ${place ?? 'the warehouse'} would go to zero: ${zeroed} titles.`,
  );
}

/** The planned changes that are more often a slip than a decision. */
export async function findHazards(db: Database): Promise<string[]> {
  return [...(await deepCuts(db)), ...(await emptiedStock(db))];
}
