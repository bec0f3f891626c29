import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { billing } from '@/platform/billing';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { buy } from './buy';
import { usePurchases } from './progress';
import { useStorePrice } from './queries';

interface Props {
  book: Book;
  /** Undefined until the book's details have come. */
  offer: BookDetails['ebook'] | undefined;
  /** Stands beside the Buy button. */
  children?: ReactNode;
}

/** The Buy button, or the reason why there is none. */
export function BuyBar({ book, offer, children }: Props): ReactNode {
  const { t } = useI18n();
  const price = useStorePrice()(book.priceCents);
  const progress = usePurchases((purchases) => purchases[book.id]);
  const productId = offer?.productId;
  const isForSale = offer === undefined || !!productId;

  if (!isForSale || !billing.isAvailable()) {
    return (
      <Column gap="sm">
        <Banner text={t(isForSale ? 'billing.buyInApp' : 'billing.notForSale')} />
        {!!children && <Row>{children}</Row>}
      </Column>
    );
  }
  const start = (): void => {
    if (productId) withAccount(() => void buy({ bookId: book.id, productId, title: book.title, price }));
  };
  return (
    <Column gap="sm">
      {(progress === 'pending' || progress === 'undelivered') && <Banner text={t(`billing.${progress}`)} />}
      <Row gap="sm">
        {children}
        <Button
          label={t('billing.buy', { price })}
          grow
          loading={progress === 'buying'}
          disabled={!productId}
          onPress={start}
        />
      </Row>
      <Text preset="caption" color="muted" align="center">
        {t('billing.consent')}
      </Text>
    </Column>
  );
}
