import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { clip, type MarkEdit, mergeEdits } from './reading';

const base: MarkEdit = { colour: 'yellow', note: 'Ask Mari', removed: false };
const edits = fc.record<MarkEdit>({
  colour: fc.constantFrom('yellow', 'green', 'blue', 'pink'),
  note: fc.string({ maxLength: 8 }),
  removed: fc.boolean(),
});

describe('merging two devices’ edits of a highlight', () => {
  it.each<[string, Partial<MarkEdit>, Partial<MarkEdit>, Partial<MarkEdit>]>([
    ['a colour and a note', { colour: 'blue' }, { note: 'Asked' }, { colour: 'blue', note: 'Asked' }],
    ['two notes', { note: 'Mine' }, { note: 'Theirs' }, { note: 'Theirs\n\nMine' }],
    ['a note that continues the other', { note: 'Asked twice' }, { note: 'Asked' }, { note: 'Asked twice' }],
    ['a removal and a colour', { removed: true }, { colour: 'pink' }, { removed: true, colour: 'pink' }],
    ['a removal and a new note', { removed: true }, { note: 'Keep' }, { note: 'Keep' }],
    [
      'a removal and the note it removed',
      { note: 'A', removed: true },
      { note: 'A' },
      { note: 'A', removed: true },
    ],
  ])('%s', (_, mine, theirs, merged) => {
    expect(mergeEdits(base, { ...base, ...mine }, { ...base, ...theirs })).toEqual({ ...base, ...merged });
  });

  it('takes the one side that changed', () => {
    const property = fc.property(edits, edits, (start, edit) => {
      expect(mergeEdits(start, edit, start)).toEqual(edit);
      expect(mergeEdits(start, start, edit)).toEqual(edit);
      expect(mergeEdits(start, edit, edit)).toEqual(edit);
    });
    fc.assert(property, { seed: 8 });
  });

  it('keeps every note that either side wrote', () => {
    const property = fc.property(edits, edits, edits, (start, mine, theirs) => {
      for (const { note } of [mine, theirs].filter((edit) => edit.note !== start.note)) {
        expect(mergeEdits(start, mine, theirs).note).toContain(note);
      }
    });
    fc.assert(property, { seed: 8 });
  });
});

it('clips text between characters', () => {
  expect(clip('ab😀c', 3)).toBe('ab');
  expect(clip('ab😀c', 4)).toBe('ab😀');
});
