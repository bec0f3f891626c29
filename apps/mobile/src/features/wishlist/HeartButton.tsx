import type { Book } from '@bookstore/domain/api/catalogue';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { IconButton } from '@/ui/IconButton';

import { dropWish, saveWish, useWish } from './wishes';

export function HeartButton({ book }: { book: Book }): ReactNode {
  const { t } = useI18n();
  const wish = useWish(book.id);
  return (
    <IconButton
      icon={Heart}
      filled={!!wish}
      color={wish ? 'accent' : 'muted'}
      label={t(wish ? 'wishlist.remove' : 'wishlist.add', { title: book.title })}
      onPress={() => (wish ? dropWish(wish) : withAccount(() => saveWish(book)))}
    />
  );
}
