import type { OrderStatus } from '@bookstore/domain/api/orders';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Badge, type Tone } from '@/ui/Badge';

const tones: Record<OrderStatus, Tone> = {
  created: 'warning',
  failed: 'warning',
  paid: 'success',
  shipped: 'success',
  ready: 'success',
  delivered: 'info',
  cancelled: 'info',
  refunded: 'info',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge tone={tones[status]} label={useI18n().t(`orders.statuses.${status}`)} />;
}
