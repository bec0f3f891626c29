import type { AppStore } from '@bookstore/domain/ebooks';
import { type Localised, locales } from '@bookstore/domain/locales';
import { toDecimal } from '@bookstore/domain/money';

import { FeedError, ValueError } from './problems';
import type { ReadOptions } from './source';
import { readTable } from './table/read';
import { toCsv } from './table/write';
import { readCents } from './values/numbers';

export interface Tier {
  priceCents: number;
  productId: string;
}

/** What both stores accept. */
const PRODUCT_ID = /^[a-z0-9][a-z0-9_.]{0,99}$/;
const MICROS_PER_CENT = 10_000;

const NAMES: Localised = { et: 'E-raamat', en: 'E-book', ru: 'Электронная книга' };
const DESCRIPTIONS: Localised = {
  et: 'Valitud e-raamat sinu raamatukokku',
  en: 'The chosen e-book for your library',
  ru: 'Выбранная книга для вашей библиотеки',
};
const PLAY_LOCALES: Localised = { et: 'et', en: 'en_US', ru: 'ru_RU' };
const PLAY_LISTING = locales
  .flatMap((locale) => [PLAY_LOCALES[locale], NAMES[locale], DESCRIPTIONS[locale]])
  .join('; ');

function readPrice(text: string): number {
  const cents = readCents(text);
  if (cents === 0) throw new ValueError('is not a price that the stores sell at.');
  return cents;
}

function readProductId(text: string): string {
  if (!PRODUCT_ID.test(text)) throw new ValueError('may hold only small letters, digits, _ and full stops.');
  return text;
}

/** Reads a table with a `price` column and perhaps a `product_id` one. */
export async function readTiers(path: string, options?: ReadOptions): Promise<Tier[]> {
  const rows = await readTable(
    path,
    {
      priceCents: { headers: ['price', 'hind', 'цена'], read: readPrice, required: true },
      productId: { headers: ['product_id'], read: readProductId },
    },
    options,
  );
  if (rows.length === 0) throw new FeedError('The file has no tiers.');

  const tiers: Tier[] = [];
  for (const { line, priceCents, productId = `ebook_${String(priceCents).padStart(4, '0')}` } of rows) {
    if (tiers.some((tier) => tier.priceCents === priceCents || tier.productId === productId)) {
      throw new FeedError(`Line ${line} repeats an earlier price or product id.`);
    }
    tiers.push({ priceCents, productId });
  }
  return tiers;
}

/** The products to enter in each store's console, as CSV. */
export function productLists(tiers: Tier[]): Record<AppStore, string> {
  return {
    app_store: toCsv([
      ['Product ID', 'Reference Name', 'Type', 'Price (EUR)', 'Display Name', 'Description'],
      ...tiers.map(({ productId, priceCents }) => {
        const price = toDecimal(priceCents);
        return [productId, `${NAMES.en} ${price}`, 'Consumable', price, NAMES.en, DESCRIPTIONS.en];
      }),
    ]),
    google_play: toCsv([
      [
        'Product ID',
        'Published State',
        'Purchase Type',
        'Auto Translate',
        'Locale; Title; Description',
        'Auto Fill Prices',
        'Price',
      ],
      ...tiers.map(({ productId, priceCents }) => [
        productId,
        'published',
        'managed_by_android',
        'false',
        PLAY_LISTING,
        'false',
        `EE; ${priceCents * MICROS_PER_CENT}`,
      ]),
    ]),
  };
}
