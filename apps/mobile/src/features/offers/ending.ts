import { shopClock } from '@bookstore/domain/opening-hours';

import type { I18n } from '@/i18n/use-i18n';

const DAY_MS = 86_400_000;
const LONGEST_WAIT_MS = 3_600_000;
/** A cache on the way may still hold the offer for a moment after it ends. */
const RECHECK_MS = 15_000;

/** How long a reply that shows these offers stays true, as a query's `refetchInterval`. */
export function untilFirstEnds(
  offers: readonly ({ endsAt: string } | null | undefined)[] = [],
): number | false {
  const left = offers.flatMap((offer) => (offer ? [Date.parse(offer.endsAt) - Date.now()] : []));
  if (left.length === 0) return false;
  const soonest = Math.min(...left, LONGEST_WAIT_MS);
  return soonest > 0 ? soonest + 250 : RECHECK_MS;
}

export function endingText(endsAt: string, now: Date, { t, date, time }: I18n): string {
  // An offer that ends at midnight belongs to the day before.
  const lastMoment = new Date(Date.parse(endsAt) - 1);
  if (lastMoment < now) return t('offers.ended');
  const daysLeft = (Date.parse(shopClock(lastMoment).date) - Date.parse(shopClock(now).date)) / DAY_MS;
  if (daysLeft === 0) return t('offers.endsToday', { time: time(endsAt) });
  return daysLeft === 1 ? t('offers.endsTomorrow') : t('offers.endsOn', { date: date(lastMoment) });
}
