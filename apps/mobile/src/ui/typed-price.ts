import type { Locale } from '@bookstore/domain/locales';
import { toDecimal } from '@bookstore/domain/money';
import { z } from 'zod';

/** Cents, or undefined for an empty field. It takes a comma or a point, as the phone's keypad offers either. */
export const typedPrice = z
  .string()
  .transform((text) => text.replace(/[\s€]/g, '').replace(',', '.'))
  .pipe(z.string().regex(/^(\d{1,5}(\.\d{0,2})?)?$/))
  .transform((euros) => (euros === '' ? undefined : Math.round(Number(euros) * 100)));

/** What a field holds for a price that was set earlier. */
export function asTyped(cents: number | null | undefined, locale: Locale): string {
  return typeof cents === 'number' ? toDecimal(cents).replace('.', locale === 'en' ? '.' : ',') : '';
}
