import { openToLan } from '@bookstore/cli/host/lan';

import { expect, expectAccessible, test } from './support/fixtures';

test('the sandbox page walks through every acceptance check, and steers the phone and the vendors', async ({
  page,
  shop,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/sandbox');
  const app = page.frameLocator('iframe[name=app]');
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.locator('.number')).toHaveText(
    Array.from({ length: 12 }, (_, index) => String(index + 1)),
  );

  await page
    .getByRole('listitem')
    .filter({ hasText: /^\s*Omniva/ })
    .getByRole('button', { name: 'down' })
    .click();
  await expect(page.getByText('Omniva: down.')).toBeVisible();
  expect(shop.faults.omniva).toEqual({ kind: 'down' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);

  const offline = page.getByRole('switch', { name: 'Offline' });
  await offline.check();
  await expect(app.getByText(/^Offline/).first()).toBeVisible();
  await offline.uncheck();
  await expect(app.getByText(/^Offline/)).toHaveCount(0);

  // A busy machine can stretch the gaps in a shake until it no longer is one.
  await expect(async () => {
    await page.getByRole('button', { name: 'Shake the phone' }).click();
    await expect.poll(() => page.frame('app')?.url(), { timeout: 3000 }).toContain('/shake');
  }).toPass();
});

test.describe('on the same network', () => {
  test.use({ ignoreHTTPSErrors: true });

  test("a phone's browser gets the app over HTTPS, under its content security policy", async ({
    page,
    shop,
  }) => {
    const lan = await openToLan(shop.gateway, '127.0.0.1', shop.folder, 0);
    try {
      const response = await page.goto(`${lan.secureUrl}/sale`);
      // The page's own first script, and the reader's.
      expect(response?.headers()['content-security-policy']).toMatch(
        /script-src 'self' 'wasm-unsafe-eval'( 'sha256-[^']+'){2};/,
      );
      await expect(page.getByText(/€/).filter({ visible: true }).first()).toBeVisible();
    } finally {
      await lan.close();
    }
  });
});
