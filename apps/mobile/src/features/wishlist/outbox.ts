import {
  addWish,
  getWishlist,
  listWishesOnShelves,
  removeWish,
  updateWish,
  type Wish,
  wishSchema,
  wishTermsSchema,
} from '@bookstore/domain/api/wishlist';
import { z } from 'zod';

import { api } from '@/api/client';
import { hasCode, isTemporary } from '@/api/error';
import { apiQuery, invalidate } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { currentI18n } from '@/i18n/use-i18n';
import { currentAccount } from '@/session/account';
import { stored } from '@/storage/stored';
import { toast } from '@/ui/toast';

const changeSchema = z.object({
  /** The wish as it shows until the server has it. */
  wish: wishSchema,
  isRemoved: z.boolean(),
  terms: wishTermsSchema.partial(),
});

export type Change = z.infer<typeof changeSchema>;

/** What the server has not seen yet: the last change to each book, oldest first. */
export const outbox = stored({
  scope: 'account',
  key: 'wish-outbox',
  schema: z.array(changeSchema),
  initial: [],
});

export function withChange(wishes: Wish[], { wish, isRemoved }: Change): Wish[] {
  const others = wishes.filter(({ book }) => book.id !== wish.book.id);
  if (isRemoved) return others;
  return [wish, ...others].sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt));
}

async function send(change: Change): Promise<void> {
  const params = { bookId: change.wish.book.id };
  const { queryKey } = apiQuery(getWishlist, {});
  await api(change.isRemoved ? removeWish : addWish, { params });
  if (Object.keys(change.terms).length > 0) await api(updateWish, { params, body: change.terms });

  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (list) => list && { ...list, items: withChange(list.items, change) });
}

async function drain(): Promise<void> {
  const accountId = currentAccount()?.id;
  for (let [change] = outbox.get(); change; [change] = outbox.get()) {
    try {
      await send(change);
    } catch (error) {
      if (isTemporary(error) || hasCode(error, 'not_signed_in', 'app_too_old')) return;
      const { t, errorText } = currentI18n();
      toast(t('wishlist.refused', { title: change.wish.book.title, reason: errorText(error) }));
    }
    if (currentAccount()?.id !== accountId) return;
    // A later change to the same book has taken this one's place, and stays.
    const sent = JSON.stringify(change);
    outbox.update((changes) => changes.filter((other) => JSON.stringify(other) !== sent));
  }
  void invalidate(getWishlist);
  void invalidate(listWishesOnShelves);
}

let draining: Promise<void> | undefined;

/** Sends the changes in order. One that the shop refuses is taken back with a message; the rest wait. */
export function syncWishes(): Promise<void> {
  if (outbox.get().length > 0) draining ??= drain().finally(() => (draining = undefined));
  return draining ?? Promise.resolve();
}

export function queueChange(change: Change): void {
  const isSameBook = ({ wish }: Change): boolean => wish.book.id === change.wish.book.id;
  outbox.update((changes) => {
    const terms = change.isRemoved ? {} : { ...changes.find(isSameBook)?.terms, ...change.terms };
    return [...changes.filter((other) => !isSameBook(other)), { ...change, terms }];
  });
  void syncWishes();
}
