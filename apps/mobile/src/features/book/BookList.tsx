import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactElement, ReactNode } from 'react';

import { EndlessList, type PagesQuery } from '@/ui/EndlessList';

import { BookRow, BookRowsSkeleton } from './BookRow';

interface Props<Item extends Book> {
  query: PagesQuery<Item>;
  header?: ReactNode;
  empty?: ReactNode;
  renderItem?: (book: Item, index: number) => ReactElement;
}

const idOf = (book: Book): string => book.id;
const plainRow = (book: Book): ReactElement => <BookRow book={book} />;

export function BookList<Item extends Book>({ renderItem = plainRow, ...list }: Props<Item>): ReactNode {
  return <EndlessList<Item> {...list} keyOf={idOf} renderItem={renderItem} skeleton={<BookRowsSkeleton />} />;
}
