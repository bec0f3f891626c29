import { locales } from '@bookstore/domain/locales';
import { getLocales } from 'expo-localization';

import { currentLocale, followLocale, localeChoice } from './i18n';
import { stringsIn } from './resources';
import { currentI18n } from './use-i18n';

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

test('every translation uses the same blanks as its English', () => {
  const blanks = (text = '') =>
    [...text.matchAll(/\{\{(\w+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== 'count')
      .sort();
  const english = new Map(flatten(stringsIn('en')));
  const mismatched = locales.flatMap((locale) =>
    flatten(stringsIn(locale))
      .filter(
        ([key, text]) =>
          String(blanks(text)) !== String(blanks(english.get(key.replace(/_(few|many)$/, '_other')))),
      )
      .map(([key]) => `${locale}: ${key}`),
  );
  expect(mismatched).toEqual([]);
});

test('Russian plurals are right on an engine with no plural rules, as Hermes is', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    const t = require('./i18n').i18n.getFixedT('ru');
    expect([1, 3, 5, 21].map((count) => t('common.books', { count }))).toEqual([
      '1 книга',
      '3 книги',
      '5 книг',
      '21 книга',
    ]);
  });
  Object.assign(Intl, { PluralRules });
});

test('the app follows the first of the phone’s languages that it speaks, until one is chosen', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'fi' }, { languageCode: 'et' }] as never);
  followLocale();
  expect(currentLocale()).toBe('et');
  localeChoice.set('ru');
  expect(currentLocale()).toBe('ru');
});

test('prices, distances and times follow the language and the shop’s clock', () => {
  localeChoice.set('et');
  const { money, distance, dateTime } = currentI18n();
  expect(money(1295)).toBe('12,95\u00a0€');
  expect([0.348, 1.24, 163.4].map(distance)).toEqual(['350 m', '1,2 km', '163 km']);
  expect(dateTime('2020-01-04T22:30Z')).toBe('5. jaanuar 2020, 00:30');
});
