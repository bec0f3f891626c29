import { getHome, type Home } from '@bookstore/domain/api/home';
import { listNews, type NewsCard } from '@bookstore/domain/api/news';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiPages, useApiQuery } from '@/api/queries';
import { useLanguagesQuery } from '@/features/discover/languages';
import { untilFirstEnds } from '@/features/offers/ending';
import type { PagesQuery } from '@/ui/EndlessList';

export function useHome(): UseQueryResult<Home> {
  return useApiQuery(
    getHome,
    { query: useLanguagesQuery() },
    { persist: true, refetchInterval: ({ state }) => untilFirstEnds(state.data?.offers) },
  );
}

/** Home brings the first page of news. The rest is fetched only as the reader scrolls to it. */
export function useNewsFeed(first: Home['news'] | undefined): {
  cards: NewsCard[];
  hasMore: boolean;
  older: PagesQuery<NewsCard>;
} {
  const older = useApiPages(
    listNews,
    { query: { cursor: first?.nextCursor ?? undefined } },
    { enabled: false },
  );
  const pages = older.data?.pages;
  const cards = useMemo(
    () => (first ? [first, ...(pages ?? [])].flatMap(({ items }) => items) : []),
    [first, pages],
  );
  return { cards, hasMore: !!first?.nextCursor && (!pages || older.hasNextPage), older };
}
