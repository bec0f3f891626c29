import type { BookDetails } from '@bookstore/domain/api/catalogue';
import { openingAt } from '@bookstore/domain/opening-hours';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { usePosition } from '@/platform/location';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useNow } from '@/ui/use-now';

import { openingText } from './opening-text';
import { nearestFirst, useStores } from './queries';

const MOST_TOWNS = 4;

/** Which stores have a book: the nearest, or the towns when the position is not known. */
export function OnTheShelf({ book }: { book: BookDetails }): ReactNode {
  const i18n = useI18n();
  const { t, locale, distance } = i18n;
  const now = useNow();
  const { position } = usePosition();
  const stores = nearestFirst(book.shelves, position, locale);
  const [nearest] = stores;
  // The hours are not worth a second request, so they show if the phone has them.
  const known = useStores({ enabled: false }).data?.find(({ id }) => id === nearest?.id);
  const hours = known ? `\n${openingText(openingAt(known, now), i18n)}` : '';
  const towns = [...new Set(stores.map(({ town }) => town))];

  const detail =
    nearest && nearest.km !== null
      ? t('stores.nearest', { name: nearest.name, distance: distance(nearest.km) }) + hours
      : towns.slice(0, MOST_TOWNS).join(', ') + (towns.length > MOST_TOWNS ? '…' : '');

  return (
    <Card rows>
      <ListRow
        icon={Store}
        iconColor="success"
        title={t('stores.onShelf', { count: book.shelves.length })}
        detail={detail}
        to={['Stores', { bookId: book.id }]}
      />
    </Card>
  );
}
