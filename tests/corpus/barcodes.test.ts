import { rmSync } from 'node:fs';

import { buildWebApp } from '@bookstore/cli/source-tree/web-build';
import { readTable } from '@bookstore/feeds/table/read';
import { chromium, errors } from '@playwright/test';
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

/** What the app shows for the photograph: a book's ISBN, a refusal, or null if it reads nothing. */
async function scan(file: string): Promise<string | null> {
  await camera.show(corpusPath('barcodes', file));
  const page = await browser.newPage({ ...phone, locale: 'en-GB', permissions: ['camera'] });
  try {
    await page.goto(`${shop.url}/scan`);
    const answer = page.getByRole('heading', { name: /^\d{13}$/ }).or(page.getByRole('alert'));
    return await answer.first().textContent({ timeout: 20_000 });
  } catch (error) {
    if (error instanceof errors.TimeoutError) return null;
    throw error;
  } finally {
    await page.close();
  }
}

// A photograph is one frame, where a camera gives many, so a badly blurred one may stay unread.
test('the app reads nine photographs in ten, and misreads none', async () => {
  const unread: string[] = [];
  for (const { file, digits, isIsbn } of photographs) {
    if (isIsbn === 'yes') await shop.addBook({ isbn: digits, title: digits });
    const shown = await scan(file);
    if (shown === null) unread.push(file);
    else
      expect(shown, file).toMatch(
        new RegExp(isIsbn === 'yes' ? `^${digits}$` : `^Not a book barcode${digits}`),
      );
  }
  expect(unread.length, unread.join()).toBeLessThanOrEqual(photographs.length / 10);
});
