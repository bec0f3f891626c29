import { listStores, type Store } from '@bookstore/domain/api/stores';
import { listWishesOnShelves } from '@bookstore/domain/api/wishlist';

import { useApiQuery } from '@/api/queries';

export interface Shelf {
  store: Store;
  /** The customer's wished books that the store has. */
  bookIds: string[];
}

interface ShelvesQuery {
  data: Shelf[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Every store's shelf, so that choosing one, or the nearest, sends the shop nothing. */
export function useShelves(enabled: boolean): ShelvesQuery {
  const stores = useApiQuery(listStores, {}, { persist: true, enabled });
  const shelves = useApiQuery(listWishesOnShelves, {}, { persist: true, enabled, staleTime: 0 });
  const bookIds = shelves.data && new Map(shelves.data.items.map((shelf) => [shelf.storeId, shelf.bookIds]));
  return {
    data: bookIds && stores.data?.items.map((store) => ({ store, bookIds: bookIds.get(store.id) ?? [] })),
    error: stores.error ?? shelves.error,
    refetch: () => Promise.all([stores.refetch(), shelves.refetch()]),
  };
}
