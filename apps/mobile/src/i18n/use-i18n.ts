import { intlTags, SHOP_TIME_ZONE, type Locale } from '@bookstore/domain/locales';
import { formatMoney } from '@bookstore/domain/money';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

import { ApiError } from '@/api/error';

import { currentLocale, i18n } from './i18n';
import { languageNames } from './language-names';

type Instant = string | number | Date;

/** Dates and times are on the shop's clock, wherever the phone is. */
export interface I18n {
  t: TFunction;
  locale: Locale;
  money: (cents: number) => string;
  number: (value: number, fractionDigits?: number) => string;
  /** "4 January", with the year when it is not this one. Options replace that form. */
  date: (instant: Instant, options?: Intl.DateTimeFormatOptions) => string;
  time: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  /** "350 m" or "1.2 km". */
  distance: (km: number) => string;
  languageName: (code: string) => string;
  errorText: (error: unknown) => string;
}

// Building a formatter costs far more than using one.
function cached<Options, Formatter>(build: (options: Options) => Formatter): (options: Options) => Formatter {
  const built: Record<string, Formatter> = {};
  return (options) => (built[JSON.stringify(options)] ??= build(options));
}

function createI18n(locale: Locale): I18n {
  const t = i18n.getFixedT(locale);
  const dateFormat = cached(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(intlTags[locale], { timeZone: SHOP_TIME_ZONE, ...options }),
  );
  const numberFormat = cached(
    (digits: number) =>
      new Intl.NumberFormat(intlTags[locale], {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  const number: I18n['number'] = (value, digits = 0) => numberFormat(digits).format(value);
  const date: I18n['date'] = (instant, options) => {
    const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
    const form = options ?? { day: 'numeric', month: 'long', year: isThisYear ? undefined : 'numeric' };
    return dateFormat(form).format(new Date(instant));
  };
  const time: I18n['time'] = (instant) =>
    date(instant, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

  return {
    t,
    locale,
    number,
    date,
    time,
    money: (cents) => formatMoney(cents, locale),
    dateTime: (instant) => `${date(instant)}, ${time(instant)}`,
    distance: (km) =>
      km < 0.995
        ? t('units.metres', { amount: number(Math.round(km * 100) * 10) })
        : t('units.kilometres', { amount: number(km, km < 10 ? 1 : 0) }),
    languageName: (code) => languageNames[code]?.[locale] ?? code.toUpperCase(),
    errorText: (error) => t(`errors.${error instanceof ApiError ? error.code : 'internal_error'}`),
  };
}

const i18nFor = cached(createI18n);

export function currentI18n(): I18n {
  return i18nFor(currentLocale());
}

function subscribe(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useI18n(): I18n {
  return useSyncExternalStore(subscribe, currentI18n);
}
