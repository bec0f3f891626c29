import '@/platform/intl';

import { locales, type Locale } from '@bookstore/domain/locales';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { z } from 'zod';

import { stored } from '@/storage/stored';

import { stringsIn, type English } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}

/** The language chosen in Account, or null to follow the phone. */
export const localeChoice = stored({
  scope: 'device',
  key: 'locale',
  schema: z.enum(locales).nullable(),
  initial: null,
});

function wantedLocale(): Locale {
  const preferred = getLocales().flatMap(({ languageCode }) =>
    locales.filter((code) => code === languageCode),
  );
  return localeChoice.get() ?? preferred[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.init({
  lng: wantedLocale(),
  fallbackLng: 'en',
  resources: Object.fromEntries(locales.map((locale) => [locale, { translation: stringsIn(locale) }])),
  initAsync: false,
  // React shows strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export function currentLocale(): Locale {
  return i18n.language as Locale;
}

/** Android keeps an app running when the phone's language changes. */
export function followLocale(): void {
  if (wantedLocale() !== currentLocale()) void i18n.changeLanguage(wantedLocale());
}

localeChoice.subscribe(followLocale);
