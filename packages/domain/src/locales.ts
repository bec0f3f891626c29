export const locales = ['et', 'en', 'ru'] as const;
export type Locale = (typeof locales)[number];

/** One value in each of the shop's languages. */
export type Localised<Value = string> = Record<Locale, Value>;

/** The tags for `Intl`. Irish English writes euros and day-first dates as readers in Estonia expect. */
export const intlTags: Localised = { et: 'et-EE', en: 'en-IE', ru: 'ru-RU' };

/** Opening hours, quiet hours and reports all follow the shop's clock, wherever the customer is. */
export const SHOP_TIME_ZONE = 'Europe/Tallinn';

/** Text that staff wrote, in as many of the shop's languages as they had time for. */
export type StaffText = Partial<Localised>;

/** The text in the reader's language, or else in one that it was written in. */
export function inLocale(text: StaffText, locale: Locale): string {
  return text[locale] ?? text.et ?? text.en ?? text.ru ?? '';
}
