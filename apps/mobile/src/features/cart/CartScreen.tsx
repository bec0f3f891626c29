import { quoteCart } from '@bookstore/domain/api/cart';
import { inLocale } from '@bookstore/domain/locales';
import { keepPreviousData } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';

import { hasCode } from '@/api/error';
import { useApiQuery } from '@/api/queries';
import { useDeliveryChoice, type DeliveryStep } from '@/features/checkout/delivery-choice';
import { DeliverySection } from '@/features/checkout/DeliverySection';
import { PayButton } from '@/features/checkout/PayButton';
import { UnfinishedPayment } from '@/features/checkout/UnfinishedPayment';
import { Totals } from '@/features/orders/Totals';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { useStored } from '@/storage/stored';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { Divider } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { TextSkeleton } from '@/ui/Skeleton';

import { cart, type CartItem } from './cart';
import { CartRow } from './CartRow';
import { ChangesBanner } from './ChangesBanner';
import { accepted, reviewLine, toLines } from './review';

function FilledCart({ items }: { items: CartItem[] }): ReactNode {
  const { t, locale, errorText } = useI18n();
  const choice = useDeliveryChoice();
  const [step, setStep] = useState<DeliveryStep | null>(null);
  const query = useApiQuery(
    quoteCart,
    { body: { lines: toLines(items), delivery: { method: choice.method } } },
    { placeholderData: keepPreviousData, staleTime: 0, gcTime: 0 },
  );
  const quote = query.data;
  const lines = items.map((item) => reviewLine(item, quote));
  const pause = quote?.pause;

  const payButton = (
    <PayButton
      items={accepted(lines)}
      quote={quote}
      isQuoteStale={query.isPlaceholderData}
      choice={choice}
      onStep={setStep}
    />
  );

  return (
    <Screen title={t('cart.title')} footer={payButton} onRefresh={query.refetch}>
      <UnfinishedPayment />
      {pause && (
        <Banner
          tone="warning"
          text={pause.notice ? inLocale(pause.notice, locale) : t('errors.checkout_paused')}
        />
      )}
      {quote && <ChangesBanner lines={lines} totalCents={quote.totalCents} />}
      {lines.map((line) => (
        <CartRow key={line.book.id} line={line} />
      ))}
      <Divider />
      {quote ? (
        <>
          <DeliverySection options={quote.options} choice={choice} step={step} onStep={setStep} />
          <Totals {...quote} />
        </>
      ) : query.isError ? (
        <Banner
          tone={hasCode(query.error, 'offline') ? 'info' : 'error'}
          title={t('cart.noTotal')}
          text={errorText(query.error)}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <TextSkeleton />
      )}
    </Screen>
  );
}

export function CartScreen(): ReactNode {
  const { t } = useI18n();
  const items = useStored(cart);
  if (items.length > 0) return <FilledCart items={items} />;
  return (
    <Screen title={t('cart.title')}>
      <EmptyState
        icon={ShoppingBag}
        title={t('cart.emptyTitle')}
        message={t('cart.emptyMessage')}
        action={{ label: t('common.findBook'), onPress: () => open('Discover') }}
      />
    </Screen>
  );
}
