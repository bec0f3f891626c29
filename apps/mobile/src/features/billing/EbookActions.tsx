import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

export function EbookActions(_props: { book: Book; details?: BookDetails }): ReactNode {
  return null;
}
