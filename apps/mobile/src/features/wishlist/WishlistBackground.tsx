import { getWishlist, listPurchases } from '@bookstore/domain/api/wishlist';
import { type ReactNode, useEffect } from 'react';

import { useOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { useSignOutHook } from '@/session/sign-out';
import { useStored } from '@/storage/stored';

import { outbox, syncWishes } from './outbox';

const RETRY_MS = 30_000;

/** Fetches once what every book row joins in, and sends the hearts that were made offline. */
export function WishlistBackground(): ReactNode {
  useApiQuery(getWishlist, {}, { persist: true });
  useApiQuery(listPurchases, {}, { persist: true });
  const hasUnsent = useStored(outbox).length > 0;
  const isOnline = useOnline();

  useEffect(() => {
    if (!hasUnsent || !isOnline) return;
    void syncWishes();
    const timer = setInterval(() => void syncWishes(), RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnsent, isOnline]);

  useSignOutHook({ hasUnsynced: () => hasUnsent, before: syncWishes });
  return null;
}
