import type { OutsideBook } from '@bookstore/domain/api/scan';
import { baseUrl } from '@bookstore/domain/base-url';
import { parseIsbn } from '@bookstore/domain/isbn';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { defineVendor } from '../vendor';

const NAME = 'Google Books';
const DEADLINE_MS = 5000;
/** Any valid ISBN will do: the probe is about the key. */
const PROBE_ISBN = '9780000000002';

const settings = z.object({
  GOOGLE_BOOKS_URL: baseUrl.default('https://www.googleapis.com/books/v1'),
  GOOGLE_BOOKS_API_KEY: z.string(),
  GOOGLE_BOOKS_DAILY_CALLS: z.coerce.number().int().min(1).default(900),
});

const volumeSchema = z.object({
  title: z.string().optional(),
  authors: z.array(z.string()).default([]),
  publishedDate: z.string().optional(),
  imageLinks: z.object({ thumbnail: z.string().optional() }).optional(),
  industryIdentifiers: z.array(z.object({ identifier: z.string() })).default([]),
});

const replySchema = z.object({ items: z.array(z.object({ volumeInfo: volumeSchema })).default([]) });

export interface GoogleBooks {
  /** How many calls a day the key allows us. */
  dailyCalls: number;
  /** Null when Google has no such book. */
  find(isbn: string): Promise<OutsideBook | null>;
}

/** Google may answer with other books, so a volume that lists ISBNs must list ours. */
function pickVolume(volumes: z.infer<typeof volumeSchema>[], isbn: string): OutsideBook | null {
  const titled = volumes.flatMap(({ title, industryIdentifiers, ...volume }) => {
    const isbns = industryIdentifiers.flatMap(({ identifier }) => parseIsbn(identifier) ?? []);
    return title ? { ...volume, title, isbns } : [];
  });
  const volume =
    titled.find(({ isbns }) => isbns.includes(isbn)) ?? titled.find(({ isbns }) => isbns.length === 0);
  if (!volume) return null;

  const thumbnail = volume.imageLinks?.thumbnail?.replace(/^http:/, 'https:');
  const year = /^\d{4}/.exec(volume.publishedDate ?? '')?.[0];
  return {
    isbn,
    title: volume.title,
    authors: volume.authors,
    year: year ? Number(year) : null,
    coverUrl: thumbnail?.startsWith('https://') ? thumbnail : null,
  };
}

export const googleBooks = defineVendor({
  name: NAME,
  settings,
  connect: (config): GoogleBooks => ({
    dailyCalls: config.GOOGLE_BOOKS_DAILY_CALLS,
    async find(isbn) {
      const { items } = await call(NAME, `${config.GOOGLE_BOOKS_URL}/volumes`, jsonOf(replySchema), {
        searchParams: { q: `isbn:${isbn}`, key: config.GOOGLE_BOOKS_API_KEY },
        deadlineMs: DEADLINE_MS,
      });
      return pickVolume(
        items.map(({ volumeInfo }) => volumeInfo),
        isbn,
      );
    },
  }),
  probe: async (client) => void (await client.find(PROBE_ISBN)),
});
