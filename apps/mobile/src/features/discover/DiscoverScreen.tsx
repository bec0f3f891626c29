import { getDiscover, type BookList, type Discover } from '@bookstore/domain/api/lists';
import { genreNames, genres } from '@bookstore/domain/genres';
import { inLocale } from '@bookstore/domain/locales';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '@/api/queries';
import { BookShelf, BookShelfSkeleton } from '@/features/book/BookShelf';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { ChipRow, LinkChip } from '@/ui/Chip';
import { CoverDisplay } from '@/ui/CoverDisplay';
import { GRID_GAP, useGrid } from '@/ui/grid';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { useLanguagesQuery } from './languages';
import { LanguagesChip } from './LanguagesChoice';

function ListTile({ list, width }: { list: BookList; width: number }): ReactNode {
  const { t, locale } = useI18n();
  return (
    <Link to={['List', { id: list.id }]} style={[styles.tile, { width }]}>
      <CoverDisplay
        arrangement="fan"
        seed={list.id}
        imageUrl={list.coverUrl}
        books={list.books}
        width={width}
        height={Math.round(width * 0.74)}
      />
      <Column gap="xxs">
        <Text preset="bookTitle" heading={3}>
          {inLocale(list.title, locale)}
        </Text>
        <Text preset="caption" color="muted">
          {t('common.books', { count: list.bookCount })}
        </Text>
      </Column>
    </Link>
  );
}

function Shelves({ lists, bestsellers }: Discover): ReactNode {
  const { t } = useI18n();
  const { cellWidth } = useGrid(130, 4);
  return (
    <>
      {lists.length > 0 && (
        <Section title={t('discover.lists')}>
          <Row wrap align="flex-start" style={styles.grid}>
            {lists.map((list) => (
              <ListTile key={list.id} list={list} width={cellWidth} />
            ))}
          </Row>
        </Section>
      )}
      {bestsellers.length > 0 && (
        <Section title={t('discover.bestsellers')} to={['Bestsellers']}>
          <BookShelf books={bestsellers} />
        </Section>
      )}
    </>
  );
}

export function DiscoverScreen(): ReactNode {
  const { t, locale } = useI18n();
  const query = useApiQuery(getDiscover, { query: useLanguagesQuery() }, { persist: true });

  return (
    <Screen title={t('tabs.Discover')} actions={<CartButton />} onRefresh={query.refetch} wide>
      <Row gap="sm" wrap>
        <Button grow label={t('discover.recommend')} icon={Sparkles} onPress={() => open('Recommend')} />
        <Row wrap style={styles.chips}>
          <LanguagesChip />
          <LinkChip icon={Store} label={t('stores.title')} to={['Stores']} />
        </Row>
      </Row>
      <QueryView query={query} skeleton={<BookShelfSkeleton />}>
        {(discover) => <Shelves {...discover} />}
      </QueryView>
      <Section title={t('discover.genres')}>
        <ChipRow wrap>
          {genres.map((genre) => (
            <LinkChip key={genre} label={genreNames[genre][locale]} to={['Genre', { genre }]} />
          ))}
        </ChipRow>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: GRID_GAP, rowGap: space.xl },
  chips: { flexShrink: 1, columnGap: space.sm },
  tile: { gap: space.sm },
});
