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
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column, Inset } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';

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
  const [sheet, setSheet] = useState<'genres' | 'age'>();

  const wishes = {
    ...useLanguagesQuery(),
    for: reader,
    genres: [...genres].sort().join(',') || undefined,
    ageBand,
  };
  // A heart given from this list must not reshuffle it under the reader.
  const query = useApiQuery(recommend, { query: wishes }, { refetchOnWindowFocus: false });
  const items = query.data?.items ?? [];

  const close = (): void => setSheet(undefined);
  const toggle = (genre: Genre): void =>
    setGenres(genres.includes(genre) ? genres.filter((other) => other !== genre) : [...genres, genre]);
  const chooseAge = (band?: AgeBand): void => {
    setAgeBand(band);
    close();
  };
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
            onPress={() => setSheet('genres')}
          />
          <Chip
            role="button"
            icon={Baby}
            label={ageBand ? t(`ageBands.${ageBand}`) : t('recommend.age')}
            selected={!!ageBand}
            onPress={() => setSheet('age')}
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

      <Sheet
        open={sheet === 'genres'}
        onClose={close}
        title={t('discover.genres')}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <ChipRow wrap>
          <Chip label={t('common.all')} selected={!firstGenre} onPress={() => setGenres([])} />
          {allGenres.map((genre) => (
            <Chip
              key={genre}
              label={genreNames[genre][locale]}
              selected={genres.includes(genre)}
              onPress={() => toggle(genre)}
            />
          ))}
        </ChipRow>
      </Sheet>
      <Sheet open={sheet === 'age'} onClose={close} title={t('recommend.age')}>
        <ChipRow wrap>
          <Chip role="radio" label={t('recommend.anyAge')} selected={!ageBand} onPress={() => chooseAge()} />
          {ageBands.map((band) => (
            <Chip
              key={band}
              role="radio"
              label={t(`ageBands.${band}`)}
              selected={band === ageBand}
              onPress={() => chooseAge(band)}
            />
          ))}
        </ChipRow>
      </Sheet>
    </Screen>
  );
}
