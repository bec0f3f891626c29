import { intlTags, type Locale } from './locales';

// Building a formatter costs far more than using one, and lists format hundreds of prices.
const formatters: Partial<Record<Locale, Intl.NumberFormat>> = {};

export function formatMoney(cents: number, locale: Locale): string {
  formatters[locale] ??= new Intl.NumberFormat(intlTags[locale], { style: 'currency', currency: 'EUR' });
  return formatters[locale].format(cents / 100);
}

/** `12.95`: the form for files and vendors' APIs. */
export function toDecimal(cents: number): string {
  return (cents / 100).toFixed(2);
}
