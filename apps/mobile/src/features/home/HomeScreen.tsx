import type { Book } from '@bookstore/domain/api/catalogue';
import type { Home } from '@bookstore/domain/api/home';
import { brand } from '@bookstore/domain/brand';
import { inLocale } from '@bookstore/domain/locales';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getConfig } from '@/api/config';
import { InboxButton } from '@/features/alerts/InboxButton';
import { BookShelf, BookShelfSkeleton } from '@/features/book/BookShelf';
import { CartButton } from '@/features/cart/CartButton';
import { ContinueReading } from '@/features/library/ContinueReading';
import { NewsTile } from '@/features/news/NewsTile';
import { endingText } from '@/features/offers/ending';
import { ShakeButton } from '@/features/shake/ShakeButton';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { NextPage } from '@/ui/EndlessList';
import { useGrid } from '@/ui/grid';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useIsDrawn } from '@/ui/use-is-drawn';
import { useNow } from '@/ui/use-now';

import { useHome, useNewsFeed } from './queries';
import { useAsSplash } from './use-as-splash';

const NEWS_MIN_WIDTH = 300;
/** Roughly, in points: the bars and buttons around the shelves, and one shelf with its title. */
const CHROME_HEIGHT = 200;
const SHELF_HEIGHT = 330;

/** From the books' own percentages: the offer's may be more than the 30-day rule lets the shop claim. */
function BestDiscount({ books }: { books: Book[] }): ReactNode {
  const { t } = useI18n();
  const percent = Math.max(...books.map(({ discountPercent }) => discountPercent ?? 0));
  return percent > 0 && <Badge tone="warning" label={t('offers.upTo', { percent })} />;
}

function Shelves({ home, onlyInSight }: { home: Home; onlyInSight: boolean }): ReactNode {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const now = useNow();
  // A saved Home can outlive its offers.
  const offers = home.offers.filter(({ endsAt, books }) => new Date(endsAt) > now && books.length > 0);
  const inSight = Math.ceil((useWindowDimensions().height - CHROME_HEIGHT) / SHELF_HEIGHT);

  const sections = [
    ...offers.map(({ id, title, endsAt, books }) => (
      <Section
        key={id}
        overline={`${t('offers.appOnly')} · ${endingText(endsAt, now, i18n)}`}
        title={inLocale(title, locale)}
        action={<BestDiscount books={books} />}
        to={['Offer', { id }]}
      >
        <BookShelf books={books} />
      </Section>
    )),
    home.newReleases.length > 0 && (
      <Section key="new" title={t('discover.newReleases')} to={['NewReleases']}>
        <BookShelf books={home.newReleases} />
      </Section>
    ),
    <Section key="news" title={t('news.title')} />,
  ];
  return onlyInSight ? sections.slice(0, inSight) : sections;
}

function Feed(): ReactNode {
  const { t } = useI18n();
  const home = useHome();
  useAsSplash(home.data);
  // The app starts with what is in sight. The rest follows in the background.
  const isDrawn = useIsDrawn();
  const news = isDrawn ? home.data?.news : undefined;
  const { cards, hasMore, older } = useNewsFeed(news);
  const { columns, cellWidth } = useGrid(NEWS_MIN_WIDTH);

  const header = (
    <Column gap="xl" style={styles.header}>
      <Column gap="sm">
        <Row gap="sm" wrap>
          <Button label={t('sale.title')} icon={Tag} grow onPress={() => open('Sale')} />
          <Button
            label={t('home.scan')}
            icon={ScanBarcode}
            variant="secondary"
            grow
            onPress={() => open('Scan')}
          />
        </Row>
        {getConfig().sandbox && (
          <Text preset="caption" color="muted">
            {t('home.demo')}
          </Text>
        )}
      </Column>
      <ContinueReading />
      <QueryView
        query={home}
        skeleton={[0, 1].map((key) => (
          <BookShelfSkeleton key={key} />
        ))}
      >
        {(data) => <Shelves home={data} onlyInSight={!isDrawn} />}
      </QueryView>
    </Column>
  );

  return (
    <List
      items={cards}
      keyOf={({ id }) => id}
      renderItem={(card) => <NewsTile card={card} width={cellWidth} />}
      columns={columns}
      divided={false}
      header={header}
      empty={news && <EmptyState icon={Newspaper} title={t('news.empty')} message={t('news.emptyMessage')} />}
      footer={hasMore && <NextPage query={older} />}
      onRefresh={home.refetch}
      screensAhead={0.5}
      onEndReached={() => hasMore && void older.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

export function HomeScreen(): ReactNode {
  const actions = (
    <>
      <ShakeButton />
      <InboxButton />
      <CartButton />
    </>
  );
  return (
    <Screen title={brand.name} actions={actions} scroll={false} wide instant>
      <Feed />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.xs } });
