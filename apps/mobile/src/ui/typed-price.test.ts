import { asTyped, typedPrice } from './typed-price';

test('a price is read as any keypad writes it, and shown again in the app’s language', () => {
  const read = (text: string) => typedPrice.safeParse(text).data;
  expect(['7,5', '7.50', ' 19,99 €', '1 000', '4.', ''].map(read)).toEqual([
    750,
    750,
    1999,
    100_000,
    400,
    undefined,
  ]);
  expect(
    ['7,505', '-1', '1,2,3', '1e3', 'seven'].filter((text) => typedPrice.safeParse(text).success),
  ).toEqual([]);
  expect([asTyped(750, 'et'), asTyped(750, 'en'), asTyped(null, 'ru')]).toEqual(['7,50', '7.50', '']);
});
