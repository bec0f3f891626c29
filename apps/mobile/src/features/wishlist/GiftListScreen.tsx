import type { Book } from '@bookstore/domain/api/catalogue';
import { getGiftList, type GiftList } from '@bookstore/domain/api/wishlist';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { BookRow, BookRowsSkeleton } from '@/features/book/BookRow';
import { AddToCartButton } from '@/features/cart/AddToCartButton';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import type { ScreenProps } from '@/navigation/route';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useOpenGift } from './open-gift';

function Heading({ list }: { list: GiftList }): ReactNode {
  const { t } = useI18n();
  return (
    <Column gap="md">
      <Text preset="title" heading={1}>
        {list.displayName ? t('wishlist.gift.heading', { name: list.displayName }) : t('tabs.Wishlist')}
      </Text>
      <Banner icon={Gift} text={t('wishlist.gift.hint')} />
    </Column>
  );
}

/** A friend's wish list, opened from their gift link. */
export function GiftListScreen({ params: { token } }: ScreenProps<{ token: string }>): ReactNode {
  const { t } = useI18n();
  const query = useApiQuery(getGiftList, { params: { token } }, { staleTime: 0, gcTime: 0 });
  const list = query.data;
  const openGift = useOpenGift(token);

  function offer(book: Book): ReactNode {
    if (list?.takenIds.includes(book.id)) return <Badge tone="success" label={t('wishlist.gift.taken')} />;
    if (book.format === 'ebook') return <Badge label={t('wishlist.gift.printOnly')} />;
    return book.stockQty !== 0 && <AddToCartButton book={book} giftToken={token} compact />;
  }

  return (
    <Screen pageTitle={t('tabs.Wishlist')} actions={<CartButton />} scroll={!list}>
      <QueryView query={query} skeleton={<BookRowsSkeleton />}>
        {(gifts) => (
          <List
            items={gifts.books}
            keyOf={(book) => book.id}
            renderItem={(book) => (
              <BookRow book={book} footer={offer(book)} trailing={null} onPress={openGift} />
            )}
            header={<Heading list={gifts} />}
            empty={<EmptyState icon={Gift} title={t('wishlist.gift.empty')} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
