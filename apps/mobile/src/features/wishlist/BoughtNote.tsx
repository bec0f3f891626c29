import type { Book } from '@bookstore/domain/api/catalogue';
import { listPurchases } from '@bookstore/domain/api/wishlist';
import type { ReactNode } from 'react';

import { JOINED } from '@/api/joined';
import { useApiQuery } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/Text';

/** Shows for any edition of a work that the customer has bought. */
export function BoughtNote({ book }: { book: Book }): ReactNode {
  const { t, date } = useI18n();
  const { data } = useApiQuery(listPurchases, {}, JOINED);
  const purchase = data?.items.find(({ workId }) => workId === book.workId);
  return (
    purchase && (
      <Text preset="caption" color="muted">
        {t('wishlist.bought', { date: date(purchase.boughtAt) })}
      </Text>
    )
  );
}
