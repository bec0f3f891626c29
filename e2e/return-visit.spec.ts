import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from './support/fixtures';

test("a return visit shows the last Home before the app's script has run, and never another account's", async ({
  page,
  customer: _,
}) => {
  const splash = page.locator('#splash');
  const isKept = () => page.evaluate(() => localStorage.getItem('splash') !== null);
  const book = page.getByRole('link', { name: '€' }).first();
  await expect(book).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const [words, place] = [await book.textContent(), await book.boundingBox()];
  await expect.poll(isKept).toBe(true);

  async function visitWithoutApp(path: string) {
    await page.route('**/_expo/**', (route) => route.abort(), { times: 1 });
    await page.goto(path);
  }
  await visitWithoutApp('/');
  const picture = splash.locator('a', { hasText: '€' }).first();
  await expect(picture).toHaveText(words!);
  await expect.poll(() => picture.boundingBox()).toEqual(place);

  await page.emulateMedia({ colorScheme: 'dark' });
  await visitWithoutApp('/');
  await expect(splash).not.toBeAttached();
  await page.emulateMedia({ colorScheme: 'light' });
  await visitWithoutApp('/sale');
  await expect(splash).not.toBeAttached();

  await page.goto('/');
  await expect(book).toBeVisible();
  await expect(splash).not.toBeAttached();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(isKept).toBe(false);
});

test('a damaged copy of Home is passed over, and replaced', async ({ page }) => {
  await page.goto('/config.json');
  await page.evaluate(() => localStorage.setItem('splash', '{"cut short'));
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('splash'))).toMatch(/^\{"conditions"/);
});

test.describe('with the offline worker', () => {
  test.use({ serviceWorkers: 'allow' });
  test.afterEach(({ shop }) => shop.serveApp(process.env.E2E_WEB_FOLDER!));

  test('a return visit opens the kept page without waiting for the network, and a reload gets the latest', async ({
    page,
    shop,
  }) => {
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const newer = join(shop.folder, 'newer');
    cpSync(process.env.E2E_WEB_FOLDER!, newer, { recursive: true });
    writeFileSync(join(newer, 'index.html'), '<h1>Newer</h1>');
    shop.serveApp(newer);

    await page.goto('/sale');
    await expect(page.getByRole('heading', { name: 'Sale' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Newer' })).toBeVisible();

    // That page's files are not kept yet, so it must not become the offline one.
    await page.goto('/discover');
    await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
    expect(await (await page.goto('/config.json'))!.json()).toHaveProperty('supabaseUrl');
  });
});
