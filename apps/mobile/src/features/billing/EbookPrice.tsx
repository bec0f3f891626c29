import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

import { Price, type PriceSize } from '@/ui/Price';

import { useStorePrice } from './queries';

export function EbookPrice({ book, size }: { book: Book; size?: PriceSize }): ReactNode {
  const priceText = useStorePrice();
  const oldText = book.oldPriceCents === null ? undefined : priceText(book.oldPriceCents);
  return <Price book={book} size={size} text={priceText(book.priceCents)} oldText={oldText} />;
}
