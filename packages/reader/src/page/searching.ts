import type { Book } from '../book/book';
import { search } from '../book/search';
import { post } from './bridge';

const MAX_HITS = 300;

let searches = 0;

/** Reports the hits as they are found. A newer search ends this one. */
export async function runSearch(book: Book, query: string): Promise<void> {
  const turn = ++searches;
  let found = 0;
  for await (const hits of search(book, query, MAX_HITS)) {
    if (turn !== searches) return;
    found += hits.length;
    if (hits.length > 0) post({ type: 'hits', query, hits, state: 'searching' });
  }
  if (turn === searches)
    post({ type: 'hits', query, hits: [], state: found < MAX_HITS ? 'complete' : 'capped' });
}
