import { listAuthorBooks, listSeriesBooks } from '@bookstore/domain/api/search';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { ReactNode } from 'react';

import { useApiPages } from '@/api/queries';
import { BookList } from '@/features/book/BookList';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { HitRow } from './HitRow';

function NoBooks({ name }: { name: string }): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState icon={BookDashed} title={t('search.noneTitle')} message={t('search.noneNamed')}>
      <Button label={t('scan.searchFor', { q: name })} onPress={() => open('Search', { q: name })} />
    </EmptyState>
  );
}

export function AuthorScreen({ params: { name } }: ScreenProps<{ name: string }>): ReactNode {
  const works = useApiPages(listAuthorBooks, { query: { name } });
  return (
    <Screen title={name} actions={<CartButton />} scroll={false}>
      <BookList query={works} renderItem={(hit) => <HitRow hit={hit} />} empty={<NoBooks name={name} />} />
    </Screen>
  );
}

export function SeriesScreen({ params: { name } }: ScreenProps<{ name: string }>): ReactNode {
  const { t } = useI18n();
  const works = useApiPages(listSeriesBooks, { query: { name } });
  const partOf = (part: number | null): string | undefined =>
    part === null ? undefined : t('search.part', { part });
  return (
    <Screen title={name} actions={<CartButton />} scroll={false}>
      <BookList
        query={works}
        renderItem={(hit) => <HitRow hit={hit} overline={partOf(hit.seriesNumber)} />}
        empty={<NoBooks name={name} />}
      />
    </Screen>
  );
}
