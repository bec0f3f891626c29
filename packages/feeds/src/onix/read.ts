import type { FeedRecord } from '../books/record';
import { FeedError } from '../problems';
import { readText, type Source } from '../source';
import { readElements } from '../xml';
import { readProduct } from './product';
import { OnixElement } from './tags';
import { HOME_COUNTRY } from './territory';

export interface OnixOptions {
  /** The country whose euro price is taken for a product that has none for Estonia. */
  market?: string;
  /** Added to a price that is given without tax. */
  vatPercent: number;
}

/** Streams the products of an ONIX 2.1, 3.0 or 3.1 message, in reference or short tags. */
export async function* readOnix(
  source: Source,
  { market = HOME_COUNTRY, vatPercent }: OnixOptions,
): AsyncGenerator<FeedRecord> {
  const now = new Date();
  let header: OnixElement | undefined;
  let isOnix = false;

  const isWanted = (name: string) => {
    isOnix ||= /^(?:ONIXMessage|Product)$/i.test(name);
    if (!isOnix)
      throw new FeedError(
        `This is XML or a web page (<${name}>), not ONIX. For a table, save it as .xlsx or CSV.`,
      );
    return /^(?:Header|Product)$/i.test(name);
  };
  for await (const xml of readElements(readText(source), isWanted)) {
    const element = new OnixElement(xml);
    if (/^Header$/i.test(xml.name)) header = element;
    else {
      yield readProduct(element, header?.text('DefaultLanguageOfText'), {
        country: market,
        now,
        vatPercent,
        defaultCurrency: header?.text('DefaultCurrencyCode'),
        defaultPriceType: header?.text('DefaultPriceType', 'DefaultPriceTypeCode'),
      });
    }
  }
}
