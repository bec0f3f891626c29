import type { Store } from '@bookstore/domain/api/stores';
import StoreIcon from 'lucide-react-native/icons/store';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useKnownBook } from '@/features/book/known-book';
import { useI18n } from '@/i18n/use-i18n';
import type { ScreenProps } from '@/navigation/route';
import { usePosition } from '@/platform/location';
import { openSettings } from '@/platform/settings';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { TextSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/use-now';

import { nearestFirst, useStores } from './queries';
import { StoreRow } from './StoreRow';
import { StoreSheet } from './StoreSheet';
import { StoresMap } from './StoresMap';

function Stores({ all, only, note }: { all: Store[]; only?: string[]; note?: string }): ReactNode {
  const { t, locale } = useI18n();
  const now = useNow();
  const { position, status, request } = usePosition();
  const [openId, setOpenId] = useState<string>();
  const stores = useMemo(() => all.filter(({ id }) => !only || only.includes(id)), [all, only]);
  const opened = stores.find(({ id }) => id === openId);

  useEffect(request, [request]);

  if (stores.length === 0)
    return <EmptyState icon={StoreIcon} title={t(only ? 'stores.onNoShelf' : 'stores.none')} />;

  const header = (
    <Column gap="xs" align="flex-start" style={{ paddingTop: space.sm }}>
      {!!note && <Text preset="label">{note}</Text>}
      <Text preset="caption" color="muted">
        {t(position ? 'stores.byDistance' : status === 'denied' ? 'stores.locationOff' : 'stores.byName')}
      </Text>
      {status === 'denied' && openSettings && (
        <Button label={t('common.openSettings')} variant="secondary" compact onPress={openSettings} />
      )}
    </Column>
  );

  return (
    <>
      <StoresMap stores={stores} onPress={setOpenId} />
      <List
        // Recycled rows keep their old order for a screen reader, so a new order gets a new list.
        key={position ? 'by distance' : 'by name'}
        items={nearestFirst(stores, position, locale)}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(store) => <StoreRow store={store} now={now} onPress={() => setOpenId(store.id)} />}
      />
      {opened && <StoreSheet store={opened} now={now} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const skeleton = (
  <Inset>
    <TextSkeleton />
  </Inset>
);

export function StoresScreen({ params: { bookId } }: ScreenProps<{ bookId?: string }>): ReactNode {
  const { t } = useI18n();
  const book = useKnownBook(bookId ?? '', { enabled: !!bookId });

  const withBook = (all: Store[]): ReactNode => (
    <QueryView query={book} skeleton={skeleton}>
      {({ title, shelves }) => (
        <Stores all={all} only={shelves.map(({ id }) => id)} note={t('stores.withBook', { title })} />
      )}
    </QueryView>
  );

  return (
    <Screen title={t('stores.title')} scroll={false}>
      <QueryView query={useStores()} skeleton={skeleton}>
        {(all) => (bookId ? withBook(all) : <Stores all={all} />)}
      </QueryView>
    </Screen>
  );
}
