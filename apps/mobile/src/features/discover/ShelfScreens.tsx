import { listGenre, listNewReleases } from '@bookstore/domain/api/lists';
import { genreNames, genres, type Genre } from '@bookstore/domain/genres';
import type { ReactNode } from 'react';

import { useApiPages } from '@/api/queries';
import { BookList } from '@/features/book/BookList';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import { NotFoundScreen } from '@/navigation/NotFoundScreen';
import type { ScreenProps } from '@/navigation/route';
import { ChipRow } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';

import { useLanguagesQuery } from './languages';
import { LanguagesChip } from './LanguagesChoice';
import { NoBooks } from './NoBooks';

/** A list of books under the choice of languages that narrows it. */
export function ShelfScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen title={title} actions={<CartButton />} scroll={false}>
      <ChipRow>
        <LanguagesChip />
      </ChipRow>
      {children}
    </Screen>
  );
}

export function NewReleasesScreen(): ReactNode {
  const { t } = useI18n();
  const filter = useLanguagesQuery();
  const query = useApiPages(listNewReleases, { query: filter }, { persist: true });
  return (
    <ShelfScreen title={t('discover.newReleases')}>
      <BookList key={filter.languages} query={query} empty={<NoBooks />} />
    </ShelfScreen>
  );
}

function GenreShelf({ genre }: { genre: Genre }): ReactNode {
  const { locale } = useI18n();
  const filter = useLanguagesQuery();
  const query = useApiPages(listGenre, { params: { genre }, query: filter }, { persist: true });
  return (
    <ShelfScreen title={genreNames[genre][locale]}>
      <BookList key={filter.languages} query={query} empty={<NoBooks />} />
    </ShelfScreen>
  );
}

export function GenreScreen({ params }: ScreenProps<{ genre: string }>): ReactNode {
  const genre = genres.find((known) => known === params.genre);
  return genre ? <GenreShelf genre={genre} /> : <NotFoundScreen />;
}
