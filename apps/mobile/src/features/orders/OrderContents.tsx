import { vatOf, type Order } from '@bookstore/domain/api/orders';
import { describeDestination } from '@bookstore/domain/destination';
import Gift from 'lucide-react-native/icons/gift';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { spacedPhone } from '@/i18n/spaced-phone';
import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { BookCover } from '@/ui/BookCover';
import { Card } from '@/ui/Card';
import { Column, Divider, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { describeArrival, methodIcons } from './delivery-words';
import { Totals } from './Totals';

const COVER_WIDTH = 48;

function DeliveryCard({ order: { delivery, arrival, isGift } }: { order: Order }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { method, recipientName, recipientPhone, trackingCode } = delivery;
  return (
    <Card rows>
      <ListRow
        icon={methodIcons[method]}
        title={arrival ? describeArrival(i18n, arrival) : t(`orders.methods.${method}`)}
        detail={describeDestination(delivery)}
      />
      {!!recipientName && !!recipientPhone && (
        <>
          <Divider />
          <ListRow
            icon={isGift ? Gift : UserRound}
            title={recipientName}
            detail={spacedPhone(recipientPhone)}
            value={isGift ? t('orders.gift') : undefined}
          />
        </>
      )}
      {!!trackingCode && (
        <>
          <Divider />
          <ListRow
            icon={ScanBarcode}
            title={t('orders.tracking')}
            trailing={
              <Text preset="label" selectable>
                {trackingCode}
              </Text>
            }
          />
        </>
      )}
    </Card>
  );
}

function Line({ line }: { line: Order['lines'][number] }): ReactNode {
  const { t, money } = useI18n();
  const refunded = line.refundedQty > 0 ? ` · ${t('orders.refundedQty', { qty: line.refundedQty })}` : '';
  return (
    <Link to={['Book', { id: line.bookId }]}>
      <Row gap="lg">
        <BookCover book={line} width={COVER_WIDTH} />
        <Column gap="xxs" grow>
          <Text preset="bookTitle" numberOfLines={2}>
            {line.title}
          </Text>
          <Row wrap justify="space-between" style={{ columnGap: space.md }}>
            <Text preset="caption" color="muted">{`${line.qty} × ${money(line.unitCents)}${refunded}`}</Text>
            <Text preset="label">{money(line.qty * line.unitCents)}</Text>
          </Row>
        </Column>
      </Row>
    </Link>
  );
}

/** Where an order goes, what is in it and what it cost. */
export function OrderContents({ order }: { order: Order }): ReactNode {
  return (
    <>
      <DeliveryCard order={order} />
      <Column gap="md">
        {order.lines.map((line) => (
          <Line key={line.bookId} line={line} />
        ))}
      </Column>
      <Totals {...order} vatCents={vatOf(order)} />
    </>
  );
}
