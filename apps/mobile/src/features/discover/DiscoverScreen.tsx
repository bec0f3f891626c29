import { getDiscover, type BookList, type Discover } from '@bookstore/domain/api/lists';
import { genreNames, genres } from '@bookstore/domain/genres';
import { inLocale } from '@bookstore/domain/locales';
import Store from 'lucide-react-native/icons/store';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '@/api/queries';
import { BookShelf, BookShelfSkeleton } from '@/features/book/BookShelf';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';
import { CoverDisplay } from '@/ui/CoverDisplay';
import { GRID_GAP, useGrid } from '@/ui/grid';
import { Column, Divider, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { ListRow } from '@/ui/ListRow';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { useLanguagesQuery } from './languages';
import { LanguagesRow } from './LanguagesChoice';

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
  const { cellWidth } = useGrid(130, 5);
  return (
    <>
      {bestsellers.length > 0 && (
        <Section title={t('discover.bestsellers')} to={['Bestsellers']}>
          <BookShelf books={bestsellers} />
        </Section>
      )}
      {lists.length > 0 && (
        <Section title={t('discover.lists')}>
          <Row wrap align="flex-start" style={styles.grid}>
            {lists.map((list) => (
              <ListTile key={list.id} list={list} width={cellWidth} />
            ))}
          </Row>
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
      <Column gap="sm">
        <Button label={t('discover.recommend')} icon={Sparkles} onPress={() => open('Recommend')} />
        <Card rows>
          <LanguagesRow />
          <Divider />
          <ListRow icon={Store} title={t('stores.title')} onPress={() => open('Stores')} />
        </Card>
      </Column>
      <QueryView query={query} skeleton={<BookShelfSkeleton />}>
        {(discover) => <Shelves {...discover} />}
      </QueryView>
      <Section title={t('discover.genres')}>
        <ChipRow wrap>
          {genres.map((genre) => (
            <Chip key={genre} label={genreNames[genre][locale]} onPress={() => open('Genre', { genre })} />
          ))}
        </ChipRow>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: GRID_GAP, rowGap: space.xl },
  tile: { gap: space.sm },
});
