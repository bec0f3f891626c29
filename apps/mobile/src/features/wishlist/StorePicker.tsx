import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect, useState } from 'react';

import { nearestFirst } from '@/features/stores/queries';
import { useI18n } from '@/i18n/use-i18n';
import { usePosition } from '@/platform/location';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { OptionCard } from '@/ui/OptionCard';

import type { Shelves } from './shelves';

interface Props {
  shelves: Shelves;
  chosenId: string | null;
  onChoose: (storeId: string) => void;
}

export function StorePicker({ shelves, chosenId, onChoose }: Props): ReactNode {
  const { t, locale, distance } = useI18n();
  const { position, status, request } = usePosition();
  const [wantsNearest, setWantsNearest] = useState(false);

  const stores = nearestFirst(shelves.stores, position, locale);
  const nearestId = position && stores[0]?.id;

  const describeShelf = (count: number): string =>
    count > 0 ? t('wishlist.store.onShelf', { count }) : t('wishlist.store.noneOnShelf');

  useEffect(() => {
    if (wantsNearest && nearestId) onChoose(nearestId);
  }, [wantsNearest, nearestId, onChoose]);

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t(status === 'locating' ? 'wishlist.store.locating' : 'wishlist.store.nearest')}
        loading={status === 'locating'}
        onPress={() => {
          setWantsNearest(true);
          request();
        }}
      />
      {wantsNearest && status === 'denied' && <Banner text={t('wishlist.store.noLocation')} />}
      <Column role="radiogroup" aria-label={t('wishlist.store.title')} gap="sm">
        {stores.map((store) => (
          <OptionCard
            key={store.id}
            title={store.name}
            detail={describeShelf(shelves.booksIn(store.id).length)}
            trailing={store.km === null ? undefined : distance(store.km)}
            selected={store.id === chosenId}
            onPress={() => onChoose(store.id)}
          />
        ))}
      </Column>
    </>
  );
}
