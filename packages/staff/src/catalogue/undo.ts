import type { Database } from '@bookstore/api/database/database';
import { FeedError } from '@bookstore/feeds/problems';
import { sql } from 'kysely';

import { UNDO_DAYS } from './apply';
import { asJson, columnsIn } from './columns';
import { settle, takeTurn, type ImportOptions } from './import';
import { shippedSince } from './plan';
import type { ImportKind, ImportReport } from './report';
import { createStaging } from './staging';

export interface LoggedImport {
  id: number;
  kind: ImportKind;
  source: string;
  appliedAt: Date;
  added: number;
  changed: number;
  unchanged: number;
  leftOut: number;
  undoneAt: Date | null;
}

export function listImports(db: Database, limit: number): Promise<LoggedImport[]> {
  return db.selectFrom('imports').selectAll().orderBy('id', 'desc').limit(limit).execute();
}

/** The import with this number, or else the last file that changed anything and still stands. */
async function findImport(db: Database, id: number | undefined): Promise<LoggedImport> {
  const all = db.selectFrom('imports').selectAll().orderBy('id', 'desc').limit(1);
  const standing = all.where('kind', 'in', ['table', 'onix']).where('undoneAt', 'is', null);
  const query =
    id === undefined ? standing.where(sql<boolean>`added + changed > 0`) : all.where('id', '=', id);
  const found = await query.executeTakeFirst();

  if (!found)
    throw new FeedError(id === undefined ? 'There is no import to undo.' : `There is no import ${id}.`);
  if (found.undoneAt) throw new FeedError(`Import ${found.id} has already been undone.`);
  if (found.appliedAt.getTime() < Date.now() - UNDO_DAYS * 86_400_000) {
    throw new FeedError(`Import ${found.id} is over ${UNDO_DAYS} days old, and can no longer be undone.`);
  }
  return found;
}

/**
 * Stages the earlier value of each field that is still as the import left it, give or take copies shipped
 * since. Gives the number of fields that someone has changed again.
 */
async function stageEarlierValues(
  db: Database,
  id: number,
  appliedAt: ImportOptions['countedAt'],
): Promise<number> {
  const columns = await columnsIn(db, sql`select after from shop.import_changes where import_id = ${id}`);
  const { rows } = await sql<{ total: number }>`
    with earlier as (
      select change.isbn, store_code, restored.*
      from shop.import_changes change
      join shop.books book using (isbn)
      left join ${shippedSince(appliedAt)} shipped on shipped.book_id = book.id and store_code is null
      left join shop.stores store on store.code = store_code
      left join shop.store_stock shelf on shelf.book_id = book.id and shelf.store_id = store.id
      cross join lateral (
        select ${asJson('book', columns)} || jsonb_build_object(
          'stock_qty', case when store_code is null then book.stock_qty + coalesce(shipped.qty, 0) else shelf.qty end
        )
        offset 0
      ) unshipped (stored)
      cross join lateral (
        select jsonb_object_agg(key, before -> key) filter (where value = stored -> key),
          count(*) filter (where value <> stored -> key)
        from jsonb_each(after)
      ) restored (fields, changed_again)
      where import_id = ${id}
    ),
    staged as (
      insert into staged_rows (position, line, isbn, fields, store, store_qty)
      select 1, 1, isbn, case when store_code is null then fields else '{}' end,
        store_code, case when store_code is not null then (fields -> 'stock_qty')::integer end
      from earlier where fields is not null
    )
    select coalesce(sum(changed_again), 0)::integer as total from earlier
  `.execute(db);
  return rows[0]?.total ?? 0;
}

/** Puts back the values that an import changed, and hides the books that it added. */
export function undoImport(
  db: Database,
  id?: number,
  options: Pick<ImportOptions, 'dryRun' | 'onProgress'> = {},
): Promise<ImportReport> {
  return db.transaction().execute(async (transaction) => {
    await createStaging(transaction);
    await takeTurn(transaction, options);
    const undone = await findImport(transaction, id);
    // Read in the database, whose clock is finer than a Date.
    const countedAt = sql<Date>`(select applied_at from shop.imports where id = ${undone.id})`;
    const changedAgain = await stageEarlierValues(transaction, undone.id, countedAt);
    await sql`analyze staged_rows (isbn, store)`.execute(transaction);

    const source = `undo of ${undone.id}`;
    const report = await settle(transaction, 'undo', source, { ...options, countedAt, force: true });
    if (report.outcome === 'applied') {
      await transaction
        .updateTable('imports')
        .set({ undoneAt: new Date() })
        .where('id', '=', undone.id)
        .execute();
    }
    const notes = [`This undoes import ${undone.id} (${undone.source}).`, ...report.notes];
    if (changedAgain > 0)
      notes.push(`Values that were changed again since, and stay as they are: ${changedAgain}.`);
    return { ...report, hazards: [], notes };
  });
}
