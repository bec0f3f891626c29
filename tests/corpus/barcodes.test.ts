import { rmSync } from 'node:fs';

import { buildWebApp } from '@bookstore/cli/source-tree/web-build';
import { readTable } from '@bookstore/feeds/table/read';
import { chromium } from '@playwright/test';
import { afterAll, expect, test } from 'vitest';

import { ensureBrowser, phone } from '../../e2e/support/browser';
import { fakeCamera } from '../../e2e/support/camera';
import { corpusPath } from '../support/corpus';
import { startTestShop } from '../support/test-shop';

const column = (name: string) => ({ headers: [name], read: String, required: true }) as const;
const photographs = await readTable(corpusPath('barcodes/index.tsv'), {
  file: column('file'),
  digits: column('expected'),
  isIsbn: column('is_isbn'),
});

ensureBrowser();
const shop = await startTestShop();
shop.serveApp(await buildWebApp());
const camera = fakeCamera();
await camera.show(corpusPath('barcodes', photographs[0]!.file));
const browser = await chromium.launch(camera.launchOptions);

afterAll(async () => {
  await browser.close();
  await shop.close();
  rmSync(camera.file);
});

test.each(photographs)('the app reads $digits from $file', async ({ file, digits, isIsbn }) => {
  const book = isIsbn === 'yes' && (await shop.addBook({ isbn: digits }));
  await camera.show(corpusPath('barcodes', file));
  const page = await browser.newPage({ ...phone, locale: 'en-GB', permissions: ['camera'] });
  try {
    await page.goto(`${shop.url}/scan`);
    if (book) await expect.poll(() => page.url()).toBe(`${shop.url}/books/${book.id}`);
    else expect(await page.getByRole('alert').textContent()).toContain(`Not a book barcode${digits}`);
  } finally {
    await page.close();
  }
});
