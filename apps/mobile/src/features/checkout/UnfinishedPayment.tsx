import { getOrder } from '@bookstore/domain/api/orders';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Banner } from '@/ui/Banner';

import { attempt, continuePayment } from './payment';

export function UnfinishedPayment(): ReactNode {
  const { t, money, time } = useI18n();
  const id = useStored(attempt)?.orderId ?? '';
  const order = useApiQuery(getOrder, { params: { id } }, { enabled: id !== '' }).data;
  return (
    !!order?.paymentUrl && (
      <Banner
        title={t('checkout.unfinished')}
        text={t('checkout.heldUntil', { total: money(order.totalCents), time: time(order.expiresAt) })}
        action={{ label: t('checkout.continue'), onPress: () => continuePayment(order) }}
      />
    )
  );
}
