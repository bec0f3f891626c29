import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import { getWishlist, type Wish, type WishTerms } from '@bookstore/domain/api/wishlist';
import type { UseQueryResult } from '@tanstack/react-query';

import { isOnline } from '@/api/connection';
import { JOINED } from '@/api/joined';
import { apiQuery, useApiQuery } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { askForPushes } from '@/features/alerts/push-permission';
import { i18n } from '@/i18n/i18n';
import { useStored } from '@/storage/stored';
import { toast } from '@/ui/toast';

import { type Change, outbox, queueChange, withChange } from './outbox';

export function useSavedWishlist(): UseQueryResult<ReplyOf<typeof getWishlist>> {
  return useApiQuery(getWishlist, {}, JOINED);
}

function wishFor(bookId: string, saved: Wish[] | undefined, changes: Change[]): Wish | undefined {
  const change = changes.find(({ wish }) => wish.book.id === bookId);
  if (change) return change.isRemoved ? undefined : change.wish;
  return saved?.find(({ book }) => book.id === bookId);
}

export function useWish(bookId: string): Wish | undefined {
  return wishFor(bookId, useSavedWishlist().data?.items, useStored(outbox));
}

/** The server's list with this phone's unsent changes. Undefined until there is something to show. */
export function useWishes(): Wish[] | undefined {
  const saved = useSavedWishlist().data?.items;
  const changes = useStored(outbox);
  return changes.length > 0 ? changes.reduce(withChange, saved ?? []) : saved;
}

/** Adds a book, or changes the terms on which it is wished. */
export function saveWish(book: Book, terms: Partial<WishTerms> = {}): void {
  const saved = queryClient.getQueryData(apiQuery(getWishlist, {}).queryKey)?.items;
  const known = wishFor(book.id, saved, outbox.get());
  const added = { addedAt: new Date().toISOString(), addedPriceCents: book.priceCents };
  const wish = known ?? { ...added, alertBelowCents: null, wantsRestock: false };
  queueChange({
    wish: { ...wish, ...terms, book },
    isRemoved: false,
    // By the time that an offline heart reaches the shop, the price may be another.
    terms: known || isOnline() ? terms : { ...added, ...terms },
  });
  void askForPushes();
}

export function dropWish(wish: Wish): void {
  const { book, ...terms } = wish;
  queueChange({ wish, isRemoved: true, terms: {} });
  toast(i18n.t('wishlist.removed'), { undo: () => saveWish(book, terms) });
}
