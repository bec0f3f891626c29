import { getBook, type BookDetails } from '@bookstore/domain/api/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';

import { JOINED } from '@/api/joined';
import { useApiQuery } from '@/api/queries';

/** For a screen opened from a book's own, which has just fetched it. Only one reached by a link asks. */
export function useKnownBook(id: string, { enabled = true } = {}): UseQueryResult<BookDetails> {
  return useApiQuery(getBook, { params: { id } }, { ...JOINED, persist: false, enabled });
}
