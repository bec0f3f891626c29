import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

import { isGone } from '@/api/error';
import { EbookActions } from '@/features/billing/EbookActions';
import { AddToCartButton } from '@/features/cart/AddToCartButton';
import { CartButton } from '@/features/cart/CartButton';
import { HeartButton } from '@/features/wishlist/HeartButton';
import { NotifyMeButton } from '@/features/wishlist/NotifyMeButton';
import type { ScreenProps } from '@/navigation/route';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { ShareButton } from '@/ui/ShareButton';
import { useIsDrawn } from '@/ui/use-is-drawn';

import { BookAbout } from './BookAbout';
import { BookHead, BookHeadSkeleton } from './BookHead';
import { FormatChoice } from './FormatChoice';
import { tappedBook } from './open-book';
import { useBook } from './queries';

function MainAction({ book, details }: { book: Book; details?: BookDetails }): ReactNode {
  if (book.format === 'ebook') return <EbookActions book={book} details={details} />;
  return book.stockQty ? <AddToCartButton book={book} /> : <NotifyMeButton book={book} />;
}

export function BookScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const query = useBook(id);
  const details = query.data;
  // A saved copy may be days old, so until it is renewed, the row that was just tapped knows the price better.
  const known = query.isFetchedAfterMount ? (details ?? tappedBook(id)) : (tappedBook(id) ?? details);
  const book = isGone(query.error) ? undefined : known;

  // The tap's own frame has only the cover and the names.
  const isDrawn = useIsDrawn();

  const actions = (
    <>
      {book && (
        <ShareButton title={[book.title, ...book.authors.slice(0, 1)].join(' – ')} path={`/books/${id}`} />
      )}
      {book && <HeartButton book={book} />}
      <CartButton />
    </>
  );

  return (
    <Screen
      pageTitle={book?.title}
      actions={actions}
      footer={book && <MainAction book={book} details={details} />}
      instant
      onRefresh={query.refetch}
    >
      {book ? <BookHead book={book} details={details} /> : query.isPending && <BookHeadSkeleton />}
      {isDrawn && book && <FormatChoice book={book} details={details} isLoading={query.isPending} />}
      {isDrawn && (
        <QueryView query={query}>{(loaded) => <BookAbout key={loaded.id} book={loaded} />}</QueryView>
      )}
    </Screen>
  );
}
