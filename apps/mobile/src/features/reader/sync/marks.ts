import { markSchema, MAX_EXCERPT_LENGTH, type Mark } from '@bookstore/domain/api/reading';
import { clip, isSameEdit, mergeEdits, storable, type MarkEdit } from '@bookstore/domain/reading';
import { compareCfi } from '@bookstore/reader/cfi';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { z } from 'zod';

import { stored, useStored, type Stored } from '@/storage/stored';

/** `base` is the mark as the server last had it, which a merge needs in order to tell who changed what. */
const schema = z.array(
  markSchema.extend({ base: markSchema.pick({ colour: true, note: true, removed: true }) }),
);

type SavedMark = z.infer<typeof schema>[number];

export const booksWithUnsentMarks = stored({
  scope: 'account',
  key: 'reading.unsent',
  schema: z.array(z.string()),
  initial: [],
});

const stores = new Map<string, Stored<SavedMark[]>>();

function marksOf(bookId: string): Stored<SavedMark[]> {
  const store =
    stores.get(bookId) ?? stored({ scope: 'account', key: `reading.marks.${bookId}`, schema, initial: [] });
  stores.set(bookId, store);
  return store;
}

const editOf = ({ colour, note, removed }: MarkEdit): MarkEdit => ({ colour, note, removed });
const isUnsent = (mark: SavedMark): boolean => mark.revision === 0 || !isSameEdit(mark, mark.base);

function change(bookId: string, update: (marks: SavedMark[]) => SavedMark[]): void {
  marksOf(bookId).update(update);
  const others = booksWithUnsentMarks.get().filter((other) => other !== bookId);
  booksWithUnsentMarks.set(marksOf(bookId).get().some(isUnsent) ? [...others, bookId] : others);
}

/** A book's bookmarks and highlights, in reading order. */
export function useMarks(bookId: string): Mark[] {
  const marks = useStored(marksOf(bookId));
  return useMemo(
    () => marks.filter((mark) => !mark.removed).sort((a, b) => compareCfi(a.cfi, b.cfi)),
    [marks],
  );
}

/** `absorbed` names the highlights that the new one takes the place of. */
export function addMark(
  draft: Omit<Mark, 'id' | 'note' | 'removed' | 'revision'>,
  absorbed: string[] = [],
): string {
  const id = randomUUID();
  const excerpt = clip(storable(draft.excerpt), MAX_EXCERPT_LENGTH);
  change(draft.bookId, (marks) => {
    // A note may have arrived from another device since the words were selected.
    const gone = marks.filter((mark) => absorbed.includes(mark.id) && mark.note === '');
    const progress = Math.min(draft.progress, ...gone.map((mark) => mark.progress));
    const added = { ...draft, id, excerpt, progress, note: '', removed: false, revision: 0 };
    return [
      ...marks.map((mark) => (gone.includes(mark) ? { ...mark, removed: true } : mark)),
      { ...added, base: editOf(added) },
    ];
  });
  return id;
}

export function editMark({ id, bookId }: Mark, edit: Partial<MarkEdit>): void {
  change(bookId, (marks) => marks.map((mark) => (mark.id === id ? { ...mark, ...edit } : mark)));
}

export function unsentMarks(): Mark[] {
  return booksWithUnsentMarks
    .get()
    .flatMap((bookId) => marksOf(bookId).get().filter(isUnsent))
    .map(({ base, ...mark }) => mark);
}

export function receiveMarks(sent: Mark[], received: Mark[]): void {
  for (const bookId of new Set(received.map((mark) => mark.bookId))) {
    change(bookId, (marks) => {
      const byId = new Map(marks.map((mark) => [mark.id, mark]));
      for (const theirs of received.filter((mark) => mark.bookId === bookId)) {
        const mine = byId.get(theirs.id);
        const isEcho = sent.some((mark) => mark.id === theirs.id && isSameEdit(mark, theirs));
        const edit = mine ? mergeEdits(isEcho ? theirs : mine.base, mine, theirs) : theirs;
        byId.set(theirs.id, { ...theirs, ...editOf(edit), base: editOf(theirs) });
      }
      return [...byId.values()];
    });
  }
}
