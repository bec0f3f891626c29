import type { Order } from '@bookstore/domain/api/orders';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { OrderContents } from '@/features/orders/OrderContents';
import { useI18n } from '@/i18n/use-i18n';
import { closeFullScreens, open } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/use-announcement';

import { continuePayment, useWatchedOrder } from './payment';
import { useHasWaited } from './use-has-waited';

const POLL_EVERY_MS = 1000;
/** After a page that ran to its end, the webhook is usually this close behind. */
const CONFIRMING_MS = 8000;

const icons = {
  paid: CircleCheck,
  confirming: Hourglass,
  waiting: Hourglass,
  silent: Hourglass,
  refused: CreditCard,
  closed: CreditCard,
  returned: Undo,
} satisfies Record<string, LucideIcon>;

type Outcome = keyof typeof icons;

function outcomeOf(order: Order, isConfirming: boolean, isOverdue: boolean): Outcome {
  if (order.status === 'cancelled' || order.status === 'refunded')
    return order.refunds.length > 0 ? 'returned' : 'closed';
  if (order.paidAt) return 'paid';
  if (isConfirming) return 'confirming';
  if (!order.paymentUrl) return 'closed';
  if (order.status === 'failed') return 'refused';
  return isOverdue ? 'silent' : 'waiting';
}

function leaveFor(go: () => void): () => void {
  return () => {
    closeFullScreens();
    go();
  };
}

function Actions({ order, outcome }: { order: Order; outcome: Outcome }): ReactNode {
  const { t } = useI18n();
  if (outcome === 'paid' || outcome === 'returned') {
    return (
      <>
        <Button label={t('checkout.viewOrder')} onPress={leaveFor(() => open('Order', { id: order.id }))} />
        <Button label={t('checkout.keepBrowsing')} variant="quiet" onPress={closeFullScreens} />
      </>
    );
  }
  return (
    <>
      {!!order.paymentUrl && (
        <Button
          label={t(outcome === 'refused' ? 'common.retry' : 'checkout.continue')}
          onPress={() => continuePayment(order)}
        />
      )}
      <Button
        label={t('checkout.backToCart')}
        variant={order.paymentUrl ? 'quiet' : 'primary'}
        onPress={leaveFor(() => open('Cart'))}
      />
    </>
  );
}

export function ConfirmationScreen({
  params,
}: ScreenProps<{ id: string; sessionResult?: string }>): ReactNode {
  const { t } = useI18n();
  const { query, isOverdue } = useWatchedOrder(params.id, POLL_EVERY_MS);
  const isConfirming = !useHasWaited(CONFIRMING_MS) && params.sessionResult !== undefined;
  const outcome = query.data ? outcomeOf(query.data, isConfirming, isOverdue) : 'confirming';
  const title = t(`checkout.outcomes.${outcome}.title`);
  useAnnouncement(query.data && title);

  return (
    <Screen
      pageTitle={title}
      footer={query.data && outcome !== 'confirming' && <Actions order={query.data} outcome={outcome} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(order) => (
          <>
            <Column role="status">
              <EmptyState
                icon={icons[outcome]}
                isSuccess={outcome === 'paid'}
                compact={outcome === 'paid'}
                title={title}
                message={t(`checkout.outcomes.${outcome}.message`, { number: order.number })}
              />
            </Column>
            {outcome === 'paid' && <OrderContents order={order} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
