import { readdir } from 'node:fs/promises';
import { basename, extname, join, relative } from 'node:path';

import type { Database } from '@bookstore/api/database/database';
import { parseIsbn } from '@bookstore/domain/isbn';
import { FeedError } from '@bookstore/feeds/problems';
import pMap from 'p-map';

export interface BookFile {
  path: string;
  isbn: string;
  bookId: string;
}

export interface FolderUpload {
  /** In lower case, with the dot. */
  extensions: string[];
  /** Gives `unchanged` for a file that the book already has. A `FeedError` refuses this file alone. */
  upload: (file: BookFile) => Promise<'uploaded' | 'unchanged'>;
  onProgress?: (done: number, total: number) => void;
  concurrency?: number;
}

export interface FolderReport {
  uploaded: number;
  unchanged: number;
  refused: { file: string; reason: string }[];
}

/** The ISBN in a name such as `978-9949-00-000-5.jpg` or `Kevade_9789949000005_front.jpg`. */
export function isbnInName(file: string): string | undefined {
  const candidates = basename(file).match(/(?<!\d)(?:97[89](?:[- ]?\d){10}|\d(?:-?\d){8}-?[\dx])(?!\d)/gi);
  return candidates?.map(parseIsbn).find((isbn) => isbn !== null);
}

async function listFiles(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch((cause: unknown) => {
    throw new FeedError(`There is no folder to read at ${folder}.`, { cause });
  });
  return entries
    .filter((entry) => !entry.isDirectory() && !/^\.|^(?:thumbs\.db|desktop\.ini)$/i.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** Hands each file of a folder, with the book that its name gives, to `upload`. Safe to stop and run again. */
export async function uploadFolder(db: Database, folder: string, task: FolderUpload): Promise<FolderReport> {
  const files = (await listFiles(folder)).map((path) => ({
    path,
    isbn: isbnInName(path),
    isWanted: task.extensions.includes(extname(path).toLowerCase()),
  }));
  const fileCounts = new Map<string, number>();
  for (const { isbn, isWanted } of files)
    if (isbn && isWanted) fileCounts.set(isbn, (fileCounts.get(isbn) ?? 0) + 1);

  async function uploadOne({ path, isbn, isWanted }: (typeof files)[number]) {
    if (!isWanted) throw new FeedError(`It is not one of: ${task.extensions.join(', ')}.`);
    if (!isbn) throw new FeedError('Its name has no valid ISBN.');
    if (fileCounts.get(isbn) !== 1) throw new FeedError('Another file has the same ISBN. Keep one.');
    const book = await db.selectFrom('books').select('id').where('isbn', '=', isbn).executeTakeFirst();
    if (!book) throw new FeedError(`No book has the ISBN ${isbn}. Import the book first.`);
    return task.upload({ path, isbn, bookId: book.id });
  }

  const report: FolderReport = { uploaded: 0, unchanged: 0, refused: [] };
  let failure: { error: unknown } | undefined;
  await pMap(
    files,
    async (file) => {
      if (failure) return;
      try {
        const outcome = await uploadOne(file);
        report[outcome] += 1;
      } catch (error) {
        if (error instanceof FeedError)
          report.refused.push({ file: relative(folder, file.path), reason: error.message });
        else failure ??= { error };
      }
      task.onProgress?.(report.uploaded + report.unchanged + report.refused.length, files.length);
    },
    { concurrency: task.concurrency ?? 4 },
  );
  // Only now, so that no upload is still running when the caller closes the database.
  if (failure) throw failure.error;
  report.refused.sort((a, b) => a.file.localeCompare(b.file));
  return report;
}
