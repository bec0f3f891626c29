import { getWishlist, type Wish } from '@bookstore/domain/api/wishlist';
import { useFocusEffect } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';

import { invalidate } from '@/api/queries';
import { InboxButton } from '@/features/alerts/InboxButton';
import { BookRowsSkeleton } from '@/features/book/BookRow';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import { open, withAccount } from '@/navigation/navigate';
import { useAccount } from '@/session/account';
import type { Action } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';

import { GiftLinkPanel } from './GiftLinkPanel';
import { PriceAlertForm } from './PriceAlertForm';
import { useShelves } from './shelves';
import { StorePicker } from './StorePicker';
import { useSavedWishlist, useWishes } from './wishes';
import { WishRow } from './WishRow';

const refreshPrices = (): void => void invalidate(getWishlist);

function NoWishes({ action }: { action: Action }): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={Heart}
      title={t('wishlist.empty')}
      message={t('wishlist.emptyMessage')}
      action={action}
    />
  );
}

function Wishes({ wishes }: { wishes: Wish[] }): ReactNode {
  const { t } = useI18n();
  const [storeId, setStoreId] = useState<string | null>(null);
  const [isPickingStore, setPickingStore] = useState(false);
  const [alertFor, setAlertFor] = useState<Wish | null>(null);
  const shelves = useShelves(isPickingStore || storeId !== null);
  const store = shelves.data?.stores.find(({ id }) => id === storeId);
  const onShelf = store && shelves.data?.booksIn(store.id);
  const pickStore = (): void => setPickingStore(true);

  function chooseStore(id: string): void {
    setStoreId(id);
    setPickingStore(false);
  }

  return (
    <>
      <ChipRow>
        <Chip role="button" label={t('common.all')} selected={!store} onPress={() => setStoreId(null)} />
        <Chip
          role="button"
          icon={Store}
          label={store?.name ?? t('wishlist.store.chip')}
          selected={!!store}
          onPress={pickStore}
        />
      </ChipRow>
      <List
        items={onShelf ? wishes.filter(({ book }) => onShelf.includes(book.id)) : wishes}
        keyOf={({ book }) => book.id}
        renderItem={(wish) => <WishRow wish={wish} onSetAlert={setAlertFor} />}
        empty={
          <EmptyState
            icon={Store}
            title={t('wishlist.store.none')}
            action={{ label: t('wishlist.store.another'), onPress: pickStore }}
          />
        }
        onRefresh={() => invalidate(getWishlist)}
      />
      <Sheet open={isPickingStore} onClose={() => setPickingStore(false)} title={t('wishlist.store.title')}>
        <QueryView query={shelves}>
          {(all) => <StorePicker shelves={all} chosenId={storeId} onChoose={chooseStore} />}
        </QueryView>
      </Sheet>
      <Sheet open={alertFor !== null} onClose={() => setAlertFor(null)} title={t('wishlist.below.title')}>
        {alertFor && <PriceAlertForm wish={alertFor} onDone={() => setAlertFor(null)} />}
      </Sheet>
    </>
  );
}

export function WishlistScreen(): ReactNode {
  const { t } = useI18n();
  const account = useAccount();
  const { error, refetch } = useSavedWishlist();
  const wishes = useWishes();
  const [isSharing, setSharing] = useState(false);
  useFocusEffect(refreshPrices);

  const actions = (
    <>
      {account && (
        <IconButton icon={Gift} label={t('wishlist.gift.title')} onPress={() => setSharing(true)} />
      )}
      <InboxButton />
      <CartButton />
    </>
  );

  function content(): ReactNode {
    if (!account) return <NoWishes action={{ label: t('common.signIn'), onPress: () => withAccount() }} />;
    if (wishes?.length) return <Wishes wishes={wishes} />;
    return (
      <QueryView query={{ data: wishes, error, refetch }} skeleton={<BookRowsSkeleton />}>
        {() => <NoWishes action={{ label: t('common.findBook'), onPress: () => open('Discover') }} />}
      </QueryView>
    );
  }

  return (
    <Screen title={t('tabs.Wishlist')} actions={actions} scroll={!wishes?.length}>
      {content()}
      <Sheet open={isSharing} onClose={() => setSharing(false)} title={t('wishlist.gift.title')}>
        <GiftLinkPanel />
      </Sheet>
    </Screen>
  );
}
