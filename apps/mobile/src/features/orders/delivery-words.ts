import type { Arrival, DeliveryMethod } from '@bookstore/domain/api/delivery';
import type { LucideIcon } from 'lucide-react-native';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';

import type { I18n } from '@/i18n/use-i18n';

export const methodIcons: Record<DeliveryMethod, LucideIcon> = {
  pickup: Store,
  locker: Package,
  courier: Truck,
};

export function describeArrival({ t, date }: I18n, { earliest, latest }: Arrival): string {
  const day = (value: string): string => date(value, { day: 'numeric', month: 'short' });
  // Hermes has no formatRange. All three languages put the day before the month.
  const isOneMonth = earliest.slice(0, 7) === latest.slice(0, 7);
  const from = isOneMonth ? `${day(earliest).split(/\s/)[0]}–` : `${day(earliest)} – `;
  return t('orders.expected', { dates: (earliest === latest ? '' : from) + day(latest) });
}

export function describeFee({ t, money }: I18n, cents: number): string {
  return cents === 0 ? t('orders.free') : money(cents);
}
