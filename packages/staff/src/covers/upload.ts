import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import type { Database } from '@bookstore/api/database/database';
import { coverWidths, thumbnailUrl } from '@bookstore/domain/covers';
import { FeedError } from '@bookstore/feeds/problems';
import type { Storage } from '@bookstore/vendors/storage/index';
import sharp from 'sharp';

import { uploadFolder, type BookFile, type FolderReport, type FolderUpload } from '../uploads/folder';

const EXTENSIONS = ['.jpg', '.jpeg', '.png', '.webp', '.avif', '.tif', '.tiff'];
const MAX_BYTES = 50_000_000;
const MAX_PIXELS = 100_000_000;
/** A changed picture gets a new name, so a copy never goes stale. */
const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

async function resize(picture: Buffer, width: number): Promise<Blob> {
  try {
    const bytes = await sharp(picture, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize({ width, height: width * 2, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .webp({ quality: 82 })
      .toBuffer();
    return new Blob([new Uint8Array(bytes)], { type: 'image/webp' });
  } catch (cause) {
    throw new FeedError(`It is not a whole picture of at most ${MAX_PIXELS / 1e6} megapixels.`, { cause });
  }
}

async function uploadCover(db: Database, storage: Storage, { path, isbn, bookId }: BookFile) {
  if ((await stat(path)).size > MAX_BYTES) throw new FeedError(`It is over ${MAX_BYTES / 1e6} MB.`);
  const picture = await readFile(path);
  const name = `covers/${isbn}/${hash('sha256', picture).slice(0, 16)}/full.webp`;
  const coverUrl = storage.public.url(name);
  const book = await db
    .selectFrom('books')
    .select('coverUrl')
    .where('id', '=', bookId)
    .executeTakeFirstOrThrow();
  if (book.coverUrl === coverUrl) return 'unchanged';

  const [full, thumbnail] = await Promise.all([
    resize(picture, coverWidths.full),
    resize(picture, coverWidths.thumbnail),
  ]);
  await Promise.all([
    storage.public.upload(name, full, CACHE_FOR_EVER),
    storage.public.upload(thumbnailUrl(name), thumbnail, CACHE_FOR_EVER),
  ]);
  // Last, so that a book never points at a picture that is not there.
  await db.updateTable('books').set({ coverUrl }).where('id', '=', bookId).execute();
  return 'uploaded';
}

/** Uploads a folder of pictures named by ISBN, each as a cover and its thumbnail. */
export function uploadCovers(
  db: Database,
  storage: Storage,
  folder: string,
  onProgress?: FolderUpload['onProgress'],
): Promise<FolderReport> {
  return uploadFolder(db, folder, {
    extensions: EXTENSIONS,
    upload: (file) => uploadCover(db, storage, file),
    onProgress,
  });
}
