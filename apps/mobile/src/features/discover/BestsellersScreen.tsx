import { listBestsellers } from '@bookstore/domain/api/lists';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { BookRow } from '@/features/book/BookRow';
import { Books } from '@/features/book/Books';
import { useI18n } from '@/i18n/use-i18n';

import { useLanguagesQuery } from './languages';
import { NoBooks } from './NoBooks';
import { ShelfScreen } from './ShelfScreens';

export function BestsellersScreen(): ReactNode {
  const { t } = useI18n();
  const query = useApiQuery(listBestsellers, { query: useLanguagesQuery() }, { persist: true });
  return (
    <ShelfScreen title={t('discover.bestsellers')}>
      <Books
        query={query}
        books={query.data?.items}
        empty={<NoBooks />}
        renderItem={(book, index) => (
          <BookRow book={book} overline={t('discover.place', { place: index + 1 })} />
        )}
      />
    </ShelfScreen>
  );
}
