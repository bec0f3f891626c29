import { recommend, type Recommendation } from '@bookstore/domain/api/recommendations';
import { ageBands, type AgeBand } from '@bookstore/domain/books';
import { genreNames, genres as allGenres, type Genre } from '@bookstore/domain/genres';
import Baby from 'lucide-react-native/icons/baby';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { BookRow } from '@/features/book/BookRow';
import { Books } from '@/features/book/Books';
import { CartButton } from '@/features/cart/CartButton';
import { useLanguagesQuery } from '@/features/discover/languages';
import { LanguagesChip } from '@/features/discover/LanguagesChoice';
import { NoBooks } from '@/features/discover/NoBooks';
import { useI18n, type I18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { useAccount } from '@/session/account';
import { Banner } from '@/ui/Banner';
import { Chip, ChipRow } from '@/ui/Chip';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { Column, Inset } from '@/ui/layout';
import { ManyChoiceSheet } from '@/ui/ManyChoiceSheet';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';

const readers = ['me', 'friend'] as const;

function reasonText(reason: Recommendation['reason'], { t, locale }: I18n): string {
  switch (reason.kind) {
    case 'bought':
    case 'wished':
      return t(`recommend.${reason.kind}`, { title: reason.title });
    case 'series':
      return t('recommend.series', { series: reason.series });
    case 'author':
      return t('recommend.author', { author: reason.author });
    case 'popular':
      return reason.genre
        ? t('recommend.popularIn', { genre: genreNames[reason.genre][locale] })
        : t('recommend.popular');
  }
}

export function RecommendScreen(): ReactNode {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const isGuest = useAccount() === null;
  const [reader, setReader] = useState<(typeof readers)[number]>('me');
  const [genres, setGenres] = useState<Genre[]>([]);
  const [ageBand, setAgeBand] = useState<AgeBand>();
  const [isChoosingGenres, setChoosingGenres] = useState(false);

  const wishes = {
    ...useLanguagesQuery(),
    for: reader,
    genres: [...genres].sort().join(',') || undefined,
    ageBand,
  };
  // A heart given from this list must not reshuffle it under the reader.
  const query = useApiQuery(recommend, { query: wishes }, { refetchOnWindowFocus: false });
  const items = query.data?.items ?? [];

  const [firstGenre] = genres;
  const genresLabel = firstGenre
    ? genreNames[firstGenre][locale] + (genres.length > 1 ? ` +${genres.length - 1}` : '')
    : t('discover.genres');

  return (
    <Screen title={t('recommend.title')} actions={<CartButton />} scroll={false}>
      <Column gap="sm">
        <Inset>
          <Segmented
            label={t('recommend.forWhom')}
            options={readers.map((value) => ({ value, label: t(`recommend.${value}`) }))}
            value={reader}
            onChange={setReader}
          />
        </Inset>
        <ChipRow>
          <Chip
            role="button"
            icon={Shapes}
            label={genresLabel}
            selected={!!firstGenre}
            onPress={() => setChoosingGenres(true)}
          />
          <ChoiceChip
            icon={Baby}
            title={t('recommend.age')}
            anyLabel={t('recommend.anyAge')}
            options={ageBands.map((band) => ({ value: band, label: t(`ageBands.${band}`) }))}
            value={ageBand}
            onChange={setAgeBand}
          />
          <LanguagesChip />
        </ChipRow>
      </Column>

      <Books
        key={JSON.stringify(wishes)}
        query={query}
        books={items.map(({ book }) => book)}
        header={
          isGuest &&
          reader === 'me' && (
            <Banner
              text={t('recommend.guest')}
              action={{ label: t('common.signIn'), onPress: withAccount }}
            />
          )
        }
        empty={<NoBooks title={t('recommend.empty')} message={t('recommend.emptyMessage')} />}
        renderItem={(book, index) => (
          <BookRow book={book} note={items[index] && reasonText(items[index].reason, i18n)} />
        )}
      />

      <ManyChoiceSheet
        open={isChoosingGenres}
        onClose={() => setChoosingGenres(false)}
        title={t('discover.genres')}
        anyLabel={t('common.all')}
        options={allGenres.map((genre) => ({ value: genre, label: genreNames[genre][locale] }))}
        chosen={genres}
        onChange={setGenres}
      />
    </Screen>
  );
}
