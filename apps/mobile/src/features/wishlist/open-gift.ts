import type { Book } from '@bookstore/domain/api/catalogue';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { openBook } from '@/features/book/open-book';
import { cart, type CartItem } from '@/features/cart/cart';

/** Opens a book from a gift list. Added to the cart before coming back, it still counts as that gift. */
export function useOpenGift(giftToken: string): (book: Book) => void {
  const [openedId, setOpenedId] = useState<string>();
  useFocusEffect(useCallback(() => setOpenedId(undefined), []));

  useEffect(() => {
    const isUnmarked = (item: CartItem): boolean => item.book.id === openedId && !item.giftToken;
    return cart.subscribe(() => {
      if (!cart.get().some(isUnmarked)) return;
      cart.update((items) => items.map((item) => (isUnmarked(item) ? { ...item, giftToken } : item)));
    });
  }, [openedId, giftToken]);

  return (book) => {
    setOpenedId(book.id);
    openBook(book);
  };
}
