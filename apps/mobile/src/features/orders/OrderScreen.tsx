import { getOrder, type Order } from '@bookstore/domain/api/orders';
import { brand } from '@bookstore/domain/brand';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { continuePayment } from '@/features/checkout/payment';
import { useI18n } from '@/i18n/use-i18n';
import type { ScreenProps } from '@/navigation/route';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { OrderActions } from './OrderActions';
import { OrderContents } from './OrderContents';
import { StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

const REFRESH_MS = { whileMoneyMoves: 2000, otherwise: 15_000 };

function refreshInterval(order: Order | undefined): number {
  const isMoneyMoving = order?.refunds.some(({ status }) => status === 'pending' || status === 'sent');
  return isMoneyMoving ? REFRESH_MS.whileMoneyMoves : REFRESH_MS.otherwise;
}

/** What the customer should do or know now. */
function Notices({ order }: { order: Order }): ReactNode {
  const { t, money } = useI18n();
  const { status, number, delivery, timeline, lines, refunds } = order;
  const owesBooks =
    timeline.some(({ kind }) => kind === 'withdrawn') && lines.some((line) => line.refundedQty < line.qty);
  return (
    <>
      {status === 'ready' && delivery.method !== 'courier' && !owesBooks && (
        <Banner tone="success" text={t(`orders.collect.${delivery.method}`, { number })} />
      )}
      {owesBooks && (
        <Banner
          title={t('orders.events.withdrawn')}
          text={t('orders.withdraw.sendBack', { address: brand.contact.address })}
        />
      )}
      {refunds
        .filter((refund) => refund.status === 'failed')
        .map(({ id, amountCents }) => (
          <Banner key={id} tone="warning" text={t('orders.refundDelayed', { amount: money(amountCents) })} />
        ))}
    </>
  );
}

export function OrderScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const { t, date } = useI18n();
  const isFocused = useIsFocused();
  const query = useApiQuery(
    getOrder,
    { params: { id } },
    { persist: true, staleTime: 0, refetchInterval: ({ state }) => isFocused && refreshInterval(state.data) },
  );
  const known = query.data;

  return (
    <Screen
      title={known ? t('orders.order', { number: known.number }) : t('orders.title')}
      footer={
        known?.paymentUrl && <Button label={t('checkout.continue')} onPress={() => continuePayment(known)} />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(order) => (
          <>
            <Row gap="md" wrap>
              <StatusBadge status={order.status} />
              <Text preset="caption" color="muted">
                {date(order.createdAt)}
                {order.receiptNumber !== null && ` · ${t('orders.receipt', { number: order.receiptNumber })}`}
              </Text>
            </Row>
            <Notices order={order} />
            <OrderContents order={order} />
            <Section title={t('orders.timeline')}>
              <Timeline order={order} />
            </Section>
            <OrderActions order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
