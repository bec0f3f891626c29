import type { NotNull } from 'kysely';

import type { Database } from '../../database/database';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Kysely works out the row types. */

/** Reads `books`, not the listing: a book that is no longer sold stays with its owners. */
export function ownedBooks(db: Database, customerId: string) {
  return db
    .selectFrom('entitlements')
    .innerJoin('books', 'books.id', 'entitlements.bookId')
    .leftJoin('ebookFiles', 'ebookFiles.bookId', 'books.id')
    .select(['books.id', 'workId', 'title', 'authors', 'language', 'coverUrl', 'grantedAt'])
    .select(['objectName', 'sizeBytes', 'md5'])
    .where('customerId', '=', customerId)
    .where('revokedAt', 'is', null);
}

export function sampleOf(db: Database, bookId: string) {
  return db
    .selectFrom('ebookFiles')
    .innerJoin('books', 'books.id', 'ebookFiles.bookId')
    .select(['title', 'authors', 'language', 'sampleShare'])
    .select(['sampleObjectName as objectName', 'sampleSizeBytes as sizeBytes', 'sampleMd5 as md5'])
    .where('bookId', '=', bookId)
    .where('hidden', '=', false)
    .where('sampleAllowed', '=', true)
    .where('sampleObjectName', 'is not', null)
    .$narrowType<{ objectName: NotNull; sizeBytes: NotNull; md5: NotNull; sampleShare: NotNull }>()
    .executeTakeFirst();
}
