import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

import { EbookPrice } from '@/features/billing/EbookPrice';
import { Price, type PriceSize } from '@/ui/Price';

export function BookPrice({ book, size }: { book: Book; size?: PriceSize }): ReactNode {
  return book.format === 'ebook' ? <EbookPrice book={book} size={size} /> : <Price book={book} size={size} />;
}
