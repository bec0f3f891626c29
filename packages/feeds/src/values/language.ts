import { locales } from '@bookstore/domain/locales';

import { ValueError } from '../problems';

/** The languages that staff may also give by name, or by a library's three-letter code. */
const COMMON = ['et', 'en', 'ru', 'fi', 'sv', 'de', 'fr', 'es', 'it', 'lv', 'lt', 'pl', 'uk'];

const codesByName = new Map(
  locales.flatMap((locale) => {
    const names = new Intl.DisplayNames(locale, { type: 'language' });
    return COMMON.map((code) => [names.of(code)?.toLowerCase(), code] as const);
  }),
);

/** `fre` and `fra` are both `fr`. A language with no two-letter code keeps its three. */
export function shortestLanguageCode(code: string): string {
  return code.length === 3 ? new Intl.Locale(code).language : code;
}

export function readLanguage(text: string): string {
  const lower = text.toLowerCase();
  const named = codesByName.get(lower.replace(/ (?:keel|keeles|язык)$/, ''));
  if (named) return named;

  const code = /^([a-z]{2,3})(?:[-_][a-z\d]{2,4})?$/.exec(lower)?.[1];
  if (!code) throw new ValueError('is not a language code such as et, en or ru.');
  const shortest = shortestLanguageCode(code);
  return COMMON.includes(shortest) ? shortest : code;
}
