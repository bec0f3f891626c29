import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { replace } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { PaymentPage } from '@/platform/payment-page';
import { Inset } from '@/ui/layout';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { TextSkeleton } from '@/ui/Skeleton';

import { useWatchedOrder } from './payment';

const POLL_EVERY_MS = 3000;

const skeleton = (
  <Inset>
    <TextSkeleton />
  </Inset>
);

export function PaymentScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const { t } = useI18n();
  const isFocused = useIsFocused();
  const { query } = useWatchedOrder(id, POLL_EVERY_MS);
  // The page may hang and never send the customer back.
  const isOver = query.data?.paymentUrl === null && !query.isFetching;

  useEffect(() => {
    if (isOver && isFocused) replace('Confirmation', { id });
  }, [id, isFocused, isOver]);

  function onReturn(url: string): void {
    replace('Confirmation', { id, sessionResult: /[?&]sessionResult=([^&]+)/.exec(url)?.[1] });
  }

  return (
    <Screen title={t('checkout.page.title')} scroll={false}>
      <QueryView query={query} skeleton={skeleton}>
        {({ paymentUrl }) =>
          paymentUrl ? <PaymentPage orderId={id} url={paymentUrl} onReturn={onReturn} /> : skeleton
        }
      </QueryView>
    </Screen>
  );
}
