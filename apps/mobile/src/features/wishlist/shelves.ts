import { listWishesOnShelves } from '@bookstore/domain/api/wishlist';
import type { Store } from '@bookstore/domain/api/stores';

import { useApiQuery } from '@/api/queries';
import { useStores } from '@/features/stores/queries';

export interface Shelves {
  stores: Store[];
  /** The customer's wished books that a store has. */
  booksIn: (storeId: string) => string[];
}

interface ShelvesQuery {
  data: Shelves | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Every store's shelf, so that choosing one, or the nearest, tells the shop nothing. */
export function useShelves(enabled: boolean): ShelvesQuery {
  const stores = useStores({ enabled });
  const shelves = useApiQuery(listWishesOnShelves, {}, { persist: true, enabled, staleTime: 0 });
  const booksIn = (id: string): string[] =>
    shelves.data?.items.find(({ storeId }) => storeId === id)?.bookIds ?? [];
  return {
    data: stores.data && shelves.data && { stores: stores.data, booksIn },
    error: stores.error ?? shelves.error,
    refetch: () => Promise.all([stores.refetch(), shelves.refetch()]),
  };
}
