import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { call, jsonOf } from '../call';
import { euros, type KlevuSettings, NAME } from './settings';

/** The most records that one call may carry. */
export const KLEVU_BATCH = 250;

export interface KlevuOffer {
  id: string;
  priceCents: number;
  oldPriceCents: number | null;
  inStock: boolean;
}

export interface KlevuBook extends KlevuOffer {
  isbn: string;
  title: string;
  authors: string[];
  series: string | null;
  format: string;
  language: string | null;
  genres: string[];
  coverUrl: string | null;
}

export interface KlevuIndex {
  declareAttributes(): Promise<void>;
  /** `shopUrl` is where the books' pages are. */
  put(books: KlevuBook[], shopUrl: string): Promise<void>;
  updateOffers(offers: KlevuOffer[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

const ATTRIBUTES = [
  { attributeName: 'authors', datatype: 'MULTIVALUE', searchable: true, filterable: false },
  { attributeName: 'series', datatype: 'STRING', searchable: true, filterable: false },
  { attributeName: 'bookFormat', datatype: 'STRING', searchable: false, filterable: true },
  { attributeName: 'bookLanguage', datatype: 'STRING', searchable: false, filterable: true },
  { attributeName: 'genres', datatype: 'MULTIVALUE', searchable: false, filterable: true },
].map((attribute) => ({ ...attribute, label: { default: attribute.attributeName }, returnable: false }));

const acceptedSchema = z.object({ errors: z.array(z.unknown()).max(0).nullish() });

function offerAttributes({ priceCents, oldPriceCents, inStock }: KlevuOffer) {
  return {
    price: { EUR: { defaultPrice: euros(oldPriceCents ?? priceCents), salePrice: euros(priceCents) } },
    inStock,
  };
}

function recordOf(book: KlevuBook, shopUrl: string) {
  return {
    id: book.id,
    type: 'KLEVU_PRODUCT',
    attributes: {
      name: { default: book.title },
      sku: book.isbn,
      url: `${shopUrl}/books/${book.id}`,
      image: book.coverUrl ? { default: { url: book.coverUrl } } : undefined,
      authors: book.authors,
      series: book.series ?? undefined,
      bookFormat: book.format,
      bookLanguage: book.language ?? undefined,
      genres: book.genres,
      ...offerAttributes(book),
    },
  };
}

function patchOf(offer: KlevuOffer) {
  return Object.entries(offerAttributes(offer)).map(([name, value]) => ({
    op: 'replace',
    path: `/attributes/${name}`,
    value,
  }));
}

export function klevuIndex(config: KlevuSettings): KlevuIndex {
  async function send(method: 'PUT' | 'PATCH', path: string, payload: unknown): Promise<void> {
    const url = new URL(config.KLEVU_INDEXING_URL + path);
    const body = JSON.stringify(payload);
    // The signature covers these in this order.
    const headers = {
      'X-KLEVU-TIMESTAMP': new Date().toISOString(),
      'X-KLEVU-APIKEY': config.KLEVU_API_KEY,
      'X-KLEVU-AUTH-ALGO': 'HmacSHA384',
      'Content-Type': 'application/json',
    };
    const signed = [
      method,
      url.pathname,
      '',
      ...Object.entries(headers).map((header) => header.join('=')),
      body,
    ];
    const signature = createHmac('sha384', config.KLEVU_REST_KEY).update(signed.join('\n')).digest('base64');
    await call(NAME, url, jsonOf(acceptedSchema), {
      method,
      body,
      headers: { ...headers, Authorization: `Bearer ${signature}` },
      retries: 2,
    });
  }

  return {
    declareAttributes: () => send('PUT', '/attributes', ATTRIBUTES),
    put: (books, shopUrl) =>
      send(
        'PUT',
        '/batch',
        books.map((book) => recordOf(book, shopUrl)),
      ),
    updateOffers: (offers) =>
      send('PATCH', '/batch', Object.fromEntries(offers.map((offer) => [offer.id, patchOf(offer)]))),
    remove: (ids) => send('PUT', '/batch/delete', { ids }),
  };
}
