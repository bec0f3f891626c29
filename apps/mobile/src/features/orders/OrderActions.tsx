import {
  cancelOrder,
  getOrder,
  listOrders,
  withdrawFromOrder,
  type Order,
} from '@bookstore/domain/api/orders';
import { listPurchases } from '@bookstore/domain/api/wishlist';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api } from '@/api/client';
import { invalidate } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { confirm } from '@/platform/confirm';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { toastError } from '@/ui/toast';

type Step = typeof cancelOrder | typeof withdrawFromOrder;

/** Cancelling until the order ships, and withdrawing after that. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t, money, date } = useI18n();
  const step = useMutation({
    mutationFn: (endpoint: Step) => api(endpoint, { params: { id: order.id } }),
    onError: toastError,
    onSettled: () => Promise.all([getOrder, listOrders, listPurchases].map(invalidate)),
  });

  async function askFirst(
    endpoint: Step,
    question: { title: string; message: string; confirmLabel: string },
  ): Promise<void> {
    if (await confirm({ ...question, cancelLabel: t('orders.cancel.keep'), destructive: true }))
      step.mutate(endpoint);
  }

  if (order.canCancel) {
    const leftCents = order.refunds.reduce(
      (left, refund) => left - (refund.creditNoteNumber ? refund.amountCents : 0),
      order.totalCents,
    );
    const question = {
      title: t('orders.cancel.title'),
      message: order.paidAt
        ? t('orders.cancel.paid', { total: money(leftCents) })
        : t('orders.cancel.unpaid'),
      confirmLabel: t('orders.cancel.action'),
    };
    return (
      <Button
        variant="danger"
        label={t('orders.cancel.action')}
        loading={step.isPending}
        onPress={() => void askFirst(cancelOrder, question)}
      />
    );
  }

  const question = {
    title: t('orders.withdraw.title'),
    message: t('orders.withdraw.message'),
    confirmLabel: t('orders.withdraw.confirm'),
  };
  return (
    order.canWithdraw && (
      <Column gap="sm">
        <Button
          variant="secondary"
          label={t('orders.withdraw.action')}
          loading={step.isPending}
          onPress={() => void askFirst(withdrawFromOrder, question)}
        />
        {!!order.withdrawUntil && (
          <Text preset="caption" color="muted" align="center">
            {t('orders.withdraw.until', { date: date(order.withdrawUntil) })}
          </Text>
        )}
      </Column>
    )
  );
}
