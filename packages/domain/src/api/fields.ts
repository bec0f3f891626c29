import { z } from 'zod';

/** Any UUID-shaped value: work ids are hashes, so they carry no version digit. */
export const id = z.guid();
export const idParams = z.object({ id });
export const bookIdParams = z.object({ bookId: id });

export const cents = z.int().min(0);
export const instant = z.iso.datetime({ offset: true });

// Postgres stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text from a caller. Every such field starts here, so that it is bounded and storable. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'Contains characters that are not text');
}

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
