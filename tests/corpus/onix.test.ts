import { readdirSync, readFileSync } from 'node:fs';

import { openBookFeed } from '@bookstore/feeds/books/read';
import type { FeedRecord } from '@bookstore/feeds/books/record';
import { readCollateral } from '@bookstore/feeds/onix/collateral';
import { describe as describeBook, readPublishing } from '@bookstore/feeds/onix/describe';
import { OnixElement } from '@bookstore/feeds/onix/tags';
import { openSource, readText } from '@bookstore/feeds/source';
import { readElements } from '@bookstore/feeds/xml';
import { importFile } from '@bookstore/staff/catalogue/import';
import { afterAll, describe, expect, it } from 'vitest';

import { corpusPath } from '../support/corpus';
import { startTestShop } from '../support/test-shop';
import { lettersOf, productsIn } from './onix-oracle';

const shop = await startTestShop();
afterAll(shop.close);

async function recordsIn(path: string, market: string): Promise<FeedRecord[]> {
  const records: FeedRecord[] = [];
  for await (const record of (await openBookFeed(path, { market, vatPercent: 9 })).records)
    records.push(record);
  return records;
}

/** Most of these files price nothing in euros, so the fields are read whether or not the book can be sold. */
async function fieldsIn(path: string) {
  const fields = [];
  for await (const xml of readElements(readText(await openSource(path)), (name) => /^product$/i.test(name))) {
    const product = new OnixElement(xml);
    fields.push({
      ...describeBook(product, undefined),
      ...readPublishing(product),
      ...readCollateral(product),
    });
  }
  return fields;
}

describe.each(readdirSync(corpusPath('onix')).filter((name) => name.endsWith('.xml')))('%s', (name) => {
  const path = corpusPath('onix', name);
  const products = productsIn(readFileSync(path));

  it('gives each product the fields that the file has', async () => {
    const read = await fieldsIn(path);
    expect(read.length).toBe(products.length);
    expect(read.length).toBeGreaterThan(0);

    for (const [
      index,
      { description, quotes = [], authors = [], subjects = [], ...fields },
    ] of read.entries()) {
      const file = products[index]!;
      expect([fields.title, fields.publisher, fields.year]).toEqual([file.title, file.publisher, file.year]);
      expect([fields.language, fields.pages, fields.coverUrl]).toEqual([
        file.language,
        file.pages,
        file.coverUrl,
      ]);
      expect(authors).toEqual(file.surnames.map((surname) => expect.stringContaining(surname)));
      expect(subjects.filter((subject) => /^(thema|bisac):/.test(subject)).sort()).toEqual(file.subjects);
      expect(lettersOf(description ?? '')).toBe(file.description);
      expect(quotes.map(lettersOf)).toEqual(file.quotes.map((quote) => expect.stringContaining(quote)));
      expect([description, ...quotes].join()).not.toMatch(/<\/?\w+>|&\w+;/);
    }
  });

  it.each(['EE', 'FI'])('prices a product only as the file does for %s', async (market) => {
    const records = await recordsIn(path, market);
    expect(records.length).toBe(products.length);

    for (const [index, record] of records.entries()) {
      const file = products[index]!;
      const prices = file.centsIn(market);
      if ('problems' in record) expect(file.isbn).toBeNull();
      else if ('passedOver' in record) expect([file.format, file.isbn, prices[0] ?? null]).toContain(null);
      else {
        expect([record.isbn, record.fields.format]).toEqual([file.isbn, file.format]);
        expect(prices).toContain(record.fields.priceCents);
      }
    }
  });

  it('imports, with every product accounted for, and again as no change', async () => {
    const run = async () => (await importFile(shop.db, path, { market: 'FI', skipInvalid: true })).counts;
    const first = await run();
    expect(Object.values(first).reduce((sum, count) => sum + count)).toBe(products.length);
    expect(await run()).toMatchObject({ added: 0, changed: 0 });
  });
});
