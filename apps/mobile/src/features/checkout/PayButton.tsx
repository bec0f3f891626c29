import { quoteCart, type Quote } from '@bookstore/domain/api/cart';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useOnline } from '@/api/connection';
import { hasCode } from '@/api/error';
import { invalidate } from '@/api/queries';
import { setQuantity, type CartItem } from '@/features/cart/cart';
import { toLines } from '@/features/cart/review';
import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { Button } from '@/ui/Button';
import { toast, toastError } from '@/ui/toast';

import { toDelivery, type DeliveryChoice, type DeliveryStep } from './delivery-choice';
import { startPayment } from './payment';

interface Props {
  /** The part of the cart that can be bought. */
  items: CartItem[];
  quote: Quote | undefined;
  /** The quote is for the cart as it was a tap ago. */
  isQuoteStale: boolean;
  choice: DeliveryChoice;
  onStep: (step: DeliveryStep) => void;
}

/** Asks for whatever the delivery still lacks, and then offers to pay the total that is on the screen. */
export function PayButton({ items, quote, isQuoteStale, choice, onStep }: Props): ReactNode {
  const { t, money } = useI18n();
  const isOnline = useOnline();
  const payment = useMutation({
    mutationFn: startPayment,
    onError(error) {
      if (hasCode(error, 'limit_reached')) toast(t('checkout.badTotal'));
      else toastError(error);
      if (hasCode(error, 'delivery_unavailable')) onStep('place');
      return invalidate(quoteCart);
    },
  });

  const delivery = toDelivery(choice);
  if (!isOnline || !quote || quote.pause || quote.deliveryCents === null || items.length === 0) {
    return (
      <Button
        disabled
        label={t(isOnline ? 'checkout.payNothing' : 'errors.offline')}
        onPress={() => undefined}
      />
    );
  }
  if (typeof delivery === 'string') {
    const missing = delivery === 'place' || choice.method === 'courier' ? choice.method : 'recipient';
    return <Button label={t(`checkout.choose.${missing}`)} onPress={() => onStep(delivery)} />;
  }

  const pay = (): void => {
    // Paying accepts the prices and quantities shown, so no copy that was cut stays behind in the cart.
    for (const { book, qty } of items) setQuantity(book, qty);
    withAccount(() =>
      payment.mutate({ lines: toLines(items), delivery, expectedTotalCents: quote.totalCents }),
    );
  };
  return (
    <Button
      icon={Lock}
      label={t('checkout.pay', { total: money(quote.totalCents) })}
      loading={payment.isPending || isQuoteStale}
      onPress={pay}
    />
  );
}
