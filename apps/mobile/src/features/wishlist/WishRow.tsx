import type { Wish } from '@bookstore/domain/api/wishlist';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';

import { BookRow } from '@/features/book/BookRow';
import { useI18n } from '@/i18n/use-i18n';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';

import { NotifyMeButton } from './NotifyMeButton';

export function WishRow({ wish, onSetAlert }: { wish: Wish; onSetAlert: (wish: Wish) => void }): ReactNode {
  const { t, money } = useI18n();
  const { book, alertBelowCents } = wish;
  const change = book.priceCents - wish.addedPriceCents;

  const note = change !== 0 && (
    <Text preset="caption" color={change < 0 ? 'success' : 'muted'}>
      {t(change < 0 ? 'wishlist.cheaper' : 'wishlist.dearer', { amount: money(Math.abs(change)) })}
    </Text>
  );
  const footer = (
    <ChipRow wrap>
      {book.stockQty === 0 && <NotifyMeButton book={book} asChip />}
      <Chip
        role="button"
        icon={TrendingDown}
        selected={alertBelowCents !== null}
        label={
          alertBelowCents
            ? t('wishlist.below.current', { price: money(alertBelowCents) })
            : t('wishlist.below.set')
        }
        onPress={() => onSetAlert(wish)}
      />
    </ChipRow>
  );
  return <BookRow book={book} note={note} footer={footer} />;
}
