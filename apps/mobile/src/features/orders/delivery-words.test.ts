import { localeChoice } from '@/i18n/i18n';
import { currentI18n } from '@/i18n/use-i18n';

import { describeArrival } from './delivery-words';

test.each([
  ['en', '2027-01-06', '2027-01-06', 'Expected 6 Jan'],
  ['en', '2027-01-06', '2027-01-08', 'Expected 6–8 Jan'],
  ['en', '2027-01-29', '2027-02-01', 'Expected 29 Jan – 1 Feb'],
  ['et', '2027-01-06', '2027-01-08', 'Eeldatavasti 6.–8. jaan'],
  ['ru', '2027-01-06', '2027-01-08', 'Ожидается 6–8 янв.'],
] as const)('in %s, an arrival from %s to %s reads "%s"', (locale, earliest, latest, words) => {
  localeChoice.set(locale);
  expect(describeArrival(currentI18n(), { earliest, latest })).toBe(words);
});
