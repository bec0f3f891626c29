import type { Database } from '@bookstore/api/database/database';
import type { BookRecord, FeedRecord } from '@bookstore/feeds/books/record';
import { sql } from 'kysely';

import { fieldsByColumn } from './columns';

const BATCH_ROWS = 2000;
const BATCH_CHARS = 4_000_000;

/**
 * Makes this transaction's working tables: `staged_rows` holds the records as they were read, with their
 * fields as JSON by column, and `left_out` those that will not be applied.
 */
export async function createStaging(db: Database): Promise<void> {
  await sql`
    set local statement_timeout = 0;
    set local work_mem = '64MB';
    set local jit = off;
    create temporary table staged_rows (
      position integer not null,
      line integer not null,
      isbn text collate "C" not null,
      fields jsonb not null,
      store text,
      store_qty integer,
      work_id uuid
    ) on commit drop;
    create temporary table left_out (
      position integer not null,
      line integer not null,
      isbn text,
      is_invalid boolean not null,
      "column" text not null,
      reason text not null
    ) on commit drop
  `.execute(db);
}

function stagedRow({ line, isbn, store, fields }: BookRecord, position: number) {
  const byColumn: Record<string, unknown> = {};
  for (const [column, field] of fieldsByColumn) {
    if (fields[field] !== undefined && !(store && field === 'stockQty')) byColumn[column] = fields[field];
  }
  return { position, line, isbn, fields: byColumn, store, store_qty: store && fields.stockQty };
}

function leftOutRows(record: Exclude<FeedRecord, BookRecord>, position: number) {
  if ('problems' in record)
    return record.problems.map((problem) => ({ ...problem, position, is_invalid: true }));
  const { line, isbn, passedOver } = record;
  return [{ position, line, isbn, is_invalid: false, column: '', reason: passedOver }];
}

/** A new book's work is found here and not by its trigger, since Postgres is idle while the file is read. */
function insertBatch(db: Database, staged: string[], leftOut: string[]): Promise<unknown> {
  return sql`
    with staged as (
      insert into staged_rows
      select position, line, isbn, fields, store, store_qty, case
        when (select true from shop.books where isbn = batch.isbn) is null then shop.work_id_of(
          fields ->> 'work', fields ->> 'title', fields -> 'authors' ->> 0, fields ->> 'language'
        )
      end
      from jsonb_populate_recordset(null::staged_rows, ${`[${staged.join(',')}]`}) batch
    )
    insert into left_out select * from jsonb_populate_recordset(null::left_out, ${`[${leftOut.join(',')}]`})
  `.execute(db);
}

/** Streams records into the working tables, reading the next batch while one is written. Gives their number. */
export async function stage(
  db: Database,
  records: AsyncIterable<FeedRecord> | Iterable<FeedRecord>,
): Promise<number> {
  const staged: string[] = [];
  const leftOut: string[] = [];
  let position = 0;
  let chars = 0;
  let writing: Promise<unknown> = Promise.resolve();

  for await (const record of records) {
    position += 1;
    if ('fields' in record) {
      const json = JSON.stringify(stagedRow(record, position));
      staged.push(json);
      chars += json.length;
    } else {
      leftOut.push(...leftOutRows(record, position).map((row) => JSON.stringify(row)));
    }
    if (position % BATCH_ROWS === 0 || chars > BATCH_CHARS) {
      await writing;
      writing = insertBatch(db, staged.splice(0), leftOut.splice(0));
      // Its failure is met at the next `await writing`, and must not count as unhandled before that.
      writing.catch(() => undefined);
      chars = 0;
    }
  }
  await writing;
  await insertBatch(db, staged, leftOut);
  await sql`analyze staged_rows (isbn, store, position)`.execute(db);
  return position;
}
