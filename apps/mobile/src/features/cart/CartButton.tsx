import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { useStored } from '@/storage/stored';
import { IconButton } from '@/ui/IconButton';

import { cart, countCopies } from './cart';

export function CartButton(): ReactNode {
  const { t } = useI18n();
  const count = countCopies(useStored(cart));
  const label = count > 0 ? `${t('cart.title')}, ${t('common.books', { count })}` : t('cart.title');
  return <IconButton icon={ShoppingBag} label={label} badge={count} onPress={() => open('Cart')} />;
}
