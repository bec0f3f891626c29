import type { Book } from '@bookstore/domain/api/catalogue';
import { stockState } from '@bookstore/domain/books';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { Text } from './Text';

const inks = { in_stock: 'success', digital: 'success', low: 'accent', sold_out: 'muted' } as const;

export function StockLabel({ book, suffix }: { book: Pick<Book, 'stockQty'>; suffix?: string }): ReactNode {
  const { t } = useI18n();
  const state = stockState(book.stockQty);
  const words = state === 'low' ? t('stock.low', { count: book.stockQty ?? 0 }) : t(`stock.${state}`);
  return (
    <Text preset="caption" color={inks[state]}>
      {suffix ? `${words} · ${suffix}` : words}
    </Text>
  );
}
