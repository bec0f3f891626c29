import type { BookDetails } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

export function ReviewsSection(_props: { book: BookDetails }): ReactNode {
  return null;
}
