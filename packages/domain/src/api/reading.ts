import { z } from 'zod';

import { endpoint } from './endpoint';
import { id, instant, text } from './fields';

export const MAX_EXCERPT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2000;
/** Leaves room for notes from several devices to be joined. */
export const MAX_JOINED_NOTE_LENGTH = 4 * MAX_NOTE_LENGTH;
export const MAX_POSITIONS_A_SYNC = 50;
export const MAX_MARKS_A_SYNC = 20;

const cfi = z
  .string()
  .max(1000)
  .regex(/^epubcfi\(\/[\d/!:]+\)$/)
  .describe('An EPUB CFI without assertions.');
const progress = z.number().min(0).max(1);
const revision = z.int().min(0);

export const positionSchema = z
  .object({
    bookId: id,
    deviceId: id,
    cfi,
    progress,
    updatedAt: instant
      .refine((value) => Date.parse(value) >= 0, 'Is before 1970')
      .describe('When the reader turned to it. A time in the future is stored as now.'),
  })
  .meta({ id: 'ReadingPosition' });

export type Position = z.infer<typeof positionSchema>;

export const markSchema = z
  .object({
    id,
    bookId: id,
    cfi,
    endCfi: cfi.nullable().describe('Where a highlight ends; null for a bookmark.'),
    excerpt: text(MAX_EXCERPT_LENGTH),
    progress,
    colour: z.enum(['yellow', 'green', 'blue', 'pink']),
    note: text(MAX_JOINED_NOTE_LENGTH),
    removed: z.boolean(),
    revision: revision.describe('When sending: the revision that was edited, or 0 for a new mark.'),
  })
  .meta({ id: 'ReadingMark' });

export type Mark = z.infer<typeof markSchema>;

export const syncReading = endpoint({
  method: 'POST',
  path: '/reading/sync',
  summary: 'Store a device’s positions, bookmarks and highlights, and fetch what has changed',
  access: 'customer',
  body: z.object({
    since: revision.describe('The `revision` of the last reply, or 0.'),
    positions: z.array(positionSchema).max(MAX_POSITIONS_A_SYNC),
    marks: z
      .array(markSchema)
      .max(MAX_MARKS_A_SYNC)
      .describe('One that has changed since its `revision` is not stored: merge it and send it again.'),
  }),
  reply: z.object({
    positions: z.array(positionSchema),
    marks: z.array(markSchema),
    revision,
    more: z.boolean().describe('Call again for the rest.'),
  }),
  problems: ['limit_reached'],
});
