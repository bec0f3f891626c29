import { getOrder, listOrders, type Order } from '@bookstore/domain/api/orders';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';

import { apiQuery, useApiPages } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { BookRowsSkeleton } from '@/features/book/BookRow';
import { countCopies } from '@/features/cart/cart';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { BookCover } from '@/ui/BookCover';
import { EmptyState } from '@/ui/EmptyState';
import { EndlessList } from '@/ui/EndlessList';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { StatusBadge } from './StatusBadge';

const COVER_WIDTH = 62;
const keyOf = (order: Order): string => order.id;

/** It opens at once, with what the list already knew. */
function openOrder(order: Order): void {
  queryClient.setQueryData(apiQuery(getOrder, { params: { id: order.id } }).queryKey, order);
  open('Order', { id: order.id });
}

function OrderRow({ order }: { order: Order }): ReactNode {
  const { t, money, date } = useI18n();
  const [first] = order.lines;
  return (
    <Link
      to={['Order', { id: order.id }]}
      onPress={() => openOrder(order)}
      style={{ paddingVertical: space.lg }}
    >
      <Row gap="lg">
        {first && <BookCover book={first} width={COVER_WIDTH} />}
        <Column gap="xs" grow>
          <Text preset="caption" color="muted">
            {t('orders.order', { number: order.number })}
          </Text>
          <Text preset="bookTitle" numberOfLines={2}>
            {order.lines.map((line) => line.title).join(' · ')}
          </Text>
          <Text preset="caption">{`${t('common.books', { count: countCopies(order.lines) })} · ${money(order.totalCents)}`}</Text>
          <Row gap="sm" wrap>
            <StatusBadge status={order.status} />
            <Text preset="caption" color="muted">
              {date(order.createdAt)}
            </Text>
          </Row>
        </Column>
        <Icon icon={ChevronRight} color="muted" size={20} />
      </Row>
    </Link>
  );
}

export function OrdersScreen(): ReactNode {
  const { t } = useI18n();
  const query = useApiPages(listOrders, { query: {} }, { persist: true, staleTime: 0 });
  return (
    <Screen title={t('orders.title')} scroll={false}>
      <EndlessList
        query={query}
        keyOf={keyOf}
        renderItem={(order) => <OrderRow order={order} />}
        skeleton={<BookRowsSkeleton rows={4} />}
        empty={
          <EmptyState
            icon={Package}
            title={t('orders.emptyTitle')}
            message={t('orders.emptyMessage')}
            action={{ label: t('common.findBook'), onPress: () => open('Discover') }}
          />
        }
      />
    </Screen>
  );
}
