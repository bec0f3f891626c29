import { join } from 'node:path';

import { demoAccount } from '@bookstore/sandbox/demo/demo';
import { packageRoot } from '@bookstore/sandbox/package-root';
import sharp from 'sharp';

import { bookText, wordsShown } from '../packages/reader/test/page-driver';
import { phone } from './support/browser';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { demoBook, settled } from './support/tour';

const SCALE = 1.5;
const GAP = 20 * SCALE;
const [WIDTH, HEIGHT] = [phone.viewport.width * SCALE, phone.viewport.height * SCALE];
const ROUNDED = `<svg><rect width="${WIDTH}" height="${HEIGHT}" rx="${28 * SCALE}"/></svg>`;

async function sideBySide(screens: Buffer[], path: string): Promise<void> {
  const layers = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .composite([{ input: Buffer.from(ROUNDED), blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (WIDTH + GAP),
    top: GAP,
  }));
  const [width, height] = [GAP + screens.length * (WIDTH + GAP), HEIGHT + 2 * GAP];
  await sharp({ create: { width, height, channels: 3, background: '#D3CBBD' } })
    .composite(await Promise.all(layers))
    .png({ palette: true, dither: 0 })
    .toFile(path);
}

test.use({
  deviceScaleFactor: SCALE,
  permissions: ['geolocation'],
  geolocation: { latitude: 58.3725, longitude: 26.7153 },
});

// `README_PICTURE=1 npx playwright test readme-picture`
if (process.env.README_PICTURE) {
  test('remake docs/screens.png', async ({ page, shop }) => {
    const screens: Buffer[] = [];
    async function capture(): Promise<void> {
      await settled(page);
      await page.waitForLoadState('networkidle');
      screens.push(await page.screenshot());
    }

    await page.goto('/');
    await page
      .getByRole('button', { name: /^Add to wish list/ })
      .first()
      .waitFor();
    await capture();

    await page.goto('/search?q=dostojevsky');
    await page.getByRole('link').filter({ hasText: '€' }).first().waitFor();
    await page.getByRole('searchbox').blur();
    await capture();

    const book = await demoBook(shop, `title = 'Kevade' and format = 'print'`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await signIn(page, demoAccount, `/books/${book.id}`);
    await page.getByText(/^Nearest/).waitFor();
    await capture();

    const ebook = await demoBook(
      shop,
      `language = 'en' and id in (
         select book_id from shop.entitlements join auth.users on users.id = customer_id
         where email = '${demoAccount.email}')`,
    );
    await page.emulateMedia({ colorScheme: 'light' });
    await page.goto(`/read/${ebook.id}`);
    await page.getByRole('button', { name: 'Appearance' }).click();
    await page.getByRole('radio', { name: 'Sepia' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Next page' }).click();
    await expect.poll(async () => (await wordsShown(page)).length).toBeGreaterThan(300);
    await bookText(page).locator('p').nth(1).selectText();
    await page.getByRole('radio', { name: 'Yellow' }).click();
    await bookText(page).locator('mark').first().waitFor();
    await capture();

    await sideBySide(screens, join(packageRoot, 'docs', 'screens.png'));
  });
}
