import { rmSync } from 'node:fs';

import { sampleIsbns } from '@bookstore/sandbox/stand-ins/google-books/samples';
import { toBuffer } from 'bwip-js';

import { fakeCamera } from './support/camera';
import { expect, expectAccessible, test } from './support/fixtures';

const camera = fakeCamera();
const barcodeOf = (text: string) => toBuffer({ bcid: 'ean13', text, scale: 4, padding: 20 });

test.use({ launchOptions: camera.launchOptions });
test.afterAll(() => rmSync(camera.file, { force: true }));

test('acceptance check 2: a stocked book’s barcode opens its details', async ({ page, context, shop }) => {
  const [book] = await shop.sql<{ id: string; isbn: string; title: string; price: string }>(`
    select id, isbn, title, (price_cents / 100.0)::numeric(8, 2)::text as price
    from shop.listed_books join shop.work_ratings using (work_id)
    where format = 'print' order by rating_count desc, isbn limit 1
  `);
  await camera.show(await barcodeOf(book!.isbn));
  await context.grantPermissions(['camera']);

  await page.goto('/');
  await page.getByRole('button', { name: 'Scan' }).click();
  await expect(page).toHaveURL(`/books/${book!.id}`);
  await expect(page.getByRole('heading', { name: book!.title, exact: true })).toBeVisible();
  await expect(page.getByText(`€${book!.price}`).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: /Reviews/ })).toBeVisible();

  // It opened once: one step back is the scanner.
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Turn the torch on' })).toBeVisible();
  await expectAccessible(page);
  await expect(page).toHaveURL('/scan');
});

test('acceptance check 3: an unknown book shows outside details and cannot be bought', async ({
  page,
  context,
}) => {
  await camera.show(await barcodeOf(sampleIsbns.otherEdition));
  await context.grantPermissions(['camera']);

  await page.goto('/search');
  await page.getByRole('button', { name: 'Scan a book' }).click();
  await expect(page.getByText('Not sold here')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Kevade' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  await expect(page.getByRole('link', { name: /Kevade.*Oskar Luts/ }).first()).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 4: with the camera denied, an ISBN is entered by hand', async ({
  page,
  context,
  shop,
}) => {
  await context.grantPermissions([]);
  await page.goto('/scan');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  async function enter(code: string, answer: string) {
    await page.getByRole('textbox', { name: 'Enter the ISBN' }).fill(code);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText(answer);
  }
  await enter('9780000000001', 'Not a book barcode');
  await expectAccessible(page);
  await enter(sampleIsbns.unknown, 'Book not found');

  shop.faults.googleBooks = { kind: 'down' };
  await enter(sampleIsbns.notSold, 'Try later');
  shop.faults.googleBooks = null;
  await context.setOffline(true);
  await enter(sampleIsbns.notSold, 'Needs connection');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Tide of Lanterns' })).toBeVisible();
});

test('the sandbox page draws the barcodes for these checks', async ({ page }) => {
  await page.goto('/sandbox');
  await expect(page.locator('figure svg')).toHaveCount(2);
});
