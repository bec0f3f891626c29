import { getList } from '@bookstore/domain/api/lists';
import { inLocale } from '@bookstore/domain/locales';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { ReactNode } from 'react';

import { isGone } from '@/api/error';
import { useApiQuery } from '@/api/queries';
import { Books } from '@/features/book/Books';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import type { ScreenProps } from '@/navigation/route';
import { EmptyState } from '@/ui/EmptyState';
import { PageTitle } from '@/ui/PageTitle';
import { Screen } from '@/ui/Screen';
import { ShareButton } from '@/ui/ShareButton';
import { Text } from '@/ui/Text';

export function ListScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const { t, locale } = useI18n();
  const query = useApiQuery(getList, { params: { id } }, { persist: true });
  const list = isGone(query.error) ? undefined : query.data;
  const title = list && inLocale(list.title, locale);

  const header = list && title && (
    <PageTitle overline={t('common.books', { count: list.bookCount })} title={title}>
      {list.description && (
        <Text preset="prose" color="muted">
          {inLocale(list.description, locale)}
        </Text>
      )}
    </PageTitle>
  );

  return (
    <Screen
      pageTitle={title}
      actions={
        <>
          {!!title && <ShareButton title={title} path={`/lists/${id}`} />}
          <CartButton />
        </>
      }
      scroll={false}
    >
      <Books
        query={query}
        books={list?.books}
        header={header}
        empty={
          <EmptyState icon={BookDashed} title={t('discover.noBooks')} message={t('discover.comeBack')} />
        }
      />
    </Screen>
  );
}
