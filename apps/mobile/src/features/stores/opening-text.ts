import type { Opening } from '@bookstore/domain/opening-hours';

import type { I18n } from '@/i18n/use-i18n';

export function openingText(opening: Opening, { t, date }: I18n): string {
  if (opening.state === 'open') return t('stores.openUntil', { time: opening.until });
  if (opening.state === 'closed') return t('stores.closed');
  const { at: time, daysAhead } = opening;
  if (daysAhead < 2) return t(daysAhead === 0 ? 'stores.opensToday' : 'stores.opensTomorrow', { time });
  return t('stores.opensOn', { time, date: date(opening.date) });
}
