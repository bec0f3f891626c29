import type { Localised } from '@bookstore/domain/locales';

/** The languages that a bookshop in Estonia commonly stocks. Hermes has no `Intl.DisplayNames`. */
export const languageNames: Partial<Record<string, Localised>> = {
  et: { et: 'Eesti', en: 'Estonian', ru: 'Эстонский' },
  en: { et: 'Inglise', en: 'English', ru: 'Английский' },
  ru: { et: 'Vene', en: 'Russian', ru: 'Русский' },
  fi: { et: 'Soome', en: 'Finnish', ru: 'Финский' },
  sv: { et: 'Rootsi', en: 'Swedish', ru: 'Шведский' },
  lv: { et: 'Läti', en: 'Latvian', ru: 'Латышский' },
  lt: { et: 'Leedu', en: 'Lithuanian', ru: 'Литовский' },
  uk: { et: 'Ukraina', en: 'Ukrainian', ru: 'Украинский' },
  de: { et: 'Saksa', en: 'German', ru: 'Немецкий' },
  fr: { et: 'Prantsuse', en: 'French', ru: 'Французский' },
  es: { et: 'Hispaania', en: 'Spanish', ru: 'Испанский' },
  it: { et: 'Itaalia', en: 'Italian', ru: 'Итальянский' },
};
