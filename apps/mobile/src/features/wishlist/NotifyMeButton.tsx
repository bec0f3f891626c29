import type { Book } from '@bookstore/domain/api/catalogue';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';

import { useAlertPromise } from './alert-promise';
import { saveWish, useWish } from './wishes';

/** Asks for a back-in-stock alert, which also hearts the book. Pressed again, it takes the request back. */
export function NotifyMeButton({ book, asChip }: { book: Book; asChip?: boolean }): ReactNode {
  const { t } = useI18n();
  const isOn = useWish(book.id)?.wantsRestock ?? false;
  const promise = useAlertPromise();
  const props = {
    icon: isOn ? BellRing : Bell,
    label: t(isOn ? 'wishlist.notify.on' : 'wishlist.notify.ask'),
    onPress: () =>
      withAccount(() => {
        saveWish(book, { wantsRestock: !isOn });
        if (!isOn) promise(t('wishlist.notify.promise'));
      }),
  };
  return asChip ? (
    <Chip {...props} selected={isOn} />
  ) : (
    <Button {...props} variant={isOn ? 'secondary' : 'primary'} />
  );
}
