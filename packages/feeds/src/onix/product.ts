import type { Format } from '@bookstore/domain/books';
import { parseIsbn } from '@bookstore/domain/isbn';

import { fieldColumns } from '../books/columns';
import type { BookFields, FeedRecord } from '../books/record';
import { fieldText } from '../books/write';
import { quoted, ValueError, type Problem } from '../problems';
import { readIsbn } from '../values/isbn';
import { readCollateral } from './collateral';
import { describe, readPublishing } from './describe';
import { readSupply, type Market } from './supply';
import { withCode, type OnixElement } from './tags';
import { isForbiddenHere } from './territory';

const PARTIAL = '04';
const DELETE = '05';
/** Tests, and a notice that another publisher has bought the title. */
const NOT_NEWS = ['88', '89', '08'];

function identifiers(product: OnixElement): string[] {
  const typed = withCode(
    product.all('ProductIdentifier'),
    (id) => id.text('ProductIDType'),
    '15',
    '03',
    '02',
  );
  const codes = [...typed.flatMap((id) => id.texts('IDValue')), ...product.texts('EAN13', 'ISBN')];
  // A GTIN that starts otherwise is a sound code for something that is not a book.
  return codes.filter((code) => !/^(?!97[89])\d{13}$/.test(code));
}

function readFormat(product: OnixElement): { format?: Format; unsellable?: string } {
  const detail = product.block('DescriptiveDetail');
  const form = detail.text('ProductForm');
  if (!form) return {};
  if (form.startsWith('B')) return { format: 'print' };
  if (form.startsWith('A')) return { unsellable: 'an audiobook' };
  if (!['EA', 'EB', 'ED', 'DG'].includes(form))
    return { unsellable: 'not a printed book or a downloadable e-book' };

  const fileTypes = [
    ...detail.texts('ProductFormDetail').filter((code) => code.startsWith('E1')),
    ...detail.texts('EpubType'),
  ];
  const isEpub = fileTypes.length === 0 || fileTypes.includes('E101') || fileTypes.includes('029');
  return isEpub ? { format: 'ebook' } : { unsellable: 'an e-book that is not an EPUB' };
}

/** ONIX writes decimals with a point only, so 12.950 is not in doubt as it is in a table. */
function centsOf(
  { amount, includesTax }: { amount: string; includesTax: boolean },
  vatPercent: number,
): number {
  const euros = /^\d*\.\d+$/.test(amount) ? Number(amount).toFixed(2) : amount;
  const cents = fieldColumns.priceCents.read(euros);
  return includesTax ? cents : Math.round((cents * (100 + vatPercent)) / 100);
}

export function readProduct(
  product: OnixElement,
  defaultLanguage: string | undefined,
  market: Market,
): FeedRecord {
  const { line } = product.xml;
  const codes = identifiers(product);
  const isbn = codes.map(parseIsbn).find(Boolean) ?? null;
  const passOver = (passedOver: string) => ({ line, isbn, passedOver });

  const problems: Problem[] = [];
  function attempt<Value>(column: string, text: string, read: (text: string) => Value): Value | undefined {
    try {
      return read(text);
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      problems.push({ line, column, reason: `${quoted(text)} ${error.message}` });
      return undefined;
    }
  }

  const notification = product.text('NotificationType') ?? '';
  if (NOT_NEWS.includes(notification)) return passOver('a test record or a notice');
  if (isbn && notification === DELETE) return { line, isbn, fields: { hidden: true } };

  const { format, unsellable } = readFormat(product);
  if (unsellable) return passOver(unsellable);
  if (!isbn) {
    if (codes[0]) attempt('ProductIdentifier', codes[0], readIsbn);
    return problems.length > 0 ? { problems } : passOver('no ISBN');
  }

  const { price, hasPrices, stockQty, isWithdrawn } = readSupply(product, market);
  if (isWithdrawn && format === 'ebook') return { line, isbn, fields: { hidden: true } };
  if ('missing' in price && !isWithdrawn && (hasPrices || notification !== PARTIAL))
    return passOver(price.missing);
  if (isForbiddenHere(product)) return passOver('not for sale in Estonia');
  if ('amount' in price && Number(price.amount) === 0) return passOver('its price is zero');

  const fields: BookFields = {
    ...describe(product, defaultLanguage),
    ...readPublishing(product),
    ...readCollateral(product),
    format,
    stockQty: format === 'ebook' ? undefined : stockQty,
    hidden: notification === PARTIAL ? undefined : false,
  };
  // The limits of the import format hold here too, or the book could not be exported and read back.
  for (const [field, value] of Object.entries(fields) as [keyof BookFields, BookFields[keyof BookFields]][]) {
    const column = fieldColumns[field];
    if (value !== undefined) attempt(column.headers[0], fieldText(field, value), (text) => column.read(text));
  }
  if ('amount' in price)
    fields.priceCents = attempt('PriceAmount', price.amount, () => centsOf(price, market.vatPercent));
  return problems.length > 0 ? { problems } : { line, isbn, fields };
}
