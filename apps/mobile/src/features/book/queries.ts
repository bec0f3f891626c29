import { getBook, type BookDetails } from '@bookstore/domain/api/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/api/queries';
import { untilFirstEnds } from '@/features/offers/ending';

export function useBook(id: string): UseQueryResult<BookDetails> {
  return useApiQuery(
    getBook,
    { params: { id } },
    {
      persist: true,
      // This is the price that a customer acts on.
      staleTime: 0,
      refetchInterval: ({ state }) => untilFirstEnds([state.data?.offer]),
    },
  );
}
