import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactElement, ReactNode } from 'react';

import { List } from '@/ui/List';
import { QueryView, type Query } from '@/ui/QueryView';

import { BookRow, BookRowsSkeleton } from './BookRow';

interface Props {
  query: Query<unknown>;
  books: readonly Book[] | undefined;
  header?: ReactNode;
  empty: ReactNode;
  renderItem?: (book: Book, index: number) => ReactElement;
}

const plainRow = (book: Book): ReactElement => <BookRow book={book} />;

/** Books that arrive in one reply. `BookList` is for those that come in pages. */
export function Books({ query, books = [], header, empty, renderItem = plainRow }: Props): ReactNode {
  return (
    <List
      items={books}
      keyOf={({ id }) => id}
      renderItem={renderItem}
      header={header}
      onRefresh={query.refetch}
      empty={
        <QueryView query={query} skeleton={<BookRowsSkeleton />}>
          {() => empty}
        </QueryView>
      }
    />
  );
}
