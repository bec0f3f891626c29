import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

import { Price, type PriceSize } from '@/ui/Price';

export function EbookPrice({ book, size }: { book: Book; size?: PriceSize }): ReactNode {
  return <Price book={book} size={size} />;
}
