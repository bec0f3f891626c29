import { getLibrary, type OwnedBook } from '@bookstore/domain/api/library';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/api/queries';

/** The customer's e-books, newest first. `fresh` asks the shop again even if it has just answered. */
export function useLibrary({ fresh = false } = {}): UseQueryResult<{ items: OwnedBook[] }> {
  return useApiQuery(getLibrary, {}, { persist: true, refetchOnMount: fresh ? 'always' : true });
}

export function useOwnedBook(bookId: string): OwnedBook | undefined {
  return useLibrary().data?.items.find(({ id }) => id === bookId);
}
