import { Hono } from 'hono';

import type { StandIn, StandInContext } from '../stand-in';
import { sampleVolumes } from './samples';

const API_KEY = 'sandbox-google-books-key';

export interface GoogleBooksStandIn extends StandIn {
  /** The `volumeInfo` of each item that a search for the ISBN gives. */
  volumes: Map<string, object[]>;
  /** The ISBNs asked for, in order. */
  asked: string[];
  /** While set, every call is refused with this status, as when the day's quota is spent. */
  refuseWith: (status: 403 | 429 | null) => void;
}

export function startGoogleBooks(context: StandInContext): GoogleBooksStandIn {
  const volumes = new Map<string, object[]>(
    Object.entries(sampleVolumes).map(([identifier, volume]) => [
      identifier,
      [{ ...volume, industryIdentifiers: [{ type: 'ISBN_13', identifier }] }],
    ]),
  );
  const asked: string[] = [];
  let refusal: 403 | 429 | null = null;

  const routes = new Hono().get('/volumes', (c) => {
    const isbn = c.req.query('q')?.replace(/^isbn:/, '') ?? '';
    asked.push(isbn);
    if (c.req.query('key') !== API_KEY)
      return c.json({ error: { code: 400, message: 'API key not valid.' } }, 400);
    if (refusal) return c.json({ error: { code: refusal, message: 'Quota exceeded.' } }, refusal);

    const items = volumes.get(isbn)?.map((volumeInfo) => ({ kind: 'books#volume', volumeInfo }));
    return c.json({ kind: 'books#volumes', totalItems: items?.length ?? 0, items });
  });

  return {
    settings: { GOOGLE_BOOKS_URL: context.url, GOOGLE_BOOKS_API_KEY: API_KEY },
    routes,
    volumes,
    asked,
    refuseWith: (status) => void (refusal = status),
  };
}
