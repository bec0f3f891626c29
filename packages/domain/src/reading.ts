import { type Mark, MAX_JOINED_NOTE_LENGTH } from './api/reading';

/** The parts of a bookmark or highlight that can change. */
export type MarkEdit = Pick<Mark, 'colour' | 'note' | 'removed'>;

export function isSameEdit(a: MarkEdit, b: MarkEdit): boolean {
  return a.colour === b.colour && a.note === b.note && a.removed === b.removed;
}

/** Shortens text without leaving half of a surrogate pair. */
export function clip(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

function mergeNotes(base: string, mine: string, theirs: string): string {
  if (mine === base) return theirs;
  if (theirs === base || mine.includes(theirs)) return mine;
  return theirs.includes(mine) ? theirs : clip(`${theirs}\n\n${mine}`, MAX_JOINED_NOTE_LENGTH);
}

/**
 * Joins two devices' edits of one mark, both made since `base`. No clock is involved, and nothing
 * typed is lost: two notes are both kept, and a new note outlives a removal.
 */
export function mergeEdits(base: MarkEdit, mine: MarkEdit, theirs: MarkEdit): MarkEdit {
  const wroteNote = (edit: MarkEdit): boolean => !edit.removed && edit.note !== '' && edit.note !== base.note;
  const removed = mine.removed === base.removed ? theirs.removed : mine.removed;
  const outlives = mine.note !== theirs.note && (wroteNote(mine) || wroteNote(theirs));
  return {
    colour: mine.colour === base.colour ? theirs.colour : mine.colour,
    note: mergeNotes(base.note, mine.note, theirs.note),
    removed: removed && !outlives,
  };
}

/** Drops what the server would refuse, since one refused mark would hold up the whole sync. */
export function storable(text: string): string {
  return Array.from(text)
    .filter((character) => character !== '\0' && !/^[\uD800-\uDFFF]$/.test(character))
    .join('');
}
