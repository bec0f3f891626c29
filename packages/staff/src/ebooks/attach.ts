import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import type { Database } from '@bookstore/api/database/database';
import type { Shop } from '@bookstore/api/shop';
import { refuseOversizedEpub } from '@bookstore/feeds/epub/archive';
import { openEpub } from '@bookstore/feeds/epub/open';
import { cutSample } from '@bookstore/feeds/epub/sample';
import { FeedError } from '@bookstore/feeds/problems';

import { type FolderReport, type FolderUpload, uploadFolder } from '../uploads/folder';
import { findEbook } from './find';

export interface Attached {
  title: string;
  outcome: 'uploaded' | 'unchanged';
  /** Null for a book too short to have a sample. */
  sampleShare: number | null;
}

async function readEpub(path: string): Promise<Buffer<ArrayBuffer>> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new FeedError(`There is no file at ${path}.`);
  refuseOversizedEpub(stats.size);
  return readFile(path);
}

/** Each version gets a name of its own, so a download under way never meets a half-replaced file. */
async function store({ vendors }: Shop, folder: string, bytes: Buffer<ArrayBuffer>) {
  const md5 = hash('md5', bytes);
  const objectName = `${folder}/${md5}.epub`;
  await vendors.storage.private.upload(objectName, new Blob([bytes], { type: 'application/epub+zip' }));
  return { objectName, md5, sizeBytes: bytes.length };
}

/** Checks an EPUB, cuts its sample and uploads both. A refused file leaves the book as it was. */
export async function attachEpub(shop: Shop, isbn: string, path: string): Promise<Attached> {
  const { id: bookId, title } = await findEbook(shop.db, isbn);
  const bytes = await readEpub(path);
  const current = await shop.db
    .selectFrom('ebookFiles')
    .selectAll()
    .where('bookId', '=', bookId)
    .executeTakeFirst();
  if (current?.md5 === hash('md5', bytes))
    return { title, outcome: 'unchanged', sampleShare: current.sampleShare };

  const sample = await cutSample(await openEpub(bytes));
  const storedSample = sample && (await store(shop, `samples/${isbn}`, sample.bytes));
  const file = {
    ...(await store(shop, `ebooks/${isbn}`, bytes)),
    sampleObjectName: storedSample?.objectName ?? null,
    sampleSizeBytes: storedSample?.sizeBytes ?? null,
    sampleMd5: storedSample?.md5 ?? null,
    sampleShare: sample?.share ?? null,
    attachedAt: new Date(),
  };
  await shop.db
    .insertInto('ebookFiles')
    .values({ bookId, ...file })
    .onConflict((conflict) => conflict.column('bookId').doUpdateSet(file))
    .execute();
  return { title, outcome: 'uploaded', sampleShare: file.sampleShare };
}

/** Attaches every EPUB that has an ISBN in its name. Run again, it skips the books that are done. */
export function attachFolder(
  shop: Shop,
  folder: string,
  onProgress: FolderUpload['onProgress'],
): Promise<FolderReport> {
  return uploadFolder(shop.db, folder, {
    extensions: ['.epub'],
    upload: async ({ isbn, path }) => (await attachEpub(shop, isbn, path)).outcome,
    // Each book is in memory while it is checked.
    concurrency: 2,
    onProgress,
  });
}

export async function allowSample(db: Database, isbn: string, sampleAllowed: boolean): Promise<string> {
  const { id, title } = await findEbook(db, isbn);
  const { numUpdatedRows } = await db
    .updateTable('ebookFiles')
    .set({ sampleAllowed })
    .where('bookId', '=', id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Error(`"${title}" has no EPUB yet. Attach one first.`);
  return title;
}

/** The listed e-books that cannot be bought, because they have no EPUB. */
export function ebooksWithoutFile(db: Database): Promise<{ isbn: string; title: string }[]> {
  return db
    .selectFrom('books')
    .leftJoin('ebookFiles', 'ebookFiles.bookId', 'books.id')
    .select(['isbn', 'title'])
    .where('format', '=', 'ebook')
    .where('hidden', '=', false)
    .where('ebookFiles.bookId', 'is', null)
    .orderBy('popularity', 'desc')
    .orderBy('isbn')
    .execute();
}
