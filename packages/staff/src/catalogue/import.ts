import { basename } from 'node:path';

import type { Database } from '@bookstore/api/database/database';
import { openBookFeed } from '@bookstore/feeds/books/read';
import type { BookFields } from '@bookstore/feeds/books/record';
import { FeedError } from '@bookstore/feeds/problems';
import { sql } from 'kysely';

import { apply } from './apply';
import { findHazards } from './guards';
import { plan, type PlanOptions } from './plan';
import { oldPriceNotes, summarise, type ImportKind, type ImportReport } from './report';
import { createStaging, stage } from './staging';
import { validate } from './validate';

export type Phase = 'reading' | 'waiting' | 'comparing' | 'writing';

export interface ImportOptions extends PlanOptions {
  /** Takes the sound rows of a file that has bad ones. */
  skipInvalid?: boolean;
  /** Applies deep price cuts and emptied stock. */
  force?: boolean;
  /** `share` runs from 0 to 1 while reading. */
  onProgress?: (phase: Phase, share?: number) => void;
}

/** After this many new books, the planner's statistics would mislead it until autovacuum came round. */
const STALE_STATISTICS_BOOKS = 10_000;

/** Imports take turns with each other, and with everyone else who writes the catalogue. Selling goes on. */
export async function takeTurn(db: Database, { dryRun, onProgress }: ImportOptions): Promise<void> {
  if (dryRun) return;
  onProgress?.('waiting');
  await sql`select shop.lock_catalogue()`.execute(db);
}

/** Compares the staged rows with the catalogue and, unless something stops it, writes the difference. */
export async function settle(
  db: Database,
  kind: ImportKind,
  source: string,
  options: ImportOptions,
): Promise<ImportReport> {
  options.onProgress?.('comparing');
  await validate(db, kind);
  await plan(db, options);
  const summary = await summarise(db);
  const report = { id: null, ...summary, hazards: await findHazards(db), notes: [] };

  if (summary.counts.invalid > 0 && !options.skipInvalid) return { outcome: 'invalid_rows', ...report };
  if (report.hazards.length > 0 && !options.force) return { outcome: 'needs_force', ...report };
  if (options.dryRun) return { outcome: 'dry_run', ...report };

  options.onProgress?.('writing');
  const id = await apply(db, kind, source, summary);
  return { outcome: 'applied', ...report, id, notes: await oldPriceNotes(db) };
}

/** Imports a CSV, TSV, xlsx or ONIX file in one transaction. */
export async function importFile(
  db: Database,
  path: string,
  options: ImportOptions & { encoding?: string; market?: string } = {},
): Promise<ImportReport> {
  const shop = await db.selectFrom('checkoutSettings').select('bookVatPercent').executeTakeFirstOrThrow();
  const feed = await openBookFeed(path, {
    vatPercent: shop.bookVatPercent,
    encoding: options.encoding,
    market: options.market,
    onProgress: (share) => options.onProgress?.('reading', share),
  });
  const report = await db.transaction().execute(async (transaction) => {
    await createStaging(transaction);
    if ((await stage(transaction, feed.records)) === 0) feed.notes.push('The file lists no books.');
    await takeTurn(transaction, options);
    return settle(transaction, feed.kind, basename(path), options);
  });

  if (report.outcome === 'applied' && report.counts.added >= STALE_STATISTICS_BOOKS) {
    await sql`analyze (skip_locked) shop.books, shop.price_periods`.execute(db);
  }
  return { ...report, notes: [...feed.notes, ...report.notes] };
}

/** Changes one book, with the same guards and log as a file. */
export async function setBook(
  db: Database,
  isbn: string,
  fields: BookFields,
  options: ImportOptions = {},
): Promise<ImportReport> {
  return db.transaction().execute(async (transaction) => {
    const book = await transaction
      .selectFrom('books')
      .select('format')
      .where('isbn', '=', isbn)
      .executeTakeFirst();
    if (!book)
      throw new FeedError(`No book has the ISBN ${isbn}. New books come in with "bookstore import".`);
    if (book.format === 'ebook' && fields.stockQty !== undefined) {
      throw new FeedError(`${isbn} is an e-book, which has no stock.`);
    }
    await createStaging(transaction);
    await stage(transaction, [{ line: 1, isbn, fields }]);
    await takeTurn(transaction, options);
    return settle(transaction, 'edit', `book set ${isbn}`, options);
  });
}
