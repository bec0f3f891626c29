import { z } from 'zod';

import { locales } from '../locales';

/** Any UUID-shaped value: work ids are hashes, so they carry no version digit. */
export const id = z.guid();
export const idParams = z.object({ id });
export const bookIdParams = z.object({ bookId: id });

export const cents = z.int().min(0);
/** Postgres has no year zero, and no offset past 15:59. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine((value) => !/^0000|[+-](1[6-9]|2\d):\d\d$/.test(value), 'Out of range');

// Postgres stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text from a caller. Every such field starts here, so that it is bounded and storable. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'Contains characters that are not text');
}

/** Staff's text travels in all its languages, so one cached reply serves every reader. See `inLocale`. */
export const staffText = z.partialRecord(z.enum(locales), z.string());

/** Several values in one query parameter, split by commas. */
export function commaList<Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodPipe<z.ZodPipe<z.ZodString, z.ZodTransform<string[], string>>, z.ZodArray<Item>> {
  return z
    .string()
    .max(500)
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(item));
}

export const languagesQuery = z.object({
  languages: commaList(z.string().regex(/^[a-z]{2,3}$/))
    .optional()
    .describe('Only books in these languages, such as `et,ru`. Without it, all.'),
});

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
  cursor: text(500).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
