import { useEffect, useRef, useState, type ReactNode } from 'react';

import { cart } from '@/features/cart/cart';
import { useI18n } from '@/i18n/use-i18n';
import { navigationRef, open } from '@/navigation/navigate';
import { useAccount } from '@/session/account';
import { useStored } from '@/storage/stored';
import { toast } from '@/ui/toast';

import { adoptGuestDelivery, useDeliveryChoice } from './delivery-choice';
import { attempt, continuePayment, finishAttempt, useWatchedOrder } from './payment';
import { useChosenPlace } from './places';

const POLL_EVERY_MS = 3000;

function isOn(...screens: string[]): boolean {
  return navigationRef.isReady() && screens.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

function PaymentWatcher({ id, isFromLastLaunch }: { id: string; isFromLastLaunch: boolean }): ReactNode {
  const { t } = useI18n();
  const order = useWatchedOrder(id, POLL_EVERY_MS).query.data;
  const shouldRemind = useRef(isFromLastLaunch);

  useEffect(() => {
    if (!order) return;
    finishAttempt(order);
    if (order.paidAt && !isOn('Payment', 'Confirmation', 'Order')) {
      const action = { label: t('checkout.viewOrder'), onPress: () => open('Order', { id: order.id }) };
      toast(t('checkout.paidMeanwhile', { number: order.number }), { action });
    } else if (
      order.paymentUrl &&
      shouldRemind.current &&
      !isOn('Payment', 'Confirmation', 'Order', 'Cart')
    ) {
      const action = { label: t('checkout.continue'), onPress: () => continuePayment(order) };
      toast(t('checkout.unfinished'), { action });
    }
    shouldRemind.current = false;
  }, [order, t]);

  return null;
}

/** Fetches the usual delivery while the cart fills, so that the cart itself waits only for its total. */
function DeliveryAhead(): null {
  useChosenPlace(useDeliveryChoice());
  return null;
}

/** Follows a payment to its end on whichever screen, and after the app was killed too. */
export function CheckoutBackground(): ReactNode {
  const id = useStored(attempt)?.orderId;
  const [idAtLaunch] = useState(id);
  const hasBooks = useStored(cart).length > 0;
  const accountId = useAccount()?.id;
  useEffect(() => {
    if (accountId) adoptGuestDelivery();
  }, [accountId]);
  return (
    <>
      {hasBooks && <DeliveryAhead />}
      {!!id && <PaymentWatcher key={id} id={id} isFromLastLaunch={id === idAtLaunch} />}
    </>
  );
}
