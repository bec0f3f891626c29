import { expect, expectAccessible, test } from './support/fixtures';

test('the sandbox page shows the app, and can break a vendor', async ({ page, shop }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/sandbox');
  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Home' })).toBeVisible();
  await page
    .getByRole('listitem')
    .filter({ hasText: /^\s*Omniva/ })
    .getByRole('button', { name: 'down' })
    .click();
  await expect(page.getByText('Omniva: down.')).toBeVisible();
  expect(shop.faults.omniva).toEqual({ kind: 'down' });
  await expectAccessible(page);
});
