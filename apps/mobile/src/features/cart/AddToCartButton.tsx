import type { Book } from '@bookstore/domain/api/catalogue';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { useStored } from '@/storage/stored';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/toast';

import { addToCart, cart } from './cart';

interface Props {
  book: Book;
  /** The shared wish list that the book is being bought from. */
  giftToken?: string;
  /** For a row in a list, which shows the price already. */
  compact?: boolean;
}

/** Adds a printed book, and then leads to the cart. */
export function AddToCartButton({ book, giftToken, compact }: Props): ReactNode {
  const { t, money } = useI18n();
  const item = useStored(cart).find((candidate) => candidate.book.id === book.id);
  const look = compact ? ({ compact, variant: 'secondary' } as const) : { grow: true };

  function add(): void {
    const hadRoom = addToCart({ book, qty: item?.qty ?? 1, giftToken });
    if (hadRoom) AccessibilityInfo.announceForAccessibility(t('cart.added'));
    else toast(t('cart.full'));
  }

  return item && (!giftToken || item.giftToken === giftToken) ? (
    <Button {...look} icon={Check} label={t('cart.goToCart')} onPress={() => open('Cart')} />
  ) : (
    <Button
      {...look}
      label={compact ? t('cart.add') : `${t('cart.add')} · ${money(book.priceCents)}`}
      onPress={add}
    />
  );
}
