import { titleSchema } from '@bookstore/domain/api/library';
import { z } from 'zod';

import { currentAccount } from '@/session/account';
import { stored, type Stored } from '@/storage/stored';

const copySchema = titleSchema.extend({
  fileName: z.string(),
  md5: z.string(),
  sampleShare: z.number().nullable(),
});

/** A checked file on this phone, with all that the reader needs to open it offline. */
export type Copy = z.infer<typeof copySchema>;

export type Kind = 'book' | 'sample';

const schema = z.record(z.string(), copySchema);

/** By book id, oldest first. Samples are anyone's, so they outlast a sign-out. */
export const copies: Record<Kind, Stored<Record<string, Copy>>> = {
  book: stored({ scope: 'account', key: 'library.copies', schema, initial: {} }),
  sample: stored({ scope: 'device', key: 'library.samples', schema, initial: {} }),
};

/** The books to download as soon as they are owned and the phone is online. It outlives a crash. */
export const wantedBooks = stored({
  scope: 'account',
  key: 'library.wanted',
  schema: z.array(z.string()),
  initial: [],
});

export function setWanted(bookId: string, isWanted: boolean): void {
  wantedBooks.update((ids) => [...ids.filter((id) => id !== bookId), ...(isWanted ? [bookId] : [])]);
}

/** Starts the names of a book's files. An account's files in turn all start with its id. */
export function keyOf(kind: Kind, bookId: string): string {
  return `${kind === 'sample' ? kind : currentAccount()?.id}.${bookId}`;
}
