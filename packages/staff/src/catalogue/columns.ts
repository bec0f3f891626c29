import type { Database } from '@bookstore/api/database/database';
import { bookFields, columnName } from '@bookstore/feeds/books/columns';
import type { BookFields } from '@bookstore/feeds/books/record';
import { sql, type RawBuilder } from 'kysely';

/** Each field is kept in the column of `shop.books` that has its name. */
function databaseColumn(field: keyof BookFields): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

export const fieldsByColumn = new Map(bookFields.map((field) => [databaseColumn(field), field]));

/** From a column of `shop.books` to its name in a file, for messages that are written in SQL. */
export const fileNamesJson = JSON.stringify(
  Object.fromEntries(bookFields.map((field) => [databaseColumn(field), columnName(field)])),
);

/** The columns that are named in any of a query's JSON objects. */
export async function columnsIn(db: Database, objects: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select distinct jsonb_object_keys(object) as name from (${objects}) objects (object)
  `.execute(db);
  return rows.map(({ name }) => name);
}

/** Some columns of a row as JSON. For an everyday delta this is several times quicker than the whole row. */
export function asJson(table: string, columns: string[]): RawBuilder<unknown> {
  const pairs = columns.flatMap((column) => [sql.lit(column), sql.id(table, column)]);
  return sql`jsonb_build_object(${sql.join(pairs)})`;
}
