import { distanceKm } from '@bookstore/domain/geo';
import { intlTags } from '@bookstore/domain/locales';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { usePosition } from '@/platform/location';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { OptionCard } from '@/ui/OptionCard';

import type { Shelf } from './shelves';

interface Props {
  shelves: Shelf[];
  chosenId: string | null;
  onChoose: (storeId: string) => void;
}

export function StorePicker({ shelves, chosenId, onChoose }: Props): ReactNode {
  const { t, locale, distance } = useI18n();
  const { position, status, request } = usePosition();
  const [wantsNearest, setWantsNearest] = useState(false);

  const rows = shelves
    .map((shelf) => ({ ...shelf, km: position ? distanceKm(position, shelf.store) : 0 }))
    .sort((a, b) => a.km - b.km || a.store.name.localeCompare(b.store.name, intlTags[locale]));
  const nearestId = position && rows[0]?.store.id;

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
        {rows.map(({ store, bookIds, km }) => (
          <OptionCard
            key={store.id}
            title={store.name}
            detail={t('wishlist.store.onShelf', { count: bookIds.length })}
            trailing={position ? distance(km) : undefined}
            selected={store.id === chosenId}
            onPress={() => onChoose(store.id)}
          />
        ))}
      </Column>
    </>
  );
}
