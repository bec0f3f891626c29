import { z } from 'zod';

import { stored } from '@/storage/stored';

const MOST_KEPT = 6;

export const recentSearches = stored({
  scope: 'device',
  key: 'recent-searches',
  schema: z.array(z.string()),
  initial: [],
});

export function rememberSearch(query: string): void {
  if (query === '') return;
  // An earlier search that this one finishes was only a step on the way.
  const isReplaced = (earlier: string): boolean => query.toLowerCase().startsWith(earlier.toLowerCase());
  recentSearches.update((all) =>
    [query, ...all.filter((earlier) => !isReplaced(earlier))].slice(0, MOST_KEPT),
  );
}
