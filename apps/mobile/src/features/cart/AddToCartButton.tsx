import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

export function AddToCartButton(_props: { book: Book }): ReactNode {
  return null;
}
