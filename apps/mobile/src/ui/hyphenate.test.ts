import { hyphenate } from './hyphenate';

test.each([
  ['Allmaaraudteejaama ülevaataja', 1, 'All-maa-raud-tee-jaama ülevaataja'],
  ['Allmaaraudteejaama ülevaataja', 2, 'All-maa-raud-tee-jaama üle-vaa-taja'],
  ['Преступление и наказание', 1, 'Преступление и наказание'],
  ['Преступление и наказание', 2, 'Прес-туп-ле-ние и на-ка-за-ние'],
  ['Политика конфиденциальности', 1, 'Политика кон-фи-ден-циаль-ности'],
  ['Анна Каренина', 2, 'Анна Ка-ре-нина'],
  ['unpublished, 9795000000013', 2, 'un-pub-li-shed, 9795000000013'],
])('%s at %d times the size', (text, fontScale, expected) => {
  expect(hyphenate(text, fontScale).replaceAll('\u00ad', '-')).toBe(expected);
});
